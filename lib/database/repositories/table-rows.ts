import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { StoredRow } from '@/domain/backup/backup-format';
import { memoizeByKey } from '@/domain/memoize';

import type { Session } from '../database';

// These functions work on any table and skip Drizzle's per-value mapping, which dominates the
// cost of copying millions of rows. A row lists its stored values in the table's column order.

export function countRows(session: Session, table: SQLiteTable): Promise<number> {
  return session.$count(table);
}

/** Calls `onPage` with the rows of `table` in rowid order, at most `pageSize` at a time. */
export async function readRowPages(
  session: Session,
  table: SQLiteTable,
  pageSize: number,
  onPage: (rows: StoredRow[]) => Promise<void>,
): Promise<void> {
  const columns = joinWithCommas(Object.values(getTableColumns(table)));
  let lastRowId = Number.MIN_SAFE_INTEGER;
  for (;;) {
    const rows = await session.values<StoredRow>(
      sql`select rowid, ${columns} from ${table} where rowid > ${lastRowId} order by rowid limit ${pageSize}`,
    );
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    lastRowId = Number(lastRow[0]);
    await onPage(rows.map((row) => row.slice(1)));
  }
}

/** Returns a function that inserts rows into `table`, skipping any that repeats a unique key. */
export function createRowInserter(
  session: Session,
  table: SQLiteTable,
): (rows: StoredRow[]) => Promise<void> {
  const columnCount = Object.keys(getTableColumns(table)).length;
  const getStatement = memoizeByKey((rowCount: number) =>
    session
      .insert(table)
      .select(sql`values ${createPlaceholderRows(rowCount, columnCount)}`)
      .onConflictDoNothing()
      .prepare(),
  );
  return async (rows) => {
    await getStatement(rows.length).run(Object.assign({}, rows.flat()) as Record<number, unknown>);
  };
}

/** Rebuilds the database file without its free pages. It cannot run inside a transaction. */
export async function vacuumDatabase(session: Session): Promise<void> {
  await session.run(sql`vacuum`);
}

/** Postpones foreign key checks until the current transaction commits. */
export async function deferForeignKeys(session: Session): Promise<void> {
  await session.run(sql`pragma defer_foreign_keys = on`);
}

/** Each placeholder is named after its index in the flattened rows. */
function createPlaceholderRows(rowCount: number, columnCount: number): SQL {
  const rows = Array.from({ length: rowCount }, (_row, rowIndex) => {
    const placeholders = Array.from({ length: columnCount }, (_column, columnIndex) =>
      sql.placeholder(String(rowIndex * columnCount + columnIndex)),
    );
    return sql`(${joinWithCommas(placeholders)})`;
  });
  return joinWithCommas(rows);
}

function joinWithCommas(chunks: Parameters<typeof sql.join>[0]): SQL {
  return sql.join(chunks, sql`, `);
}
