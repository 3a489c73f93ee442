export interface CellFormat {
  /**
   * `percent` takes a ratio (0.85 shows as 85.0%). `date` takes `YYYY-MM-DD` or
   * an instant, and `datetime` an instant. Any other string is written as text.
   */
  type: "text" | "number" | "percent" | "date" | "datetime";
  /** An Excel number format, such as "0.000". */
  format?: string;
}

export interface SheetColumn extends CellFormat {
  header: string;
  /** In characters. */
  width: number;
}

export type CellValue = string | number | null | undefined;

/** The object form overrides the column's type, for sheets of labels and values. */
export type SheetCell = CellValue | (CellFormat & { value: CellValue });

export interface Sheet {
  name: string;
  columns: SheetColumn[];
  /** One cell per column, in the order of `columns`. */
  rows: SheetCell[][];
}
