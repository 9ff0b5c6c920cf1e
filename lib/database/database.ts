import { Mutex } from 'async-mutex';
import { getTableName, type Table } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { Emitter, type Unsubscribe } from '../emitter';
import { type DatabaseConnection, runInTransaction, type SqlValue } from './connection';
import { migrateDatabase } from './migrate';

/** The query builder that repository functions take as their first parameter. */
export type Session = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

const WRITE_STATEMENT = /^(?:insert into|update|delete from) "(\w+)"/;

/**
 * Serializes all access to the one connection, so that no read sees an uncommitted write.
 * `read` and `write` must not be nested: pass the session on instead.
 */
export class Database {
  private readonly mutex = new Mutex();
  private readonly commits = new Emitter<ReadonlySet<string>>();
  private readonly session: Session;
  private changedTableNames = new Set<string>();

  private constructor(private readonly connection: DatabaseConnection) {
    this.session = drizzle(
      (statement, parameters, method) => this.runStatement(statement, parameters, method),
      undefined, // Drizzle reads `casing` only from the third parameter; the second is for batches.
      { casing: 'snake_case' },
    );
  }

  static async open(connection: DatabaseConnection): Promise<Database> {
    // secure_delete overwrites deleted rows, which would otherwise stay readable in the file.
    await connection.execute(
      'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON;',
    );
    // Foreign keys are off during migrations: rebuilding a table would cascade its deletion.
    await connection.execute('PRAGMA foreign_keys = OFF');
    await migrateDatabase(connection);
    await connection.execute('PRAGMA foreign_keys = ON');
    return new Database(connection);
  }

  read<Result>(operation: (session: Session) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => operation(this.session));
  }

  /** Runs `operation` in one transaction, then notifies the watchers of the tables it wrote. */
  write<Result>(operation: (session: Session) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      this.changedTableNames = new Set();
      const result = await runInTransaction(this.connection, () => operation(this.session));
      this.commits.emit(this.changedTableNames);
      return result;
    });
  }

  /** Calls `listener` after each commit that wrote one of `tables`, cascades excluded. */
  watchTables(tables: readonly Table[], listener: () => void): Unsubscribe {
    return this.watchCommits((changedTableNames) => {
      if (tables.some((table) => changedTableNames.has(getTableName(table)))) listener();
    });
  }

  watchCommits(listener: (changedTableNames: ReadonlySet<string>) => void): Unsubscribe {
    return this.commits.subscribe(listener);
  }

  /** Empties the write-ahead log, which keeps earlier versions of deleted rows. */
  truncateLog(): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.connection.execute('PRAGMA wal_checkpoint(TRUNCATE)'),
    );
  }

  private async runStatement(
    statement: string,
    parameters: SqlValue[],
    method: 'run' | 'all' | 'values' | 'get',
  ): Promise<{ rows: unknown[] }> {
    const tableName = WRITE_STATEMENT.exec(statement)?.[1];
    if (tableName) this.changedTableNames.add(tableName);
    const rows = await this.connection.query(statement, parameters);
    // For `get`, Drizzle expects the single row, or undefined, in `rows`.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  }
}
