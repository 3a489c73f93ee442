import type { LotoEventKind } from "./lotoEvents";

export interface LotoEventData {
  kind: LotoEventKind;
  /** The member who acted. */
  memberId: string;
  /**
   * The run's events and photos that the author's phone held. The rules order
   * events by this causal history and never by a clock.
   */
  seenIds: string[];
  stepId?: string;
  /** The `lock_added` event that a removal removes. */
  lockId?: string;
  reason?: string;
  /** What the author confirmed. A verification lists energy source ids. */
  checks?: string[];
}

export interface LotoEvent {
  id: string;
  createdAt: string;
  data: LotoEventData;
}

export interface LotoRunFields {
  procedure: {
    energySources: { id: string }[];
    steps: { id: string; requiresPhoto: boolean }[];
  };
}

export interface LotoPhoto {
  id: string;
  createdAt: string;
  /** `fieldKey` is the step id. */
  data: { fieldKey?: string | null };
}

export interface LotoSignature {
  /** `signedSections` holds the signed event's `getLotoEventReference`. */
  data: { signerId: string; signedSections: string[] | null };
}

export const ACTIVE_LOCKOUT_STATES = ["started", "locked", "verified"] as const;

export type LockoutStateName =
  (typeof ACTIVE_LOCKOUT_STATES)[number] | "released" | "cancelled";

export interface LockoutStepProgress {
  stepId: string;
  requiresPhoto: boolean;
  /** The latest photo or `step_done` event that nobody has reversed. */
  evidence: { id: string; createdAt: string } | null;
  /** When the release in progress reversed the step. */
  reversedAt: string | null;
}

export interface LockoutState {
  state: LockoutStateName;
  /** The `lock_added` events of the locks that are on, oldest first. */
  activeLocks: LotoEvent[];
  /** In the procedure's order. */
  steps: LockoutStepProgress[];
  /** The verification that still holds. */
  verification: LotoEvent | null;
  hasBeenVerified: boolean;
  isReleasing: boolean;
  /** The release or cancellation that ended the run. */
  closure: LotoEvent | null;
  /** Locks that were on when someone restored energy. A new verification clears it. */
  lockConflict: { restoration: LotoEvent; locks: LotoEvent[] } | null;
}
