import Signature from "lucide-react-native/icons/signature";

import { ConflictNotice } from "@/components/records/conflicts/ConflictNotice";
import { ApprovalBanner } from "@/components/records/signatures/ApprovalBanner";
import { Banner } from "@/components/ui/Banner";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { useSite } from "@/hooks/useSite";
import { useUnlockRecord } from "@/hooks/useUnlockRecord";
import { listOpenApprovals } from "@/services/signatures/approvals";
import type { ProcedureTree } from "@/services/tools/loto/lotoProcedureDefinition";

/** Replaces `RecordNotices`, whose green padlock would read as the state of the equipment. */
export function ProcedureNotices({ tree }: { tree: ProcedureTree }) {
  const { canEdit } = useSite();
  const unlockRecord = useUnlockRecord(tree);
  const signature =
    useRecordAccess(tree).signatureStatus.validSignatures.at(-1);
  return (
    <>
      <ConflictNotice tree={tree} />
      {listOpenApprovals(tree).map((approval) => (
        <ApprovalBanner
          key={approval.id}
          rootId={tree.root.id}
          approval={approval}
        />
      ))}
      {signature && (
        <Banner
          tone="info"
          icon={Signature}
          title={`Signed by ${signature.data.name}`}
          message={canEdit ? "Edit as a new revision" : undefined}
          onPress={canEdit ? () => unlockRecord() : undefined}
        />
      )}
    </>
  );
}
