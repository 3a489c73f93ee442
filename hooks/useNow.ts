import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useServices } from "./useServices";

/** Smaller changes are dropped on focus, so that mounting causes no second render. */
const MIN_CHANGE_MS = 1000;

/**
 * Returns the current time in milliseconds, renewed every `intervalMs` while
 * the screen is focused, and on return to it or to the foreground. Call it in
 * the smallest component that shows time.
 */
export function useNow(intervalMs: number): number {
  const { clock, connectivity } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());
  useFocusEffect(
    useCallback(() => {
      const focusMs = clock.getTimeMs();
      setNowMs((previousMs) =>
        Math.abs(focusMs - previousMs) < MIN_CHANGE_MS ? previousMs : focusMs,
      );
      const updateNow = () => setNowMs(clock.getTimeMs());
      const intervalId = setInterval(updateNow, intervalMs);
      const unsubscribe = connectivity.subscribeToForeground(updateNow);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    }, [clock, connectivity, intervalMs]),
  );
  return nowMs;
}
