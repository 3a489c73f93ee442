export const KAIZEN_STATUSES = [
  "idea",
  "planned",
  "in_progress",
  "done",
] as const;
export type KaizenStatus = (typeof KAIZEN_STATUSES)[number];

export interface KaizenTotals {
  countByStatus: Record<KaizenStatus, number>;
  /** Per year, from finished projects. */
  achievedSaving: number;
  /** Per year, from all other projects. */
  expectedSaving: number;
  totalSaving: number;
}

export function sumKaizens(
  kaizens: readonly { status: KaizenStatus; yearlySaving?: number | null }[],
): KaizenTotals {
  const countByStatus = { idea: 0, planned: 0, in_progress: 0, done: 0 };
  let achievedSaving = 0;
  let expectedSaving = 0;
  for (const { status, yearlySaving } of kaizens) {
    countByStatus[status] += 1;
    if (status === "done") achievedSaving += yearlySaving ?? 0;
    else expectedSaving += yearlySaving ?? 0;
  }
  return {
    countByStatus,
    achievedSaving,
    expectedSaving,
    totalSaving: achievedSaving + expectedSaving,
  };
}
