import { type Column, getTableName } from 'drizzle-orm';
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { ColumnSpec, ColumnType, TableSpec } from '@/domain/backup/backup-format';

import { USER_DATA_TABLES } from '../database/repositories/user-data';
import { installations } from '../database/schema/plans';
import { profiles } from '../database/schema/profile';

export interface BackupTable extends TableSpec {
  schema: SQLiteTable;
}

const SINGLETON_TABLES: readonly SQLiteTable[] = [profiles, installations];

/** By Drizzle's `columnType`. */
const COLUMN_TYPES: Record<string, ColumnType> = {
  SQLiteInteger: 'integer',
  SQLiteReal: 'real',
  SQLiteBoolean: 'boolean',
  SQLiteText: 'text',
  SQLiteTextJson: 'json',
};

/** The structure of a backup, derived from the Drizzle schema. */
export const BACKUP_TABLES: readonly BackupTable[] = USER_DATA_TABLES.map((schema) => ({
  schema,
  name: getTableName(schema),
  columns: getTableConfig(schema).columns.map((column) => describeColumn(schema, column)),
  isSingleton: SINGLETON_TABLES.includes(schema),
}));

function describeColumn(schema: SQLiteTable, column: Column): ColumnSpec {
  const type = COLUMN_TYPES[column.columnType];
  if (!type) throw new Error(`Column ${column.name} has unsupported type ${column.columnType}`);
  return {
    name: column.name,
    type,
    isNullable: !column.notNull,
    enumValues: column.enumValues,
    reference: findReference(schema, column),
  };
}

function findReference(schema: SQLiteTable, column: Column): ColumnSpec['reference'] {
  const parentColumn = getTableConfig(schema)
    .foreignKeys.map((foreignKey) => foreignKey.reference())
    .find(({ columns }) => columns[0] === column)?.foreignColumns[0];
  return (
    parentColumn && { tableName: getTableName(parentColumn.table), columnName: parentColumn.name }
  );
}
