/** A `DatabaseConnection` to real SQLite in memory. `image` is the content of a database file. */
export function createMemoryConnection(SQL, image = undefined) {
  const database = new SQL.Database(image);
  return {
    execute: async (statements) => {
      database.run(statements);
    },
    query: async (statement, parameters) => {
      const preparedStatement = database.prepare(statement, parameters);
      try {
        const rows = [];
        while (preparedStatement.step()) rows.push(preparedStatement.get());
        return rows;
      } finally {
        preparedStatement.free();
      }
    },
    /** Returns the committed content. An open transaction is rolled back, as by a process kill. */
    exportImage: () => database.export(),
  };
}
