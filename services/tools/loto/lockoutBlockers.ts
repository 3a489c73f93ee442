import type { LockoutState } from "@taktwell/domain";

import { formatCount } from "@/utils/numbers";

import { formatLockOwners } from "./describeLockout";

// Each function says why a stage cannot be completed, or returns null when it can.

const ENDED_MESSAGE = "This lockout is over";

export function getLockBlocker(lockout: LockoutState): string | null {
  if (lockout.closure) return ENDED_MESSAGE;
  const openSteps = lockout.steps.filter(({ evidence }) => !evidence);
  const photoCount = openSteps.filter((step) => step.requiresPhoto).length;
  const stepCount = openSteps.length - photoCount;
  const missing = [
    stepCount > 0 && formatCount(stepCount, "more step"),
    photoCount > 0 && formatCount(photoCount, "more photo"),
  ].filter(Boolean);
  return missing.length > 0 ? `${missing.join(" and ")} needed` : null;
}

export function getVerificationBlocker(lockout: LockoutState): string | null {
  if (lockout.isReleasing) return "A release is in progress";
  const hasLock = lockout.activeLocks.length > 0;
  return getLockBlocker(lockout) ?? (hasLock ? null : "Add your lock first");
}

export interface ReleaseContext {
  memberId: string;
  /** The locks of other runs on the same equipment. */
  otherLockCount: number;
  getMemberName(memberId: string): string;
}

export function getReleaseBlocker(
  lockout: LockoutState,
  { memberId, otherLockCount, getMemberName }: ReleaseContext,
): string | null {
  if (lockout.closure) return ENDED_MESSAGE;
  if (!lockout.hasBeenVerified) return "Verify zero energy first";
  const otherLocks = lockout.activeLocks.filter(
    ({ data }) => data.memberId !== memberId,
  );
  if (otherLocks.length > 0) {
    return `Still locked by ${formatLockOwners(otherLocks, getMemberName)}`;
  }
  return otherLockCount > 0
    ? "Another lockout of this equipment still has a lock on"
    : null;
}

export function getReleaseSigningBlocker(
  lockout: LockoutState,
  context: ReleaseContext,
): string | null {
  const releaseBlocker = getReleaseBlocker(lockout, context);
  if (releaseBlocker) return releaseBlocker;
  if (!lockout.isReleasing)
    return "The lockout changed. Start the release again";
  const stepCount = lockout.steps.filter((step) => !step.reversedAt).length;
  return stepCount > 0
    ? `${formatCount(stepCount, "more step")} to undo`
    : null;
}
