export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface DatabaseConnection {
  /** Runs one or more statements that take no parameters. */
  execute(statements: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  query(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}

/** Commits what `operation` writes on `connection`, or rolls it back if anything throws. */
export async function runInTransaction<Result>(
  connection: DatabaseConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk or an I/O error, and ROLLBACK then fails.
    // The caller needs the original error in both cases.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}
