import type { LotoEventData } from "./types";

export const LOTO_EVENT_KINDS = [
  "step_done",
  "lock_added",
  "lock_removed",
  "lock_force_removed",
  "verified",
  "release_started",
  "step_reversed",
  "release_stopped",
  "released",
  "cancelled",
] as const;

export type LotoEventKind = (typeof LOTO_EVENT_KINDS)[number];

/** The confirmations of OSHA 29 CFR 1910.147(e), by the event that records them. */
export const LOTO_CHECKS = {
  lock_force_removed: ["worker_off_site", "contact_attempted", "will_be_told"],
  release_started: ["tools_removed", "people_clear"],
  released: ["people_told"],
} as const;

export type LotoCheck = (typeof LOTO_CHECKS)[keyof typeof LOTO_CHECKS][number];

const CHECKS_BY_KIND: Partial<Record<LotoEventKind, readonly string[]>> =
  LOTO_CHECKS;

const FIELDS_BY_KIND: Partial<
  Record<LotoEventKind, ("stepId" | "lockId" | "reason")[]>
> = {
  step_done: ["stepId"],
  step_reversed: ["stepId"],
  lock_removed: ["lockId"],
  lock_force_removed: ["lockId", "reason"],
  cancelled: ["reason"],
};

/** Returns the fields and checks that `data.kind` requires and `data` lacks. */
export function listMissingEventFields(data: LotoEventData): string[] {
  const fields = FIELDS_BY_KIND[data.kind] ?? [];
  const checks = CHECKS_BY_KIND[data.kind] ?? [];
  return [
    ...fields.filter((field) => !data[field]?.trim()),
    ...checks.filter((check) => !data.checks?.includes(check)),
  ];
}

/** Names an event in a signature's `signedSections` and in reports: "Event 3F9A1C2E". */
export function getLotoEventReference(eventId: string): string {
  return `Event ${eventId.slice(-8).toUpperCase()}`;
}
