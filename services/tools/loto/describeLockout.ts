import type { LockoutState } from "@taktwell/domain";

import type { Tone } from "@/config/theme";

interface LockoutHeadline {
  /** Never `success`. */
  tone: Extract<Tone, "danger" | "warning" | "neutral">;
  title: string;
  message: string;
}

export type GetMemberName = (memberId: string) => string | null;

export function formatLockOwners(
  locks: LockoutState["activeLocks"],
  getMemberName: GetMemberName,
): string {
  const names = locks.map(({ data }) => getMemberName(data.memberId));
  return [...new Set(names)].join(", ");
}

function describeConflict(
  { restoration, locks }: NonNullable<LockoutState["lockConflict"]>,
  getMemberName: GetMemberName,
): LockoutHeadline {
  const { kind, memberId } = restoration.data;
  const verb = { released: "released", cancelled: "cancelled" }[String(kind)];
  return {
    tone: "danger",
    title: "Stop. Energy may be back on",
    message: `${getMemberName(memberId)} ${verb ?? "began to release"} this lockout without seeing the lock of ${formatLockOwners(locks, getMemberName)}. Keep clear and do not start the equipment. Speak to each other, then isolate and verify again.`,
  };
}

function describeEnding(state: string, isConfirmed: boolean): LockoutHeadline {
  const isRelease = state === "released";
  if (!isConfirmed) {
    return {
      tone: "warning",
      title: `${isRelease ? "Release" : "Cancellation"} not yet confirmed`,
      message:
        "This phone may not know of every lock until it syncs. Treat the equipment as locked out.",
    };
  }
  return {
    tone: "neutral",
    title: isRelease ? "Released" : "Cancelled",
    message: "This lockout is over. Treat the equipment as live.",
  };
}

/** The wording states what was recorded and never promises that work may begin. */
export function describeLockout(
  lockout: LockoutState,
  isConfirmed: boolean,
  getMemberName: GetMemberName,
): LockoutHeadline {
  const { state, closure, lockConflict, verification } = lockout;
  if (closure) return describeEnding(state, isConfirmed);
  if (lockConflict) return describeConflict(lockConflict, getMemberName);
  if (state === "started") {
    const message = "Keep clear until isolation is verified.";
    return { tone: "warning", title: "Not locked yet", message };
  }
  if (lockout.isReleasing) {
    const message = "Energy is coming back on. Keep clear.";
    return { tone: "danger", title: "Release in progress", message };
  }
  if (verification) {
    const message = `${getMemberName(verification.data.memberId)} verified zero energy. Put your own lock on before you work.`;
    return { tone: "danger", title: "Locked out. Do not operate", message };
  }
  const title =
    lockout.activeLocks.length > 0
      ? "Locked, not verified"
      : "No personal lock is on";
  const message = "Do not operate. Keep clear until isolation is verified.";
  return { tone: "danger", title, message };
}
