import type { LotoEventData } from "@taktwell/domain";

import type { RecordData } from "@/types/records";
import { listDescendants, listPartChildren } from "@/utils/recordTree";

import { listEvidencePhotos, type RunTree } from "./getLockoutState";
import {
  getProcedureApproval,
  type ProcedureTree,
} from "./lotoProcedureDefinition";

export type EventFields = Omit<LotoEventData, "memberId" | "seenIds">;

export function buildRunData(
  tree: ProcedureTree,
  performerId: string,
  startedAt: string,
): RecordData<"loto_run"> {
  const { id: procedureId, data } = tree.root;
  const steps = data.steps.map((step) => ({
    ...step,
    referencePhotoIds: listPartChildren(tree, "attachment", {
      parentId: procedureId,
      fieldKey: step.id,
    }).map(({ id }) => id),
  }));
  return {
    procedureId,
    performerId,
    startedAt,
    procedure: {
      equipment: data.equipment,
      machineId: data.machineId ?? null,
      energySources: data.energySources,
      steps,
      ...getProcedureApproval(tree),
    },
  };
}

/** `tree` must be the one on screen: the event claims that its author saw all of it. */
export function buildEventData(
  tree: RunTree,
  memberId: string,
  fields: EventFields,
): RecordData<"loto_event"> {
  const seenIds = [
    ...listDescendants(tree, "loto_event"),
    ...listEvidencePhotos(tree),
  ].map(({ id }) => id);
  return { ...fields, memberId, seenIds };
}
