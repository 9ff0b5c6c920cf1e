/** Reads every row of every table straight from SQLite, as `{ tableName: rows }`. */
export async function readAllRows({ connection }) {
  const tableNames = await connection.query(
    "select name from sqlite_schema where type = 'table' order by name",
    [],
  );
  const rowsByTable = {};
  for (const [name] of tableNames) {
    rowsByTable[name] = await connection.query(`select * from "${name}" order by rowid`, []);
  }
  return rowsByTable;
}
