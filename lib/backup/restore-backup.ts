import { BackupError } from '@/domain/backup/backup-error';
import type { BackupSummary } from '@/domain/backup/backup-format';
import { memoizeByKey } from '@/domain/memoize';

import type { Session } from '../database/database';
import {
  countRows,
  createRowInserter,
  deferForeignKeys,
} from '../database/repositories/table-rows';
import { deleteUserData } from '../database/repositories/user-data';
import type { PickedFile } from '../device/files/files';
import { runWhileStopped } from '../runtime/run-while-stopped';
import type { Runtime } from '../runtime/runtime';
import { BACKUP_TABLES, type BackupTable } from './backup-tables';
import { readBackup } from './read-backup';
import type { TaskControl } from './task-control';

/** Replaces all user data with the content of `file` in one transaction. */
export async function restoreBackup(
  runtime: Runtime,
  file: PickedFile,
  control: TaskControl = {},
): Promise<void> {
  const { database, failures, preferences } = runtime;
  const { createdAtMs } = await runWhileStopped(runtime, async () => {
    const summary = await database.write((session) => replaceUserData(session, file, control));
    failures.clear();
    return summary;
  });
  // The data is committed, so a failure from here on is not a failed restore.
  await failures.attempt(async () => {
    await preferences.update({ lastBackupAtMs: createdAtMs });
    await database.truncateLog();
  });
}

async function replaceUserData(
  session: Session,
  file: PickedFile,
  control: TaskControl,
): Promise<BackupSummary> {
  await deleteUserData(session);
  // An editor that sorts keys puts child tables before their parents.
  await deferForeignKeys(session);
  const getInserter = memoizeByKey(({ schema }: BackupTable) => createRowInserter(session, schema));
  const summary = await readBackup(file, control, ({ table, rows }) => getInserter(table)(rows));
  for (const { name, schema } of BACKUP_TABLES) {
    const hasSkippedRows = (await countRows(session, schema)) !== summary.rowCounts[name];
    if (hasSkippedRows) throw new BackupError('duplicate-row', name);
  }
  return summary;
}
