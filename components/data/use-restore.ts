import { useEffect } from 'react';

import { useRuntime } from '@/contexts/runtime-context';
import { useToast } from '@/contexts/toast-context';
import type { BackupSummary } from '@/domain/backup/backup-format';
import { readBackup } from '@/lib/backup/read-backup';
import { restoreBackup } from '@/lib/backup/restore-backup';
import type { PickedFile } from '@/lib/device/files/files';

import { useClearInactiveQueries } from './use-clear-inactive-queries';
import { type LongTask, useLongTask } from './use-long-task';

interface CheckedBackup {
  file: PickedFile;
  summary: BackupSummary;
}

interface RestoreTasks {
  /** Opens the file picker and validates the file. The result is null for a cancelled picker. */
  check: LongTask<void, CheckedBackup | null>;
  restore: LongTask<PickedFile, void>;
}

export function useRestore(onRestored: () => void): RestoreTasks {
  const runtime = useRuntime();
  const { files } = runtime.services;
  const { failures } = runtime;
  const { showToast } = useToast();
  const clearInactiveQueries = useClearInactiveQueries();

  useEffect(
    () => () =>
      void failures.attempt(
        () => files.deleteTemporaryFiles(),
        'Couldn’t remove a temporary file.',
      ),
    [failures, files],
  );

  const check = useLongTask(async (_input: void, control) => {
    const file = await files.pickFile();
    return file && { file, summary: await readBackup(file, control) };
  });
  const restore = useLongTask(
    (file: PickedFile, control) => restoreBackup(runtime, file, control),
    () => {
      clearInactiveQueries();
      onRestored();
      showToast({ message: 'Backup restored' });
    },
  );
  return { check, restore };
}
