export type Xlsx = typeof import("xlsx");

/** Required on first use, so that start-up does not evaluate 900 kB of library. */
export function loadXlsx(): Xlsx {
  return require("xlsx");
}
