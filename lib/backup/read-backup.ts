import { BackupError } from '@/domain/backup/backup-error';
import { type BackupSummary, type Block, MAX_BACKUP_BYTES } from '@/domain/backup/backup-format';
import { BackupReader } from '@/domain/backup/backup-reader';

import type { PickedFile } from '../device/files/files';
import { BACKUP_TABLES, type BackupTable } from './backup-tables';
import { reportProgress, type TaskControl } from './task-control';

const CHUNK_BYTES = 128 * 1024;

/**
 * Validates all of `file` and returns what it holds, or throws `BackupError`. `onBlock` receives
 * each block as it is read, before the rest of the file is known to be valid.
 */
export async function readBackup(
  file: PickedFile,
  control: TaskControl = {},
  onBlock?: (block: Block<BackupTable>) => Promise<void>,
): Promise<BackupSummary> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('oversized');
  const reader = new BackupReader(BACKUP_TABLES);
  for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_BYTES) {
    const chunk = await file.readBytes(offset, CHUNK_BYTES);
    for (const block of reader.write(chunk)) await onBlock?.(block);
    reportProgress(control, (offset + chunk.length) / file.sizeBytes);
  }
  return reader.finish();
}
