import type { RootType } from "@/config/tools";
import { listOpenApprovals } from "@/services/signatures/approvals";
import type { RecordTree } from "@/types/records";

import { ApprovalBanner } from "./ApprovalBanner";
import { SignedBanner } from "./SignedBanner";

interface SignatureNoticesProps {
  tree: RecordTree<RootType>;
  section?: string;
}

export function SignatureNotices({ tree, section }: SignatureNoticesProps) {
  return (
    <>
      {listOpenApprovals(tree).map((approval) => (
        <ApprovalBanner
          key={approval.id}
          rootId={tree.root.id}
          approval={approval}
        />
      ))}
      <SignedBanner tree={tree} section={section} />
    </>
  );
}
