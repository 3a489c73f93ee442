export const UNIT_SYSTEMS = ["metric", "imperial"] as const;
export const PAPER_SIZES = ["a4", "letter"] as const;

export const MIN_RPN_THRESHOLD = 1;
export const MAX_RPN_THRESHOLD = 1000;

export const DEFAULT_SITE_SETTINGS = {
  rpnThreshold: 100,
  units: "metric",
  paperSize: "a4",
} as const;
