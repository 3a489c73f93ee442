import type { PageLayout } from "@/services/types";

import type { PaperSize, PdfDocument } from "./types";

const PAPER_EDGES_PT: Record<PaperSize, { short: number; long: number }> = {
  a4: { short: 595, long: 842 },
  letter: { short: 612, long: 792 },
};

export function getPageLayout(
  { orientation, isCompact }: Pick<PdfDocument, "orientation" | "isCompact">,
  paperSize: PaperSize,
): PageLayout {
  const { short, long } = PAPER_EDGES_PT[paperSize];
  const marginPt = isCompact ? 24 : 36;
  return orientation === "portrait"
    ? { widthPt: short, heightPt: long, marginPt }
    : { widthPt: long, heightPt: short, marginPt };
}
