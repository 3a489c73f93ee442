import { getLotoEventReference, type LotoEventKind } from "./lotoEvents";
import type { LotoEvent, LotoPhoto, LotoSignature } from "./types";

interface DatedRecord {
  id: string;
  createdAt: string;
}

/** The id breaks ties, so that the order never depends on arrival. */
function sortByCreation<Item extends DatedRecord>(items: Item[]): Item[] {
  return [...items].sort(
    (left, right) =>
      Date.parse(left.createdAt) - Date.parse(right.createdAt) ||
      (left.id < right.id ? -1 : 1),
  );
}

export function hasSeen(event: LotoEvent, record: { id: string }): boolean {
  return event.data.seenIds.includes(record.id);
}

export function hasSeenAll(
  event: LotoEvent,
  records: { id: string }[],
): boolean {
  return records.every((record) => hasSeen(event, record));
}

export type EventLog = ReturnType<typeof createEventLog>;

export function createEventLog(
  unsortedEvents: LotoEvent[],
  unsortedPhotos: LotoPhoto[],
  signatures: LotoSignature[],
) {
  const events = sortByCreation(unsortedEvents);
  const photos = sortByCreation(unsortedPhotos);
  const listEvents = (...kinds: LotoEventKind[]) =>
    events.filter(({ data }) => kinds.includes(data.kind));
  const isSigned = (event: LotoEvent) =>
    signatures.some(
      ({ data }) =>
        data.signerId === event.data.memberId &&
        data.signedSections?.includes(getLotoEventReference(event.id)),
    );

  return {
    photos,
    listEvents,
    /** Omits an event until its author's signature has arrived. */
    listSignedEvents: (kind: LotoEventKind) =>
      listEvents(kind).filter(isSigned),
    /** Signs that someone relies on the isolation. */
    isolations: [
      ...photos,
      ...listEvents("step_done", "lock_added", "verified", "release_stopped"),
    ],
    /** Signs that energy may be back on. They count with or without a signature. */
    restorations: listEvents("step_reversed", "released", "cancelled"),
  };
}
