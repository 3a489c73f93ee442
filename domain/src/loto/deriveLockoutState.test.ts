import { deriveLockoutState } from "./deriveLockoutState";
import { getLotoEventReference, type LotoEventKind } from "./lotoEvents";
import type {
  LotoEvent,
  LotoEventData,
  LotoPhoto,
  LotoSignature,
} from "./types";

const CREATED_AT = "2026-03-02T07:00:00.000Z";
const RUN = {
  procedure: {
    energySources: [{ id: "electric" }, { id: "air" }],
    steps: [
      { id: "stop", requiresPhoto: false },
      { id: "isolator", requiresPhoto: true },
    ],
  },
};
const SIGNED_KINDS = ["verified", "released", "lock_force_removed"];

interface EventOptions extends Partial<LotoEventData> {
  /** The records that had not reached the author's phone. */
  unseenIds?: string[];
  isSigned?: boolean;
}

/** Every record has the same time, so only the causal history can order them. */
function createHistory() {
  const events: LotoEvent[] = [];
  const photos: LotoPhoto[] = [];
  const signatures: LotoSignature[] = [];
  return {
    photos,
    addPhoto(fieldKey: string) {
      const id = `photo-${photos.length}`;
      photos.push({ id, createdAt: CREATED_AT, data: { fieldKey } });
    },
    addEvent(kind: LotoEventKind, options: EventOptions = {}) {
      const { unseenIds = [], isSigned = true, ...fields } = options;
      const id = `e-${events.length + 10}`;
      const seenIds = [...events, ...photos]
        .map((record) => record.id)
        .filter((seenId) => !unseenIds.includes(seenId));
      const checks = ["electric", "air"];
      const data = { kind, memberId: "ana", seenIds, checks, ...fields };
      events.push({ id, createdAt: CREATED_AT, data });
      if (isSigned && SIGNED_KINDS.includes(kind)) {
        const signedSections = [getLotoEventReference(id)];
        signatures.push({ data: { signerId: data.memberId, signedSections } });
      }
      return id;
    },
    deriveState: () => deriveLockoutState(RUN, events, photos, signatures),
  };
}

function createLockedHistory() {
  const history = createHistory();
  history.addEvent("step_done", { stepId: "stop" });
  history.addPhoto("isolator");
  return { ...history, lockId: history.addEvent("lock_added") };
}

function createVerifiedHistory() {
  const history = createLockedHistory();
  history.addEvent("verified");
  return history;
}

function createLateLockHistory() {
  const history = createVerifiedHistory();
  const lateLockId = history.addEvent("lock_added", { memberId: "ben" });
  history.addEvent("released", { unseenIds: [lateLockId] });
  return { ...history, lateLockId };
}

describe("isolating", () => {
  it("completes a photo step only by its photo", () => {
    const history = createHistory();
    history.addEvent("step_done", { stepId: "isolator" });

    expect(history.deriveState().steps[1]?.evidence).toBeNull();
  });

  it("stays started until a lock is added", () => {
    const history = createHistory();
    history.addEvent("step_done", { stepId: "stop" });
    history.addPhoto("isolator");

    expect(history.deriveState().state).toBe("started");
  });

  it("stays locked when a photo is missing", () => {
    const history = createLockedHistory();
    history.photos.pop();

    expect(history.deriveState().state).toBe("locked");
  });
});

describe("verification", () => {
  it("holds when it is signed and covers every source", () => {
    expect(createVerifiedHistory().deriveState().state).toBe("verified");
  });

  it.each([
    ["its signature", { isSigned: false }],
    ["an energy source", { checks: ["electric"] }],
  ])("does not hold without %s", (_missing, options) => {
    const history = createLockedHistory();
    history.addEvent("verified", options);

    expect(history.deriveState().state).toBe("locked");
  });

  it("lapses when a step is reversed", () => {
    const history = createVerifiedHistory();
    history.addEvent("step_reversed", { stepId: "isolator" });

    expect(history.deriveState().state).toBe("locked");
  });

  it("does not hold while no lock is on", () => {
    const history = createVerifiedHistory();
    history.addEvent("lock_removed", { lockId: history.lockId });

    expect(history.deriveState().state).toBe("locked");
  });
});

describe("personal locks", () => {
  it("ignores a removal by another member", () => {
    const history = createLockedHistory();
    history.addEvent("lock_removed", {
      lockId: history.lockId,
      memberId: "ben",
    });

    expect(history.deriveState().activeLocks).toHaveLength(1);
  });

  it("keeps a later lock of the member who removed an earlier one", () => {
    const history = createLockedHistory();
    const laterLockId = history.addEvent("lock_added");
    history.addEvent("lock_removed", { lockId: history.lockId });

    expect(history.deriveState().activeLocks).toMatchObject([
      { id: laterLockId },
    ]);
  });

  it.each([
    [true, 0],
    [false, 1],
  ])(
    "a forced removal with isSigned %s leaves %i locks",
    (isSigned, lockCount) => {
      const { lockId, ...history } = createLockedHistory();
      history.addEvent("lock_force_removed", {
        lockId,
        memberId: "ben",
        isSigned,
      });

      expect(history.deriveState().activeLocks).toHaveLength(lockCount);
    },
  );
});

describe("release", () => {
  it("ends the run and removes its author's lock", () => {
    const history = createVerifiedHistory();
    history.addEvent("released");

    expect(history.deriveState()).toMatchObject({
      state: "released",
      activeLocks: [],
    });
  });

  it("needs its signature", () => {
    const history = createVerifiedHistory();
    history.addEvent("released", { isSigned: false });

    expect(history.deriveState().state).toBe("locked");
  });

  it("needs a verification", () => {
    const history = createLockedHistory();
    history.addEvent("released");

    expect(history.deriveState().state).toBe("locked");
  });

  it("starts over when a lock is added", () => {
    const history = createVerifiedHistory();
    history.addEvent("release_started");
    history.addEvent("lock_added", { memberId: "ben" });

    expect(history.deriveState().isReleasing).toBe(false);
  });
});

describe("a lock that a release did not see", () => {
  it("locks the run, reopens every step and reports the conflict", () => {
    const { deriveState, lateLockId } = createLateLockHistory();

    expect(deriveState()).toMatchObject({
      state: "locked",
      steps: [{ evidence: null }, { evidence: null }],
      lockConflict: { locks: [{ id: lateLockId }] },
    });
  });

  it("needs a new release after it is removed", () => {
    const history = createLateLockHistory();
    history.addEvent("lock_removed", {
      lockId: history.lateLockId,
      memberId: "ben",
    });

    expect(history.deriveState().state).toBe("locked");
  });

  it("is no conflict after a new verification", () => {
    const history = createLateLockHistory();
    history.addEvent("verified", { memberId: "ben" });

    expect(history.deriveState()).toMatchObject({
      state: "verified",
      lockConflict: null,
    });
  });
});

describe("cancellation", () => {
  it("ends a started run", () => {
    const history = createHistory();
    history.addEvent("cancelled");

    expect(history.deriveState().state).toBe("cancelled");
  });

  it("does not end a run in which someone else did a step meanwhile", () => {
    const history = createHistory();
    const stepId = history.addEvent("step_done", {
      stepId: "stop",
      memberId: "ben",
    });
    history.addEvent("cancelled", { unseenIds: [stepId] });

    expect(history.deriveState().state).toBe("started");
  });

  it("does not end a run that has a lock on", () => {
    const history = createLockedHistory();
    history.addEvent("cancelled");

    expect(history.deriveState().state).toBe("locked");
  });
});
