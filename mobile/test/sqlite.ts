import initSqlJs from "sql.js";

let sqlite;

export async function loadSqlite() {
  sqlite ??= await initSqlJs();
}

/** Real SQLite in memory, behind expo-sqlite's calls. */
export function openConnection() {
  const database = new sqlite.Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, values) => database.run(sql, values),
    async getAllAsync(sql, values) {
      const statement = database.prepare(sql, values);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
  };
}
