import { BackupError } from './backup-error';
import {
  type Block,
  isJsonObject,
  MAX_BLOCK_ROW_COUNT,
  type StoredValue,
  type TableSpec,
} from './backup-format';

/** A column is run-length encoded when its runs are at least this long on average. */
const MIN_AVERAGE_RUN_LENGTH = 4;

type Run = [count: number, value: StoredValue];
type EncodedColumn = StoredValue[] | { runs: Run[] };

/** Stores `rows` by column, so that names and repeated values are written once per block. */
export function encodeBlock({ table, rows }: Block): Record<string, EncodedColumn> {
  return Object.fromEntries(
    table.columns.map(({ name }, index) => [
      name,
      encodeColumn(rows.map((row) => row[index] ?? null)),
    ]),
  );
}

/** Returns the unchecked values of each of the columns of `table`, all of the same length. */
export function decodeColumns(table: TableSpec, block: unknown): unknown[][] {
  if (!isJsonObject(block)) throw new BackupError('wrong-type', table.name);
  const unexpectedName = Object.keys(block).find(
    (name) => !table.columns.some((column) => column.name === name),
  );
  if (unexpectedName !== undefined) {
    throw new BackupError('unexpected-entry', `${table.name}.${unexpectedName}`);
  }
  const columns = table.columns.map(({ name }) =>
    decodeColumn(block[name], `${table.name}.${name}`),
  );
  if (columns.some((values) => values.length !== columns[0]?.length)) {
    throw new BackupError('row-count', table.name);
  }
  return columns;
}

function encodeColumn(values: StoredValue[]): EncodedColumn {
  const runs: Run[] = [];
  for (const value of values) {
    const lastRun = runs.at(-1);
    if (lastRun?.[1] === value) lastRun[0] += 1;
    else runs.push([1, value]);
  }
  return runs.length * MIN_AVERAGE_RUN_LENGTH <= values.length ? { runs } : values;
}

function decodeColumn(column: unknown, location: string): unknown[] {
  if (column === undefined) throw new BackupError('missing-entry', location);
  if (Array.isArray(column)) {
    assertBlockSize(column.length, location);
    return column;
  }
  if (!isJsonObject(column) || !Array.isArray(column.runs) || !column.runs.every(isRun)) {
    throw new BackupError('wrong-type', location);
  }
  const rowCount = column.runs.reduce((sum, [count]) => sum + count, 0);
  assertBlockSize(rowCount, location);
  return column.runs.flatMap(([count, value]) => new Array<unknown>(count).fill(value));
}

function isRun(run: unknown): run is [number, unknown] {
  return Array.isArray(run) && run.length === 2 && Number.isInteger(run[0]) && run[0] > 0;
}

function assertBlockSize(rowCount: number, location: string): void {
  if (rowCount === 0 || rowCount > MAX_BLOCK_ROW_COUNT)
    throw new BackupError('row-count', location);
}
