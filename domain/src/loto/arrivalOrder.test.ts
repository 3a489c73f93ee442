import fc from "fast-check";

import { deriveLockoutState } from "./deriveLockoutState";
import { getLotoEventReference, LOTO_EVENT_KINDS } from "./lotoEvents";
import type { LotoEvent, LotoPhoto, LotoSignature } from "./types";

const PARAMETERS = { seed: 1910147, numRuns: 3000 };
const RUN = {
  procedure: {
    energySources: [{ id: "electric" }],
    steps: [
      { id: "stop", requiresPhoto: false },
      { id: "isolator", requiresPhoto: true },
    ],
  },
};

type Arrival =
  { event: LotoEvent } | { photo: LotoPhoto } | { signature: LotoSignature };

const actionArbitrary = fc.record({
  // The extra weight makes histories that end in a release common.
  kind: fc.oneof(
    fc.constantFrom(...LOTO_EVENT_KINDS, "photo" as const),
    fc.constantFrom(
      "lock_added" as const,
      "verified" as const,
      "released" as const,
    ),
  ),
  memberId: fc.constantFrom("ana", "ben", "cy"),
  stepId: fc.constantFrom("stop", "isolator"),
  lockIndex: fc.nat(3),
  /** How many of the latest records the author's phone had not received. */
  unseenCount: fc.constantFrom(0, 0, 0, 1, 2, 5),
  /** Clocks disagree with the true order and often tie. */
  minute: fc.nat(3),
  isSigned: fc.constantFrom(true, true, true, false),
});

const historyArbitrary = fc
  .array(actionArbitrary, { maxLength: 14, size: "max" })
  .map((actions) => {
    const ids = actions.map((_action, index) => `id-${index}`);
    const lockIds = ids.filter(
      (_id, index) => actions[index]?.kind === "lock_added",
    );
    return actions.flatMap(
      ({ kind, memberId, stepId, ...action }, index): Arrival[] => {
        const id = `id-${index}`;
        const createdAt = `2026-03-02T07:0${action.minute}:00.000Z`;
        if (kind === "photo") {
          return [{ photo: { id, createdAt, data: { fieldKey: stepId } } }];
        }
        const seenIds = ids.slice(0, Math.max(0, index - action.unseenCount));
        const lockId = lockIds[action.lockIndex];
        const data = {
          kind,
          memberId,
          stepId,
          seenIds,
          lockId,
          checks: ["electric"],
        };
        const signedSections = action.isSigned
          ? [getLotoEventReference(id)]
          : null;
        return [
          { event: { id, createdAt, data } },
          { signature: { data: { signerId: memberId, signedSections } } },
        ];
      },
    );
  });

const shuffledHistoryArbitrary = historyArbitrary.chain((history) =>
  fc.tuple(
    fc.constant(history),
    fc.shuffledSubarray(history, { minLength: history.length }),
  ),
);

function listEvents(arrivals: Arrival[]): LotoEvent[] {
  return arrivals.flatMap((arrival) =>
    "event" in arrival ? arrival.event : [],
  );
}

function deriveState(arrivals: Arrival[]) {
  return deriveLockoutState(
    RUN,
    listEvents(arrivals),
    arrivals.flatMap((arrival) => ("photo" in arrival ? arrival.photo : [])),
    arrivals.flatMap((arrival) =>
      "signature" in arrival ? arrival.signature : [],
    ),
  );
}

/** Returns the known locks that no known event could have removed. */
function listUnremovedLocks(arrivals: Arrival[]): LotoEvent[] {
  const events = listEvents(arrivals);
  const canRemove = ({ data }: LotoEvent, lock: LotoEvent) =>
    data.kind === "lock_force_removed"
      ? data.lockId === lock.id
      : data.memberId === lock.data.memberId &&
        ((data.kind === "lock_removed" && data.lockId === lock.id) ||
          (data.kind === "released" && data.seenIds.includes(lock.id)));
  return events
    .filter(({ data }) => data.kind === "lock_added")
    .filter((lock) => !events.some((event) => canRemove(event, lock)));
}

describe("deriveLockoutState", () => {
  it("gives one result for every arrival order", () => {
    fc.assert(
      fc.property(shuffledHistoryArbitrary, ([history, shuffledHistory]) => {
        expect(deriveState(shuffledHistory)).toEqual(deriveState(history));
      }),
      PARAMETERS,
    );
  });

  it("is neither released nor cancelled while it knows of a lock, at any point of a sync", () => {
    fc.assert(
      fc.property(shuffledHistoryArbitrary, ([, arrivals]) =>
        arrivals
          .map((_arrival, index) => arrivals.slice(0, index + 1))
          .filter((received) => listUnremovedLocks(received).length > 0)
          .every((received) =>
            ["locked", "verified"].includes(deriveState(received).state),
          ),
      ),
      PARAMETERS,
    );
  });

  it("reaches every state in the generated histories", () => {
    const states = fc
      .sample(historyArbitrary, PARAMETERS)
      .map((history) => deriveState(history).state);

    expect(new Set(states)).toEqual(
      new Set(["started", "locked", "verified", "released", "cancelled"]),
    );
  });
});
