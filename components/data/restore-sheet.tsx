import { type ReactElement, use } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { ProfileContext } from '@/contexts/profile-context';

import { BackupContents } from './backup-contents';
import { describeRestoreError } from './restore-messages';
import { TaskProgress } from './task-progress';
import { useRestore } from './use-restore';

interface RestoreSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Closing the sheet cancels a running restore, which is then rolled back. */
export function RestoreSheet({ isOpen, onClose }: RestoreSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Restore" onClose={onClose}>
      <RestoreSteps onClose={onClose} />
    </Sheet>
  );
}

function RestoreSteps({ onClose }: { onClose: () => void }): ReactElement {
  const hasData = use(ProfileContext) !== null;
  const { check, restore } = useRestore(onClose);
  const backup = check.result;
  const error = restore.error ?? check.error;

  function chooseFile(): void {
    restore.reset();
    check.start();
  }

  if (check.isPending && check.progress !== null) {
    return <TaskProgress label="Checking the file" progress={check.progress} onCancel={onClose} />;
  }
  if (restore.isPending || restore.isSuccess) {
    return (
      <TaskProgress
        label="Restoring your data"
        progress={restore.progress ?? 0}
        onCancel={onClose}
      />
    );
  }
  if (backup && !error) {
    return (
      <>
        <BackupContents summary={backup.summary} />
        {hasData && (
          <Notice
            tone="warning"
            message="This replaces everything in Paceful on this phone, and can’t be undone. Your purchases stay."
          />
        )}
        <Button
          label={hasData ? 'Replace my data' : 'Restore this backup'}
          variant={hasData ? 'danger' : 'primary'}
          onPress={() => restore.start(backup.file)}
        />
        <Button label="Choose another file" variant="text" onPress={chooseFile} />
      </>
    );
  }
  return (
    <>
      {error ? (
        <Notice tone="error" {...describeRestoreError(error)} />
      ) : (
        <Text color="muted">
          Choose a backup file that Paceful made. You’ll see what it holds before anything changes.
        </Text>
      )}
      <Button
        label="Choose a file"
        icon="folder-open-outline"
        isLoading={check.isPending}
        onPress={chooseFile}
      />
    </>
  );
}
