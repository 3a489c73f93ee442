import { setTimeout as sleep } from "node:timers/promises";

const TIMEOUT_MS = 45_000;
const INTERVAL_MS = 10;

/** For what sync does by itself, in tests that render nothing. */
export async function waitUntil(
  isMet: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadlineMs) {
      throw new Error(
        `the condition was not met within ${TIMEOUT_MS} ms: ${String(isMet)}`,
      );
    }
    await sleep(INTERVAL_MS);
  }
}
