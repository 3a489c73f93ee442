import initSqlJs, { type Database, type SqlJsStatic } from "sql.js";

import type { SqlConnection, SqlValue } from "@/services/types";

let sqlJs: Promise<SqlJsStatic> | undefined;

function selectRows<Row>(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Row[] {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * Opens real SQLite in memory. `databases` stands for the disk: the content
 * outlives a closed connection, so opening `fileName` again finds it.
 */
export async function openSqlJsDatabase(
  fileName = "test.db",
  databases = new Map<string, Database>(),
): Promise<SqlConnection> {
  sqlJs ??= initSqlJs();
  const engine = await sqlJs;
  const database = databases.get(fileName) ?? new engine.Database();
  databases.set(fileName, database);
  let isOpen = true;

  function getOpenDatabase(): Database {
    if (!isOpen) throw new Error(`the connection to ${fileName} is closed`);
    return database;
  }

  return {
    async execAsync(sql) {
      getOpenDatabase().exec(sql);
    },
    async runAsync(sql, parameters) {
      getOpenDatabase().run(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      return selectRows<Row>(getOpenDatabase(), sql, parameters);
    },
    async closeAsync() {
      isOpen = false;
    },
  };
}
