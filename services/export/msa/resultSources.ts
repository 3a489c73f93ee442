/** The rows of the result table, with the keys of their σ and percentage in a `GageRrResult`. */
export const RESULT_SOURCES = [
  { label: "Repeatability (EV)", sigma: "ev", percent: "percentEv" },
  { label: "Reproducibility (AV)", sigma: "av", percent: "percentAv" },
  { label: "Gage R&R", sigma: "grr", percent: "percentGrr" },
  { label: "Part to part (PV)", sigma: "pv", percent: "percentPv" },
] as const;
