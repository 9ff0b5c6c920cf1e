import { toDateKey } from '@/domain/date-keys';
import { type CsvTable, formatCsv } from '@/domain/export/csv';
import {
  buildExportTable,
  DAY_COLUMNS,
  type ExportKind,
  WALK_COLUMNS,
  WATER_COLUMNS,
  WEIGHT_COLUMNS,
} from '@/domain/export/export-tables';

import type { Session } from '../database/database';
import {
  listExportedDays,
  listExportedWalks,
  listExportedWater,
  listExportedWeights,
} from '../database/repositories/export-rows';
import { getProfile } from '../database/repositories/profile';
import type { RuntimeCore } from '../runtime/core';

/** Opens the share sheet with the history of `kind`, and returns false if it has no rows. */
export async function shareCsv(
  { services, database }: Pick<RuntimeCore, 'services' | 'database'>,
  kind: ExportKind,
): Promise<boolean> {
  const table = await database.read((session) => readExportTable(session, kind));
  if (table.rows.length === 0) return false;
  const fileName = `paceful-${kind}-${toDateKey(services.clock.now())}.csv`;
  const file = await services.files.createExportFile(fileName, 'text/csv');
  await file.append(formatCsv(table, services.locale.languageTag));
  await file.share();
  return true;
}

async function readExportTable(session: Session, kind: ExportKind): Promise<CsvTable> {
  const { units } = await getProfile(session);
  switch (kind) {
    case 'days':
      return buildExportTable(DAY_COLUMNS, await listExportedDays(session), units);
    case 'walks':
      return buildExportTable(WALK_COLUMNS, await listExportedWalks(session), units);
    case 'water':
      return buildExportTable(WATER_COLUMNS, await listExportedWater(session), units);
    case 'weight':
      return buildExportTable(WEIGHT_COLUMNS, await listExportedWeights(session), units);
  }
}
