import { type DatabaseConnection, runInTransaction } from './connection';
import bundledMigrations from './migrations/migrations';

/** The database was written by a later version of the app. */
export class NewerDatabaseError extends Error {}

/** Applies the migrations after SQLite's `user_version`, each in its own transaction. */
export async function migrateDatabase(
  connection: DatabaseConnection,
  migrations: string[] = Object.values(bundledMigrations.migrations),
): Promise<void> {
  const [versionRow] = await connection.query('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `Database user_version ${storedVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  for (const [offset, statements] of migrations.slice(storedVersion).entries()) {
    await runInTransaction(connection, async () => {
      await connection.execute(statements);
      await connection.execute(`PRAGMA user_version = ${storedVersion + offset + 1}`);
    });
  }
}
