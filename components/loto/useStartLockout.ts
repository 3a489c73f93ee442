import { useAppNavigation, useOpenRecord } from "@/hooks/useAppNavigation";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import { buildRunData } from "@/services/tools/loto/buildLotoRecords";
import {
  getProcedureApproval,
  type ProcedureTree,
} from "@/services/tools/loto/lotoProcedureDefinition";
import { getCurrentInstant } from "@/utils/dates";

/** Returns a function that starts a run of the procedure as shown, and opens it. */
export function useStartLockout(tree: ProcedureTree) {
  const { clock } = useServices();
  const { site } = useSite();
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const requestConfirmation = useConfirmation();
  const { createRecord } = useRecordWriter();

  return async () => {
    // The second tap of a double tap finds the screen covered by the first run.
    if (!navigation.isFocused()) return;
    const shouldStart =
      getProcedureApproval(tree).approvedBy !== null ||
      (await requestConfirmation({
        title: "This procedure is not approved",
        message: "Nobody has signed this revision. The record will say so.",
        confirmLabel: "Start anyway",
      }));
    if (!shouldStart) return;
    const startedAt = getCurrentInstant(clock);
    const id = await createRecord({
      type: "loto_run",
      parentId: tree.root.id,
      data: buildRunData(tree, site.memberId, startedAt),
    });
    if (id) openRecord({ type: "loto_run", id });
  };
}
