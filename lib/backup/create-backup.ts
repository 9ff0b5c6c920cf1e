import { computeSum } from '@/domain/arrays';
import { type BackupSummary, MAX_BLOCK_ROW_COUNT } from '@/domain/backup/backup-format';
import { BackupWriter } from '@/domain/backup/backup-writer';
import { toDateKey } from '@/domain/date-keys';

import type { Session } from '../database/database';
import { countRows, readRowPages } from '../database/repositories/table-rows';
import type { ExportFile } from '../device/files/files';
import type { RuntimeCore } from '../runtime/core';
import { BACKUP_TABLES } from './backup-tables';
import { reportProgress, type TaskControl } from './task-control';

export interface Backup {
  file: ExportFile;
  summary: BackupSummary;
}

/** Writes all user data to a temporary file, which the caller shares. */
export async function createBackup(
  { services, database }: Pick<RuntimeCore, 'services' | 'database'>,
  control: TaskControl = {},
): Promise<Backup> {
  const createdAtMs = services.clock.now();
  const fileName = `paceful-backup-${toDateKey(createdAtMs)}.json`;
  await services.files.deleteTemporaryFiles();
  const file = await services.files.createExportFile(fileName, 'application/json');
  try {
    // A single read holds back every write, which makes the file a consistent snapshot.
    return await database.read(async (session) => {
      const backup = { file, summary: { createdAtMs, rowCounts: await countBackupRows(session) } };
      await writeBackup(session, backup, control);
      return backup;
    });
  } catch (error) {
    await services.files.deleteTemporaryFiles();
    throw error;
  }
}

async function countBackupRows(session: Session): Promise<Record<string, number>> {
  const rowCounts: Record<string, number> = {};
  for (const { name, schema } of BACKUP_TABLES) rowCounts[name] = await countRows(session, schema);
  return rowCounts;
}

async function writeBackup(
  session: Session,
  { file, summary }: Backup,
  control: TaskControl,
): Promise<void> {
  const writer = new BackupWriter();
  const totalRowCount = computeSum(Object.values(summary.rowCounts));
  let writtenRowCount = 0;
  await file.append(writer.writeHeader(summary));
  for (const table of BACKUP_TABLES) {
    await readRowPages(session, table.schema, MAX_BLOCK_ROW_COUNT, async (rows) => {
      await file.append(writer.writeBlock({ table, rows }));
      writtenRowCount += rows.length;
      reportProgress(control, writtenRowCount / totalRowCount);
    });
  }
  await file.append(writer.writeFooter());
}
