export function normalizeAreaName(area: string): string {
  return area.trim().replace(/\s+/g, " ");
}

/** Identifies an area regardless of case and spacing. The key contains no line break. */
export function getAreaKey(area: string): string {
  return normalizeAreaName(area.normalize("NFKC")).toLowerCase();
}
