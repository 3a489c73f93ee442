import type { Sheet, SheetCell } from "./types";

/** Each row holds a label and its value. */
export function buildFieldSheet(name: string, rows: SheetCell[][]): Sheet {
  return {
    name,
    columns: [
      { header: "Field", width: 26, type: "text" },
      { header: "Value", width: 60, type: "number" },
    ],
    rows,
  };
}
