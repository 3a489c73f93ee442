import { assessFmea, type FmeaAssessment } from "@taktwell/domain";

import { listDescendants } from "@/utils/recordTree";

import { getSignedAttachments, sortById } from "../signedContent";
import type { ToolDefinition } from "../types";
import { getFailureModeTitle, listFmeaEntries } from "./listFmeaEntries";

export const fmeaDefinition: ToolDefinition<"fmea", FmeaAssessment> = {
  getTitle: ({ root }) => root.data.title.trim() || "Untitled FMEA",

  summarize(tree, { site }) {
    const entries = listFmeaEntries(tree, site);
    const assessment = assessFmea(entries);
    const rowTexts = entries.flatMap(({ row: { data } }) => [
      data.item,
      data.failureMode,
      data.effect,
      data.cause,
      data.control,
    ]);
    return {
      status: assessment.status,
      searchTexts: [tree.root.data.scope, ...rowTexts],
      detail: assessment,
    };
  },

  getSigningBlocker: (tree) =>
    listDescendants(tree, "fmea_row").some(
      ({ data }) => data.failureMode.trim() === "",
    )
      ? "Name or delete each unnamed failure mode before signing."
      : null,

  getSignedContent(tree) {
    const { root } = tree;
    const rows = sortById(listDescendants(tree, "fmea_row"));
    return {
      title: root.data.title,
      scope: root.data.scope,
      rows: rows.map(({ id, data }) => ({
        id,
        item: data.item,
        failureMode: data.failureMode,
        effect: data.effect,
        severity: data.severity,
        cause: data.cause,
        occurrence: data.occurrence,
        control: data.control,
        detection: data.detection,
        revisedSeverity: data.revisedSeverity ?? null,
        revisedOccurrence: data.revisedOccurrence ?? null,
        revisedDetection: data.revisedDetection ?? null,
      })),
      attachments: getSignedAttachments(
        tree,
        [root, ...rows].map(({ id }) => id),
      ),
    };
  },

  getPartLabel(tree, partId) {
    const row = listDescendants(tree, "fmea_row").find(
      ({ id }) => id === partId,
    );
    return row ? getFailureModeTitle(row) : null;
  },
};
