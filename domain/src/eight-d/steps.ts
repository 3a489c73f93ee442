export const EIGHT_D_STEP_KEYS = [
  "D0",
  "D1",
  "D2",
  "D3",
  "D4",
  "D5",
  "D6",
  "D7",
  "D8",
] as const;

export type EightDStepKey = (typeof EIGHT_D_STEP_KEYS)[number];

/** The `signedSections` of an interim signature. */
export const INTERIM_STEP_KEYS: EightDStepKey[] = ["D0", "D1", "D2", "D3"];

export const EIGHT_D_STATUSES = [
  "draft",
  "in_progress",
  "awaiting_signature",
  "closed",
] as const;

export type EightDStatus = (typeof EIGHT_D_STATUSES)[number];

export const EIGHT_D_TEAM_ROLES = ["leader", "sponsor", "member"] as const;

export const EIGHT_D_PROBLEM_KEYS = [
  "what",
  "where",
  "when",
  "who",
  "how",
  "howMany",
] as const;

export function isEightDStepKey(key: unknown): key is EightDStepKey {
  return EIGHT_D_STEP_KEYS.some((stepKey) => stepKey === key);
}

/** `sections` is a signature's `signedSections`, where null is the whole report. */
export function listCoveredStepKeys(
  sections: string[] | null,
): EightDStepKey[] {
  return EIGHT_D_STEP_KEYS.filter(
    (key) => sections === null || sections.includes(key),
  );
}
