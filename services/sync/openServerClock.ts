import type { Clock, Services } from "@/services/types";

/** A smaller change of the offset is network latency, and is not worth a storage write. */
const MIN_STORED_CHANGE_MS = 1000;

/** The phone's clock, corrected by the last `serverTime` received. */
export interface ServerClock extends Clock {
  observeServerTime(serverTime: string): Promise<void>;
}

export async function openServerClock(
  { clock, keyValueStore }: Pick<Services, "clock" | "keyValueStore">,
  accountKey: string,
): Promise<ServerClock> {
  const key = `clockOffsetMs.${accountKey}`;
  let storedOffsetMs = Number(await keyValueStore.getItem(key));
  let offsetMs = storedOffsetMs;
  return {
    getTimeMs: () => clock.getTimeMs() + offsetMs,

    async observeServerTime(serverTime) {
      offsetMs = Date.parse(serverTime) - clock.getTimeMs();
      if (Math.abs(offsetMs - storedOffsetMs) < MIN_STORED_CHANGE_MS) return;
      storedOffsetMs = offsetMs;
      await keyValueStore.setItem(key, String(offsetMs));
    },
  };
}
