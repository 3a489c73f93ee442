/** For `vi.waitFor` and `vi.waitUntil`, whose default of one second is too short under load. */
export const WAIT_TIMEOUT_MS = 25_000;
