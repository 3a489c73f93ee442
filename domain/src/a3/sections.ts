export const A3_SECTION_KEYS = [
  "background",
  "currentState",
  "goal",
  "rootCause",
  "countermeasures",
  "plan",
  "followUp",
] as const;

export type A3SectionKey = (typeof A3_SECTION_KEYS)[number];

export const A3_STATUSES = ["draft", "in_progress", "closed"] as const;

export function listFilledA3Sections(
  sections: Record<A3SectionKey, string>,
): A3SectionKey[] {
  return A3_SECTION_KEYS.filter((key) => sections[key].trim() !== "");
}
