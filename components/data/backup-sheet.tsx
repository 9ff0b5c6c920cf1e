import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime-context';
import { useToast } from '@/contexts/toast-context';
import { useAction } from '@/hooks/use-action';
import { type Backup, createBackup } from '@/lib/backup/create-backup';

import { BackupContents } from './backup-contents';
import { TaskProgress } from './task-progress';
import { useLongTask } from './use-long-task';

interface BackupSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function BackupSheet({ isOpen, onClose }: BackupSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Back up" onClose={onClose}>
      <BackupSteps onClose={onClose} />
    </Sheet>
  );
}

function BackupSteps({ onClose }: { onClose: () => void }): ReactElement {
  const runtime = useRuntime();
  const task = useLongTask((_input: void, control) => createBackup(runtime, control));

  if (task.result) return <ShareStep backup={task.result} onClose={onClose} />;
  if (task.isPending) {
    return (
      <TaskProgress label="Creating your backup" progress={task.progress ?? 0} onCancel={onClose} />
    );
  }
  return (
    <>
      <Text color="muted">
        Save your steps, walks, routes, plans, water and weight as one file. You can restore it on
        this phone or a new one.
      </Text>
      {task.error ? (
        <Notice
          tone="error"
          title="Couldn’t create the backup"
          message="Your phone may be out of space. Free some up and try again."
        />
      ) : (
        <Notice
          icon="lock-open"
          message="The file has no password, so keep it somewhere private."
        />
      )}
      <Button label={task.error ? 'Try again' : 'Create backup'} onPress={() => task.start()} />
    </>
  );
}

/** Neither platform reports whether a share was completed, so the user confirms it. */
function ShareStep({ backup, onClose }: { backup: Backup; onClose: () => void }): ReactElement {
  const { preferences } = useRuntime();
  const { showToast } = useToast();
  const [wasShared, setWasShared] = useState(false);
  const share = useAction(() => backup.file.share(), {
    failureMessage: 'Couldn’t open the share sheet.',
    onSuccess: () => setWasShared(true),
  });
  const confirm = useAction(
    () => preferences.update({ lastBackupAtMs: backup.summary.createdAtMs }),
    {
      onSuccess() {
        onClose();
        showToast({ message: 'Backup saved' });
      },
    },
  );

  return (
    <>
      <BackupContents summary={backup.summary} />
      <Text color="muted">
        {wasShared
          ? 'Did the file save?'
          : 'Your backup is ready. Keep it somewhere other than this phone.'}
      </Text>
      {wasShared && (
        <Button label="Yes, it’s saved" icon="checkmark" onPress={() => confirm.run()} />
      )}
      <Button
        label={wasShared ? 'Save it again' : 'Save or send'}
        icon={wasShared ? undefined : 'share-outline'}
        variant={wasShared ? 'text' : 'primary'}
        onPress={() => share.run()}
      />
    </>
  );
}
