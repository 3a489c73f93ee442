import type { NewRecord, SiteRecord } from "@/types/records";
import type { Member } from "@/types/sites";

import type { ImportTable } from "./ImportTable";

/** A spreadsheet's date cell is text in ISO form, without a zone. Null is empty. */
export type Cell = string | number | null;

export interface SourceSheet {
  name: string;
  /** `rows[0]` is row 1 of the file. Merged cells are filled downwards. */
  rows: Cell[][];
  /** Set for a text file. */
  delimiter?: string;
  /** The sheet is over the row limit, and `rows` holds only its start. */
  isTooLong?: boolean;
}

export type SourceFormat =
  { type: "workbook" } | { type: "text"; delimiter: string };

export interface ParseRequest {
  /** The picked file, whose content is `bytes`. */
  uri: string;
  bytes: Uint8Array;
  format: SourceFormat;
}

export interface SourceFile {
  name: string;
  contentHash: string;
  sheets: SourceSheet[];
}

export interface ImportField {
  name: string;
  label: string;
  /** Tested against a header after `normalizeHeader`. */
  pattern: RegExp;
  valueType: "text" | "number" | "date";
  /** Several columns may have this field. */
  isRepeatable?: boolean;
  /** The field that a further column with the same header has. */
  repeatsAs?: string;
}

export interface HeaderPosition {
  rowIndex: number;
  /** 0 for a table without a header, whose data starts at `rowIndex`. */
  rowCount: 0 | 1 | 2;
}

export type DecimalSeparator = "." | ",";
export type DateOrder = "day_first" | "month_first";

/** What the app suggests and the user confirms. */
export interface ImportSettings {
  sheetIndex: number;
  header: HeaderPosition;
  /** The field name of each column; null ignores the column. */
  mapping: (string | null)[];
  /** The user's answers, where the file alone does not decide. */
  decimalSeparator?: DecimalSeparator;
  dateOrder?: DateOrder;
  /** FMEA: an empty leading cell repeats the one above. */
  shouldFillDown?: boolean;
  /** SPC: the number of single readings in a subgroup. */
  subgroupSize?: number;
  /** SPC: the chart for counts with sample sizes. */
  countChartType?: "p" | "u";
}

export interface ImportContext {
  importId: string;
  createId(): string;
  nowMs: number;
  timeZone: string;
  members: Member[];
  /** Receives the subgroups in place of a new characteristic. */
  target?: SiteRecord<"characteristic">;
}

export interface ImportProblem {
  /** 1-based, as a spreadsheet shows it. */
  rowNumber: number;
  /** The column's letter and header. */
  column: string | null;
  message: string;
  isRowSkipped: boolean;
}

export interface ImportContent {
  rootId: string;
  records: NewRecord[];
  /** "12 failure modes" */
  countText: string;
  /** The first few results, for the preview. */
  samples: { title: string; detail: string }[];
}

export interface ImportKind {
  fields: ImportField[];
  /** Improves the suggestion from the cells below the header. */
  refineSettings?(settings: ImportSettings, sheet: SourceSheet): ImportSettings;
  /** Throws `ImportRefusal` when nothing can be imported. */
  buildContent(
    table: ImportTable,
    context: ImportContext,
  ): Promise<ImportContent>;
}
