import { useEffect, useState } from "react";

import { useServices } from "./useServices";

/**
 * Returns the current time in milliseconds, renewed every `intervalMs` and on
 * return to the foreground. Call it in the smallest component that shows time.
 */
export function useNow(intervalMs: number): number {
  const { clock, connectivity } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());
  useEffect(() => {
    const updateNow = () => setNowMs(clock.getTimeMs());
    const intervalId = setInterval(updateNow, intervalMs);
    const unsubscribe = connectivity.subscribeToForeground(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [clock, connectivity, intervalMs]);
  return nowMs;
}
