import { INTERIM_STEP_KEYS } from "@taktwell/domain";

import { getRecordNumber } from "@/config/tools";
import { eightDDefinition } from "@/services/tools/eight-d/eightDDefinition";
import type { RecordTree } from "@/types/records";

import type { Exportable } from "../types";
import { buildEightDPdf } from "./buildEightDPdf";
import { buildEightDSheets } from "./buildEightDSheets";

/** The header and D0 to D3, with the signatures of exactly those steps. */
export function createInterimExport(tree: RecordTree<"report_8d">): Exportable {
  return {
    fileNameParts: [
      getRecordNumber(tree.root),
      "Interim",
      eightDDefinition.getTitle(tree),
    ],
    tree,
    signedSections: INTERIM_STEP_KEYS,
    buildPdf: async (context) => ({
      ...(await buildEightDPdf(tree, context, INTERIM_STEP_KEYS)),
      subtitle: "Interim 8D report · D0 to D3",
    }),
    buildSheets: (context) =>
      buildEightDSheets(tree, context, INTERIM_STEP_KEYS),
  };
}
