import { FISHBONE_CATEGORIES } from "@taktwell/domain";

import { FISHBONE_CATEGORY_LABELS } from "@/config/tools/rcaLabels";
import type { RecordData } from "@/types/records";

import type { Sheet } from "../excel/types";

type Analysis = RecordData<"rca">;

/** Returns the whys in order, or the causes by category, for the current mode. */
export function listAnalysisItems({
  mode,
  whys,
  causes,
  rootWhyId,
  rootCauseId,
}: Analysis) {
  if (mode === "five_whys") {
    return whys.map(({ id, text }, index) => ({
      label: `Why ${index + 1}`,
      text,
      isRoot: id === rootWhyId,
    }));
  }
  return FISHBONE_CATEGORIES.flatMap((category) =>
    causes
      .filter((cause) => cause.category === category)
      .map(({ id, text }) => ({
        label: FISHBONE_CATEGORY_LABELS[category],
        text,
        isRoot: id === rootCauseId,
      })),
  );
}

export function buildAnalysisSheet(name: string, analysis: Analysis): Sheet {
  return {
    name,
    columns: [
      { header: "Problem", width: 40, type: "text" },
      {
        header: analysis.mode === "fishbone" ? "Category" : "Why",
        width: 14,
        type: "text",
      },
      { header: "Cause", width: 60, type: "text" },
      { header: "Root cause", width: 12, type: "text" },
    ],
    rows: listAnalysisItems(analysis).map(({ label, text, isRoot }) => [
      analysis.problem,
      label,
      text,
      isRoot ? "Yes" : "No",
    ]),
  };
}
