import { createHash, randomUUID } from "node:crypto";

import type { Clock, Connectivity, Hashing } from "@/services/types";

interface FakeClock extends Clock {
  /** The clock keeps running from `time`. */
  setTime(time: string | number): void;
  /** The clock stays at `time` until `advanceTime` or `setTime`. */
  freezeTime(time: string | number): void;
  advanceTime(durationMs: number): void;
}

/** Shared by every clock, so that the phones and the server of one test agree. */
const DEFAULT_OFFSET_MS = Date.parse("2027-01-06T10:00:00.000Z") - Date.now();

/** Runs from a fixed Wednesday morning, so that no test depends on when it is run. */
export function createFakeClock(): FakeClock {
  let offsetMs = DEFAULT_OFFSET_MS;
  let isFrozen = false;
  const getBaseMs = () => (isFrozen ? 0 : Date.now());

  function resetClock(time: string | number, shouldFreeze: boolean) {
    isFrozen = shouldFreeze;
    offsetMs = new Date(time).getTime() - getBaseMs();
  }

  return {
    getTimeMs: () => getBaseMs() + offsetMs,
    setTime: (time) => resetClock(time, false),
    freezeTime: (time) => resetClock(time, true),
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

interface FakeConnectivity extends Connectivity {
  setConnected(isConnected: boolean): void;
  setInForeground(isInForeground: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const connectionListeners = new Set<(isConnected: boolean) => void>();
  const foregroundListeners = new Set<(isInForeground: boolean) => void>();
  let isConnected = true;

  return {
    setConnected(value) {
      isConnected = value;
      connectionListeners.forEach((onChange) => onChange(value));
    },
    setInForeground(value) {
      foregroundListeners.forEach((onChange) => onChange(value));
    },
    subscribeToConnection(onChange) {
      connectionListeners.add(onChange);
      onChange(isConnected);
      return () => void connectionListeners.delete(onChange);
    },
    subscribeToForeground(onChange) {
      foregroundListeners.add(onChange);
      return () => void foregroundListeners.delete(onChange);
    },
  };
}

async function hashContent(content: string | Uint8Array): Promise<string> {
  return createHash("sha256").update(content).digest("hex");
}

export function createNodeHashing(): Hashing {
  return {
    createUuid: () => randomUUID(),
    hashText: hashContent,
    hashBytes: hashContent,
  };
}
