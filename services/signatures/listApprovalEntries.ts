import { getRecordNumber, type RootType } from "@/config/tools";
import type { RecordQuery } from "@/services/database/recordQuery";
import { getToolDefinition } from "@/services/tools";
import type { SiteReader } from "@/services/tools/types";
import type { RecordData, SiteRecord } from "@/types/records";

import { listOpenApprovals } from "./approvals";

/** How many decided requests of each status are searched, latest first. */
const DECIDED_LIMIT = 200;
const SHOWN_SIGNED_COUNT = 10;

export interface ApprovalEntry {
  approval: SiteRecord<"approval">;
  source: { id: string; type: RootType; title: string; number: string };
}

/** Each status is one range of `getSortKey`. ";" is the character after ":". */
export function toApprovalQuery(
  status: RecordData<"approval">["status"],
): RecordQuery<"approval"> {
  return {
    type: "approval",
    sortKeyFrom: `${status}:`,
    sortKeyBefore: `${status};`,
    order: "descending",
  };
}

/** Returns every pending request, and the member's own that were sent back or recently signed. */
export async function listApprovalEntries({
  site,
  records,
}: SiteReader): Promise<ApprovalEntry[]> {
  const listOwnDecided = async (status: "sent_back" | "signed") =>
    (
      await records.listRecords({
        ...toApprovalQuery(status),
        limit: DECIDED_LIMIT,
      })
    ).filter(({ createdBy, data }) =>
      [createdBy, data.approverId].includes(site.memberId),
    );
  const approvals = [
    ...(await records.listRecords(toApprovalQuery("pending"))),
    ...(await listOwnDecided("sent_back")),
    ...(await listOwnDecided("signed")).slice(0, SHOWN_SIGNED_COUNT),
  ];
  const trees = await records.loadTrees([
    ...new Set(approvals.flatMap(({ parentId }) => parentId ?? [])),
  ]);

  return approvals.flatMap((approval) => {
    const tree = trees.find(({ root }) => root.id === approval.parentId);
    if (!tree) return [];
    const isOpen = listOpenApprovals(tree).some(({ id }) => id === approval.id);
    if (!isOpen && approval.data.status !== "signed") return [];
    const { id, type } = tree.root;
    const title = getToolDefinition(type).getTitle(tree);
    return {
      approval,
      source: { id, type, title, number: getRecordNumber(tree.root) },
    };
  });
}
