import { canEditRecords, isJsonEqual } from "@taktwell/domain";

import type { RecordTree, SiteRecord } from "@/types/records";
import type { Member } from "@/types/sites";
import { listDescendants } from "@/utils/recordTree";

type Approval = SiteRecord<"approval">;

/** Returns the other members who have an account and may sign. */
export function listApprovers(
  members: Member[],
  requesterId: string,
): Member[] {
  return members.filter(
    ({ id, email, role, removedAt }) =>
      id !== requesterId &&
      email !== null &&
      removedAt === null &&
      canEditRecords(role),
  );
}

/** Returns the requests that a signature of `sections` by `approverId` answers. */
export function listPendingApprovals(
  tree: RecordTree,
  approverId: string,
  sections: string[] | null,
): Approval[] {
  return listDescendants(tree, "approval").filter(
    ({ data }) =>
      data.status === "pending" &&
      data.approverId === approverId &&
      isJsonEqual(data.signedSections, sections),
  );
}

/** Returns the pending requests, and each approver's latest one if it was sent back and has not been signed since. */
export function listOpenApprovals(tree: RecordTree): Approval[] {
  const approvals = listDescendants(tree, "approval");
  const signatures = listDescendants(tree, "signature");
  return approvals.filter((approval) => {
    const { status, approverId, decidedAt } = approval.data;
    if (status !== "sent_back") return status === "pending";
    const isLatest =
      approvals.findLast(({ data }) => data.approverId === approverId) ===
      approval;
    const isSignedSince = signatures.some(
      ({ data }) =>
        data.signerId === approverId && data.signedAt > (decidedAt ?? ""),
    );
    return isLatest && !isSignedSince;
  });
}
