export type Xlsx = typeof import("./xlsxModule");

/** Required on first use, so that start-up does not evaluate the library. */
export function loadXlsx(): Xlsx {
  return require("./xlsxModule");
}
