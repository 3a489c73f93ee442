import type { SqlConnection } from "@/services/types";
import { openSqlJsDatabase } from "@/testing/openSqlJsDatabase";

import { openDatabase } from "./openDatabase";

const SYNCHRONOUS_FULL = 2;

function selectSynchronous(sql: SqlConnection) {
  return sql.getAllAsync("PRAGMA synchronous", []);
}

it("commits a save with fsync after a transaction without it has failed", async () => {
  const database = await openDatabase(
    { openDatabase: openSqlJsDatabase },
    "test.db",
  );
  await expect(
    database.transactWithoutFsync((sql) => sql.execAsync("invalid")),
  ).rejects.toThrow("syntax error");

  expect(await database.transact(selectSynchronous)).toEqual([
    { synchronous: SYNCHRONOUS_FULL },
  ]);
});
