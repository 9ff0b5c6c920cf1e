import { BackupError } from './backup-error';
import {
  type Block,
  type ColumnSpec,
  isJsonObject,
  type StoredValue,
  type TableSpec,
} from './backup-format';
import { decodeColumns } from './block-codec';
import { TimestampValidator } from './timestamp-validator';
import { createValueCheck } from './value-rules';

const PROFILE_TABLE_NAME = 'profiles';

interface ForeignKey {
  childPath: string;
  parentPath: string;
}

/**
 * Checks the blocks of a backup, which may arrive in any order. It retains only the row counts,
 * the earliest times and the distinct values on both sides of each foreign key.
 */
export class ContentValidator<Table extends TableSpec> {
  private readonly rowCounts: Record<string, number>;
  private readonly foreignKeys: ForeignKey[];
  private readonly keysByPath = new Map<string, Set<unknown>>();
  private readonly timestamps = new TimestampValidator();

  constructor(private readonly tables: readonly Table[]) {
    this.rowCounts = Object.fromEntries(tables.map(({ name }) => [name, 0]));
    this.foreignKeys = tables.flatMap(listForeignKeys);
    for (const { childPath, parentPath } of this.foreignKeys) {
      this.keysByPath.set(childPath, new Set()).set(parentPath, new Set());
    }
  }

  validateBlock(tableName: string, encodedBlock: unknown): Block<Table> {
    const table = this.tables.find(({ name }) => name === tableName);
    if (!table) throw new BackupError('unexpected-entry', tableName);
    const columns = decodeColumns(table, encodedBlock);
    table.columns.forEach((column, index) =>
      this.validateColumn(tableName, column, columns[index] ?? []),
    );
    const rows = (columns[0] ?? []).map((_value, rowIndex) =>
      columns.map((values) => values[rowIndex] as StoredValue),
    );
    this.rowCounts[tableName] = this.getRowCount(tableName) + rows.length;
    return { table, rows };
  }

  /** Checks the rules that span blocks, and returns the number of rows in each table. */
  finish(declaredRowCounts: unknown): Record<string, number> {
    if (this.getRowCount(PROFILE_TABLE_NAME) === 0) throw new BackupError('no-profile');
    if (!isJsonObject(declaredRowCounts)) throw new BackupError('missing-entry', 'rowCounts');
    for (const { name, isSingleton } of this.tables) {
      const rowCount = this.getRowCount(name);
      if (isSingleton && rowCount > 1) throw new BackupError('duplicate-row', name);
      if (declaredRowCounts[name] !== rowCount) throw new BackupError('row-count', name);
    }
    this.foreignKeys.forEach((foreignKey) => this.validateForeignKey(foreignKey));
    this.timestamps.finish();
    return this.rowCounts;
  }

  private validateColumn(tableName: string, column: ColumnSpec, values: unknown[]): void {
    const path = `${tableName}.${column.name}`;
    const checkValue = createValueCheck(column);
    const keys = this.keysByPath.get(path);
    values.forEach((value, index) => {
      const problem = checkValue(value);
      if (problem) {
        throw new BackupError(problem, `${path}, row ${this.getRowCount(tableName) + index + 1}`);
      }
      if (value !== null) keys?.add(value);
    });
    this.timestamps.addColumn(path, column.name, values as StoredValue[]);
  }

  private validateForeignKey({ childPath, parentPath }: ForeignKey): void {
    const parentKeys = this.keysByPath.get(parentPath);
    for (const key of this.keysByPath.get(childPath) ?? []) {
      if (!parentKeys?.has(key)) throw new BackupError('broken-reference', childPath);
    }
  }

  private getRowCount(tableName: string): number {
    return this.rowCounts[tableName] ?? 0;
  }
}

function listForeignKeys(table: TableSpec): ForeignKey[] {
  return table.columns.flatMap(({ name, reference }) =>
    reference
      ? {
          childPath: `${table.name}.${name}`,
          parentPath: `${reference.tableName}.${reference.columnName}`,
        }
      : [],
  );
}
