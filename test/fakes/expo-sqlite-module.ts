/** expo-sqlite's native statement, on real SQLite. */
class NativeStatement {
  async runAsync(_database, parameters) {
    this.statement.bind(Object.values(parameters));
    return { firstRowValues: this.statement.step() ? this.statement.get() : [] };
  }

  /** Returns the rows after the first, which `runAsync` has already read. */
  async getAllAsync() {
    const rows = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async finalizeAsync() {
    this.statement.free();
  }
}

class NativeDatabase {
  async initAsync() {
    this.database = new globalThis.SQL.Database();
  }

  async execAsync(statements) {
    this.database.run(statements);
  }

  async prepareAsync(nativeStatement, source) {
    nativeStatement.statement = this.database.prepare(source);
  }
}

/** The native half of expo-sqlite, in memory. */
export const expoSqliteModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/documents/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
};
