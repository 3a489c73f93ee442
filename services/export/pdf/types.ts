import type { Tone } from "@/config/theme";
import type { Site } from "@/types/sites";

import type { Content } from "../html";

export type PaperSize = Site["paperSize"];
export type Orientation = "portrait" | "landscape";

/** A tool's part of a report. The frame adds everything in `ReportContext`. */
export interface PdfDocument {
  title: string;
  /** The kind of report, shown above the title: "Process FMEA". */
  subtitle: string;
  orientation: Orientation;
  /** Smaller type and spacing, for a one-page report. */
  isCompact?: boolean;
  body: Content;
  /** The template's own CSS rules. They are not escaped, so never include user input. */
  extraCss?: string;
}

/** Dates and times here and below are already formatted for the reader. */
export interface DocumentControl {
  number: string;
  revision: number;
  status: { label: string; tone: Tone };
  date: string;
  preparedBy: string | null;
  approvedBy: string | null;
}

export interface ReportSignature {
  /** What the signature states: "Approved". */
  typeLabel: string;
  name: string;
  role: string;
  time: string;
  revision: number;
  /** The account that was used, when someone else signed on its phone. */
  accountName?: string | null;
  /** The part that an interim signature covers: "D0 to D3". */
  scope?: string | null;
  imageDataUri: string | null;
  recordHash: string;
  isVoid: boolean;
}

export interface ReportContext {
  siteName: string;
  paperSize: PaperSize;
  logoDataUri?: string | null;
  /** A list export has none. */
  control?: DocumentControl | null;
  signatures?: ReportSignature[];
}
