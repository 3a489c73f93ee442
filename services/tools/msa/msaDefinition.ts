import {
  countGageReadings,
  evaluateGageStudy,
  listMissingGageCells,
} from "@taktwell/domain";

import { getSignedAttachments } from "../signedContent";
import type { ToolDefinition } from "../types";
import { describeStudySize } from "./studyText";

export interface MsaDetail {
  feature: string;
  sizeText: string;
  readingCount: number;
  cellCount: number;
  percentGrr: number | null;
  ndc: number | null;
}

export const msaDefinition: ToolDefinition<"msa_study", MsaDetail> = {
  getTitle: ({ root }) => root.data.gauge.trim() || "Unnamed gauge",

  summarize({ root: { data } }) {
    const state = evaluateGageStudy(data);
    const result = state.status === "incomplete" ? null : state.averageAndRange;
    return {
      status: state.status,
      searchTexts: [data.feature ?? "", ...(data.operatorNames ?? [])],
      detail: {
        feature: data.feature ?? "",
        sizeText: describeStudySize(data),
        readingCount: countGageReadings(data.readings),
        cellCount: data.parts * data.operators * data.trials,
        percentGrr: result?.percentGrr ?? null,
        ndc: result?.ndc ?? null,
      },
    };
  },

  getSigningBlocker: ({ root }) =>
    listMissingGageCells(root.data).length > 0
      ? "Enter every reading before signing."
      : null,

  getSignedContent(tree) {
    const { id, data } = tree.root;
    return {
      gauge: data.gauge,
      feature: data.feature ?? "",
      unit: data.unit ?? "",
      tolerance: data.tolerance ?? null,
      operatorNames: data.operatorNames ?? [],
      readings: data.readings,
      attachments: getSignedAttachments(tree, [id]),
    };
  },
};
