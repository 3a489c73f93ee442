import type { SqlConnection } from "@/services/types";

import type { FakeServices } from "../createFakeServices";
import { createFakeConnectivity } from "../fakes/fakeEnvironment";

/**
 * The services of one run of the app. After a crash every call hangs, as if the
 * process had ended, and what was not committed is lost.
 */
export function createCrashableServices(device: FakeServices) {
  const connectivity = createFakeConnectivity();
  const openTransactions = new Set<SqlConnection>();
  let remainingWriteCount = Infinity;
  let hasCrashed = false;
  let reportCrash = () => {};
  const crash = new Promise<void>((resolve) => (reportCrash = resolve));

  async function crashNow(): Promise<void> {
    if (hasCrashed) return crash;
    hasCrashed = true;
    connectivity.setInForeground(false);
    for (const sql of openTransactions) await sql.execAsync("ROLLBACK");
    reportCrash();
  }

  function guardCall<Result>(call: () => Promise<Result>): Promise<Result> {
    return hasCrashed ? new Promise(() => {}) : call();
  }

  function guardWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    if (remainingWriteCount-- <= 0) void crashNow();
    return guardCall(write);
  }

  async function openDatabase(fileName: string): Promise<SqlConnection> {
    const sql = await guardCall(() => device.openDatabase(fileName));
    return {
      execAsync: (statement) =>
        guardWrite(() => {
          if (statement === "BEGIN") openTransactions.add(sql);
          if (/^(COMMIT|ROLLBACK)$/.test(statement))
            openTransactions.delete(sql);
          return sql.execAsync(statement);
        }),
      runAsync: (...call) => guardWrite(() => sql.runAsync(...call)),
      getAllAsync: (...call) => guardCall(() => sql.getAllAsync(...call)),
      closeAsync: () => guardCall(() => sql.closeAsync()),
    };
  }

  const { keyValueStore } = device;
  const services: FakeServices = {
    ...device,
    connectivity,
    openDatabase,
    httpAdapter: (config) => guardCall(() => device.httpAdapter(config)),
    keyValueStore: {
      ...keyValueStore,
      setItem: (...call) => guardWrite(() => keyValueStore.setItem(...call)),
      removeItem: (key) => guardWrite(() => keyValueStore.removeItem(key)),
    },
  };

  return {
    services,
    /** Resolves when the run has crashed. */
    crash,
    crashNow,
    hasCrashed: () => hasCrashed,
    crashAfterWrites(writeCount: number): void {
      remainingWriteCount = writeCount;
    },
  };
}
