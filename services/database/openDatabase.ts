import { Mutex } from "async-mutex";

import type { Services, SqlConnection } from "@/services/types";

import { applyMigrations } from "./migrations";
import { runInTransaction } from "./runInTransaction";

type SqlOperation<Result> = (sql: SqlConnection) => Promise<Result>;

/**
 * One connection behind one mutex: a statement issued during another caller's
 * transaction would join it. An operation must not call `read` or `transact`,
 * nor wait for the network.
 */
export interface Database {
  read<Result>(operation: SqlOperation<Result>): Promise<Result>;
  transact<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /**
   * Commits without fsync, for work that sync can repeat. The commit survives the end
   * of the app; a power loss can undo it until the next `transact` or checkpoint.
   */
  transactWithoutFsync<Result>(
    operation: SqlOperation<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

export async function openDatabase(
  services: Pick<Services, "openDatabase">,
  fileName: string,
): Promise<Database> {
  const sql = await services.openDatabase(fileName);
  // Random ids spread a batch over many index pages, which the default 2 MB cache does not hold.
  await sql.execAsync(
    "PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000; PRAGMA cache_size = -16000",
  );
  await applyMigrations(sql);

  const mutex = new Mutex();
  return {
    read: (operation) => mutex.runExclusive(() => operation(sql)),
    transact: (operation) =>
      mutex.runExclusive(() => runInTransaction(sql, () => operation(sql))),
    transactWithoutFsync: (operation) =>
      mutex.runExclusive(async () => {
        await sql.execAsync("PRAGMA synchronous = NORMAL");
        try {
          return await runInTransaction(sql, () => operation(sql));
        } finally {
          await sql.execAsync("PRAGMA synchronous = FULL");
        }
      }),
    close: () => mutex.runExclusive(() => sql.closeAsync()),
  };
}
