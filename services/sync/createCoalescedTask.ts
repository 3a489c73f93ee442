import { Mutex } from "async-mutex";

export interface CoalescedTask<Result> {
  /** Resolves with the result of a run that starts after this call. */
  run(): Promise<Result>;
  waitUntilIdle(): Promise<void>;
}

/** Runs `operation` one at a time. All calls made during a run share the next one. */
export function createCoalescedTask<Result>(
  operation: () => Promise<Result>,
): CoalescedTask<Result> {
  const mutex = new Mutex();
  let nextRun: Promise<Result> | null = null;
  return {
    run() {
      nextRun ??= mutex.runExclusive(() => {
        nextRun = null;
        return operation();
      });
      return nextRun;
    },
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
