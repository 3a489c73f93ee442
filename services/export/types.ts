import type { RootType } from "@/config/tools";
import type { SiteReader } from "@/services/tools/types";
import type { RecordTree, RecordType, SiteRecord } from "@/types/records";

import type { Sheet } from "./excel/types";
import type { ReportAttachment } from "./pdf/renderPhotoGrid";
import type { PdfDocument } from "./pdf/types";

export type ExportFormat = "pdf" | "xlsx";

export interface ExportContext extends SiteReader {
  nowMs: number;
  getMemberName(memberId: string | null | undefined): string | null;
  /** Reads the files, fetching those that are not on this phone yet. */
  loadAttachments(
    attachments: SiteRecord<"attachment">[],
  ): Promise<ReportAttachment[]>;
}

/** Anything that the export sheet can turn into a file. */
export interface Exportable {
  fileNameParts: string[];
  /** Supplies the document-control table and the signature panels. */
  tree?: RecordTree<RootType>;
  /** Limits the signature panels to signatures of exactly these sections. */
  signedSections?: string[];
  buildPdf(context: ExportContext): PdfDocument | Promise<PdfDocument>;
  buildSheets(context: ExportContext): Sheet[] | Promise<Sheet[]>;
}

/** A tool's report templates for one record. */
export interface ReportDefinition<Type extends RecordType> {
  buildPdf(
    tree: RecordTree<Type>,
    context: ExportContext,
  ): PdfDocument | Promise<PdfDocument>;
  buildSheets(
    tree: RecordTree<Type>,
    context: ExportContext,
  ): Sheet[] | Promise<Sheet[]>;
}
