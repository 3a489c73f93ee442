import type { RecordData } from "@/types/records";
import { buildFishboneDrawing } from "@/utils/charts/buildFishboneDrawing";

import { PDF_CHART_WIDTHS } from "../pdf/renderDrawing";
import { listAnalysisItems } from "../rca/analysisItems";

function hasTruncatedText(analysis: RecordData<"rca">): boolean {
  const { shapes } = buildFishboneDrawing(analysis, PDF_CHART_WIDTHS.portrait);
  return shapes.some(
    (shape) => shape.kind === "text" && shape.text.endsWith("…"),
  );
}

/** Returns the items that an A3 prints as text: none for a fishbone whose diagram shows each cause in full. */
export function listAnalysisLines(
  analysis: RecordData<"rca">,
): { label: string; text: string }[] {
  if (analysis.mode === "fishbone" && !hasTruncatedText(analysis)) return [];
  return listAnalysisItems(analysis).map(({ label, text, isRoot }) => ({
    label: isRoot ? `${label}, root cause:` : `${label}:`,
    text,
  }));
}
