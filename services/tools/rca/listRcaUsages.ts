import { isSectionCovered } from "@taktwell/domain";

import type { RootType } from "@/config/tools";
import type { RecordReader } from "@/services/database/createRecordReader";
import type { RecordTree, SiteRecord } from "@/types/records";

import { getToolDefinition } from "..";
import { getSignatureStatus } from "../getSignatureStatus";

/** A report that links an analysis. */
export interface RcaUsage {
  tree: RecordTree<RootType>;
  /** The step or section that shows the analysis. */
  partId: string;
  /** The report's valid signatures that cover the analysis. */
  signatures: SiteRecord<"signature">[];
}

const LINK_FIELDS = [
  { type: "report_8d", field: "linkedRcaId" },
  { type: "report_8d", field: "escapeRcaId" },
  { type: "report_a3", field: "linkedRcaId" },
] as const;

export async function listRcaUsages(
  records: RecordReader,
  rcaId: string,
): Promise<RcaUsage[]> {
  const reportLists = await Promise.all(
    LINK_FIELDS.map(({ type, field }) =>
      records.listRecords({ type, dataEquals: { [field]: rcaId } }),
    ),
  );
  const trees = await records.loadTrees([
    ...new Set(reportLists.flat().map(({ id }) => id)),
  ]);
  return trees.map((tree) => {
    const partId = tree.root.type === "report_8d" ? "D4" : "rootCause";
    const { validSignatures } = getSignatureStatus(
      tree,
      getToolDefinition(tree.root.type),
    );
    return {
      tree,
      partId,
      signatures: validSignatures.filter((signature) =>
        isSectionCovered(signature, partId),
      ),
    };
  });
}
