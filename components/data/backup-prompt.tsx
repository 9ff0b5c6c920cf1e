import { type ReactElement, useEffect, useState } from 'react';

import { Notice } from '@/components/ui/notice';
import { useServices } from '@/contexts/runtime-context';
import { isBackupDue } from '@/domain/backup/backup-schedule';
import { usePreference } from '@/hooks/use-preference';
import { useToday } from '@/hooks/use-today';

import { BackupSheet } from './backup-sheet';
import { useHasUnfinishedWalk } from './use-has-unfinished-walk';

/** Suggests a backup 30 days after the last backup, the last dismissal or the first use. */
export function BackupPrompt(): ReactElement {
  const { clock } = useServices();
  const [lastBackupAtMs] = usePreference('lastBackupAtMs');
  const [dismissedAtMs, setDismissedAtMs] = usePreference('backupPromptDismissedAtMs');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isWalking = useHasUnfinishedWalk();
  const isDue = isBackupDue(useToday(), [lastBackupAtMs, dismissedAtMs]);

  // A new install starts as if just dismissed, which begins the first 30 days.
  useEffect(() => {
    if (dismissedAtMs === null && lastBackupAtMs === null) setDismissedAtMs(clock.now());
  }, [clock, dismissedAtMs, lastBackupAtMs, setDismissedAtMs]);

  return (
    <>
      {isDue && !isWalking && (
        <Notice
          icon="archive"
          title="Time for a backup"
          message="Your history lives only on this phone. A backup file keeps it safe."
          action={{ label: 'Back up now', onPress: () => setIsSheetOpen(true) }}
          onDismiss={() => setDismissedAtMs(clock.now())}
        />
      )}
      <BackupSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
