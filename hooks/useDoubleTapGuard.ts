import { useEffect, useState } from "react";

import { useServices } from "./useServices";

const DOUBLE_TAP_WINDOW_MS = 500;
const POLL_INTERVAL_MS = 100;

/**
 * For a control that its own press replaces with a different action, where the
 * second tap of a double tap would land. Call `blockPresses` in the handler,
 * and pass `isPressBlocked` to the control and to its replacement.
 */
export function useDoubleTapGuard() {
  const { clock } = useServices();
  const [pressMs, setPressMs] = useState<number | null>(null);

  useEffect(() => {
    if (pressMs === null) return;
    const intervalId = setInterval(() => {
      // The difference is negative after the device's clock is set back.
      const elapsedMs = Math.abs(clock.getTimeMs() - pressMs);
      if (elapsedMs >= DOUBLE_TAP_WINDOW_MS) setPressMs(null);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, pressMs]);

  return {
    isPressBlocked: pressMs !== null,
    blockPresses: () => setPressMs(clock.getTimeMs()),
  };
}
