import { createEventLog, type EventLog, hasSeen, hasSeenAll } from "./eventLog";
import {
  ACTIVE_LOCKOUT_STATES,
  type LockoutState,
  type LockoutStateName,
  type LockoutStepProgress,
  type LotoEvent,
  type LotoPhoto,
  type LotoRunFields,
  type LotoSignature,
} from "./types";

export function isLockoutActive(state: string): boolean {
  return ACTIVE_LOCKOUT_STATES.some((activeState) => activeState === state);
}

/** A lock comes off by its owner's removal or release, or by a signed forced removal. */
function listActiveLocks(log: EventLog): LotoEvent[] {
  const removals = log.listEvents("lock_removed");
  const forcedRemovals = log.listSignedEvents("lock_force_removed");
  const releases = log.listSignedEvents("released");
  return log.listEvents("lock_added").filter((lock) => {
    const isForLock = ({ data }: LotoEvent) => data.lockId === lock.id;
    const isByOwner = ({ data }: LotoEvent) =>
      data.memberId === lock.data.memberId;
    return !(
      removals.some((removal) => isForLock(removal) && isByOwner(removal)) ||
      forcedRemovals.some(isForLock) ||
      releases.some((release) => hasSeen(release, lock) && isByOwner(release))
    );
  });
}

function listVerifications(run: LotoRunFields, log: EventLog): LotoEvent[] {
  return log
    .listSignedEvents("verified")
    .filter(({ data }) =>
      run.procedure.energySources.every(({ id }) => data.checks?.includes(id)),
    );
}

/** A verified run ends only by a release. An author who missed an isolation cannot end it. */
function findClosure(log: EventLog, hasBeenVerified: boolean) {
  const candidates = hasBeenVerified
    ? log.listSignedEvents("released")
    : log.listEvents("cancelled");
  return candidates.find((event) => hasSeenAll(event, log.isolations)) ?? null;
}

function listStepProgress(
  run: LotoRunFields,
  log: EventLog,
): LockoutStepProgress[] {
  return run.procedure.steps.map(({ id: stepId, requiresPhoto }) => {
    const isOfStep = ({ data }: LotoEvent) => data.stepId === stepId;
    const reversals = log.listEvents("step_reversed").filter(isOfStep);
    const undoings = [...reversals, ...log.listEvents("released", "cancelled")];
    const candidates: { id: string; createdAt: string }[] = requiresPhoto
      ? log.photos.filter(({ data }) => data.fieldKey === stepId)
      : log.listEvents("step_done").filter(isOfStep);
    const evidence = candidates
      .filter((record) => !undoings.some((event) => hasSeen(event, record)))
      .at(-1);
    const reversal = reversals.find((event) =>
      hasSeenAll(event, log.isolations),
    );
    return {
      stepId,
      requiresPhoto,
      evidence: evidence ?? null,
      reversedAt: reversal?.createdAt ?? null,
    };
  });
}

function findLockConflict(
  log: EventLog,
  verifications: LotoEvent[],
  activeLocks: LotoEvent[],
): LockoutState["lockConflict"] {
  const isLockIgnored = (lock: LotoEvent, restoration: LotoEvent) =>
    !hasSeen(restoration, lock) ||
    (activeLocks.includes(lock) &&
      lock.data.memberId !== restoration.data.memberId);
  const conflicts = log.restorations
    .filter((event) => !verifications.some((later) => hasSeen(later, event)))
    .map((restoration) => ({
      restoration,
      locks: log
        .listEvents("lock_added")
        .filter((lock) => isLockIgnored(lock, restoration)),
    }));
  return conflicts.filter(({ locks }) => locks.length > 0).at(-1) ?? null;
}

function getStateName(
  log: EventLog,
  closure: LotoEvent | null,
  verification: LotoEvent | null,
): LockoutStateName {
  if (closure) {
    return closure.data.kind === "released" ? "released" : "cancelled";
  }
  if (verification) return "verified";
  return log.listEvents("lock_added").length > 0 ? "locked" : "started";
}

/**
 * Returns the same result for every order of the three lists. While a record is
 * missing, the result errs towards "locked": neither verified nor ended.
 */
export function deriveLockoutState(
  run: LotoRunFields,
  events: LotoEvent[],
  attachments: LotoPhoto[],
  signatures: LotoSignature[],
): LockoutState {
  const log = createEventLog(events, attachments, signatures);
  const activeLocks = listActiveLocks(log);
  const hasLock = activeLocks.length > 0;
  const verifications = listVerifications(run, log);
  const hasBeenVerified = verifications.length > 0;
  const closure = hasLock ? null : findClosure(log, hasBeenVerified);
  const verification =
    verifications
      .filter((event) => hasLock && hasSeenAll(event, log.restorations))
      .at(-1) ?? null;
  const hasReleaseStarted = log
    .listEvents("release_started")
    .some((event) => hasSeenAll(event, log.isolations));

  return {
    state: getStateName(log, closure, verification),
    activeLocks,
    steps: listStepProgress(run, log),
    verification,
    hasBeenVerified,
    isReleasing: hasReleaseStarted && !closure,
    closure,
    lockConflict: closure
      ? null
      : findLockConflict(log, verifications, activeLocks),
  };
}
