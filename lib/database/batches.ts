import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Session } from './database';

/** Keeps a statement below SQLite's limit of 32,766 bound parameters. */
const MAX_BATCH_ROW_COUNT = 500;

/** Splits `rows` into batches that each fit one insert statement. Empty `rows` give no batch. */
export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / MAX_BATCH_ROW_COUNT) }, (_, index) =>
    rows.slice(index * MAX_BATCH_ROW_COUNT, (index + 1) * MAX_BATCH_ROW_COUNT),
  );
}

/** Inserts any number of `rows`. An insert with a conflict clause uses `splitIntoBatches`. */
export async function insertInBatches<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) await session.insert(table).values(batch);
}
