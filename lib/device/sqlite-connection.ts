import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseConnection, SqlValue } from '../database/connection';

const DATABASE_NAME = 'paceful.db';

export async function openSqliteConnection(): Promise<DatabaseConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (statements) => database.execAsync(statements),
    async query(statement, parameters) {
      const preparedStatement = await database.prepareAsync(statement);
      try {
        const result = await preparedStatement.executeForRawResultAsync(parameters);
        return (await result.getAllAsync()) as SqlValue[][];
      } finally {
        await preparedStatement.finalizeAsync();
      }
    },
  };
}
