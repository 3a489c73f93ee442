import { useRef } from "react";

/** Wraps a press handler so that a double tap cannot run it twice at once. */
export function useSingleFlight(handler: () => unknown): () => Promise<void> {
  const isRunningRef = useRef(false);
  return async () => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await handler();
    } finally {
      isRunningRef.current = false;
    }
  };
}
