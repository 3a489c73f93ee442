export const MAX_WHY_COUNT = 7;

export const RCA_MODES = ["five_whys", "fishbone"] as const;

export const FISHBONE_CATEGORIES = [
  "man",
  "machine",
  "method",
  "material",
  "measurement",
  "environment",
] as const;

export type FishboneCategory = (typeof FISHBONE_CATEGORIES)[number];

interface RcaItem {
  id: string;
  text: string;
}

interface RcaFields {
  mode: (typeof RCA_MODES)[number];
  whys: RcaItem[];
  causes: RcaItem[];
  rootWhyId?: string | null;
  rootCauseId?: string | null;
}

/** Returns the marked item of the current mode; null if it is unmarked, removed or blank. */
export function findRootCause(analysis: RcaFields): RcaItem | null {
  const item =
    analysis.mode === "five_whys"
      ? analysis.whys.find(({ id }) => id === analysis.rootWhyId)
      : analysis.causes.find(({ id }) => id === analysis.rootCauseId);
  return item && item.text.trim() !== "" ? item : null;
}
