const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that a plant's phones do not all retry at once. */
export function createBackoff(retry: () => void) {
  let attemptCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    /** Does nothing while a retry is already scheduled. */
    scheduleRetry() {
      if (timer !== undefined) return;
      const delayMs = Math.min(
        FIRST_DELAY_MS * 2 ** attemptCount,
        MAX_DELAY_MS,
      );
      attemptCount++;
      timer = setTimeout(
        () => {
          timer = undefined;
          retry();
        },
        delayMs * (0.5 + Math.random() / 2),
      );
    },

    /** Keeps a scheduled retry, which may belong to work that failed meanwhile. */
    resetDelay() {
      attemptCount = 0;
    },

    cancelRetry() {
      clearTimeout(timer);
      timer = undefined;
      attemptCount = 0;
    },
  };
}
