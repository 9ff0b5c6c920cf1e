export const BACKUP_FORMAT = 'paceful-backup';
/** Raise this whenever a released version's backed-up tables or columns change. */
export const BACKUP_VERSION = 1;
/** Ten years of daily 45-minute walks take about 0.7 GB. */
export const MAX_BACKUP_BYTES = 2_000_000_000;
/** Rows are written, parsed and inserted in blocks of at most this many. */
export const MAX_BLOCK_ROW_COUNT = 500;

/** A value as SQLite stores it: a boolean is 0 or 1, and JSON is text. */
export type StoredValue = string | number | null;
/** The values of one row, in the order of `TableSpec.columns`. */
export type StoredRow = StoredValue[];

export type ColumnType = 'integer' | 'real' | 'boolean' | 'text' | 'json';

export interface ColumnSpec {
  name: string;
  type: ColumnType;
  isNullable: boolean;
  enumValues?: readonly string[];
  /** The target of a foreign key. */
  reference?: { tableName: string; columnName: string };
}

export interface TableSpec {
  name: string;
  columns: ColumnSpec[];
  /** True for a table that holds at most one row. */
  isSingleton: boolean;
}

export interface Block<Table extends TableSpec = TableSpec> {
  table: Table;
  rows: StoredRow[];
}

export interface BackupSummary {
  createdAtMs: number;
  /** By table name. */
  rowCounts: Record<string, number>;
}

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
