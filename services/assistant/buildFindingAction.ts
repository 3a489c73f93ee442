import { OVERDUE_ACTIONS_RULE } from "@taktwell/domain";

import type { AssistantFinding } from "@/types/assistant";
import type { RecordData } from "@/types/records";

/**
 * Returns null when the finding calls for no new action. The actions of an 8D
 * step and of an A3's plan are signed content, so those go on the record itself.
 */
export function buildFindingAction(
  { rule, record, partId, nextStep }: AssistantFinding,
  ownerId: string,
): { type: "action"; parentId: string; data: RecordData<"action"> } | null {
  if (!nextStep || rule === OVERDUE_ACTIONS_RULE) return null;
  return {
    type: "action",
    parentId: record.type === "fmea" && partId ? partId : record.id,
    data: {
      text: nextStep,
      fieldKey: record.type === "audit_5s" && partId ? partId : null,
      status: "open",
      ownerId,
      due: null,
    },
  };
}
