import { findRootCause } from "@taktwell/domain";

import type { RecordData } from "@/types/records";
import {
  buildFishboneDrawing,
  describeFishbone,
} from "@/utils/charts/buildFishboneDrawing";

import { type Content, html, type Markup } from "../html";
import { listAnalysisItems } from "./analysisItems";
import { renderCallout } from "../pdf/parts";
import { PDF_CHART_WIDTHS, renderDrawing } from "../pdf/renderDrawing";
import { renderTable } from "../pdf/renderTable";

type Analysis = RecordData<"rca">;

export function renderFishbone(analysis: Analysis): Markup {
  return renderDrawing(
    buildFishboneDrawing(analysis, PDF_CHART_WIDTHS.portrait),
    describeFishbone(analysis),
  );
}

/** The verdict, the diagram of a fishbone, and every why or cause in full. */
export function renderAnalysis(analysis: Analysis): Content {
  const rootCause = findRootCause(analysis);
  const isFishbone = analysis.mode === "fishbone";
  return [
    rootCause
      ? renderCallout(`Root cause: ${rootCause.text}`, "danger")
      : renderCallout("No root cause yet", "neutral"),
    isFishbone && renderFishbone(analysis),
    renderTable({
      columns: [
        { header: isFishbone ? "Category" : "Why", widthPercent: 16 },
        { header: isFishbone ? "Cause" : "Because" },
      ],
      rows: listAnalysisItems(analysis).map(({ label, text, isRoot }) => [
        label,
        isRoot ? html`<b>${text}</b>` : text,
      ]),
      emptyText: "No causes recorded",
    }),
  ];
}
