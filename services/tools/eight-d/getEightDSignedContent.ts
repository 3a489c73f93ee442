import {
  DEFAULT_CONTAINMENT_HOURS,
  EIGHT_D_PROBLEM_KEYS,
  listCoveredStepKeys,
  type EightDStepKey,
  type JsonObject,
} from "@taktwell/domain";

import type { RecordTree } from "@/types/records";

import { getSignedActions } from "../getSignedActions";
import { getSignedAnalysis } from "../rca/getSignedAnalysis";
import { getSignedAttachments, sortById } from "../signedContent";

type EightDTree = RecordTree<"report_8d">;

function getStepExtras(tree: EightDTree, stepKey: EightDStepKey): JsonObject {
  const {
    team = [],
    problem,
    stock = [],
    linkedRcaId,
    escapeRcaId,
    proof,
  } = tree.root.data;
  switch (stepKey) {
    case "D1":
      // The signed-revision screen hides `id` and shows `memberId` as a name.
      return {
        team: sortById(team).map(({ id, role }) => ({
          id,
          memberId: id,
          role,
        })),
      };
    case "D2":
      return {
        problem: Object.fromEntries(
          EIGHT_D_PROBLEM_KEYS.map((key) => [key, problem?.[key] ?? ""]),
        ),
      };
    case "D3":
      return {
        stock: sortById(stock).map(
          ({ id, location, checkedCount, rejectedCount }) => ({
            id,
            location,
            checkedCount,
            rejectedCount,
          }),
        ),
      };
    case "D4":
      return {
        linkedRcaId: getSignedAnalysis(tree, linkedRcaId),
        escapeRcaId: getSignedAnalysis(tree, escapeRcaId),
      };
    case "D6":
      // The subgroups are not content, so a recurrence voids no signature.
      return {
        proof: proof
          ? {
              characteristicId: proof.characteristicId,
              fixedAt: proof.fixedAt,
              targetCount: proof.targetCount,
            }
          : null,
      };
    default:
      return {};
  }
}

function getSignedStep(tree: EightDTree, stepKey: EightDStepKey): JsonObject {
  const {
    text,
    ownerId = null,
    due = null,
    done,
  } = tree.root.data.steps[stepKey];
  return {
    text,
    ownerId,
    due,
    done,
    ...getStepExtras(tree, stepKey),
    actions: getSignedActions(tree, stepKey),
    attachments: getSignedAttachments(tree, [tree.root.id], [stepKey]),
  };
}

/** Every signature covers the header; `sections` selects the steps. */
export function getEightDSignedContent(
  tree: EightDTree,
  sections: string[] | null,
): JsonObject {
  const { data } = tree.root;
  const stepKeys = listCoveredStepKeys(sections);
  return {
    title: data.title,
    source: data.source ?? "internal",
    customer: data.customer ?? "",
    complaintReference: data.complaintReference ?? "",
    part: data.part ?? "",
    lots: data.lots ?? "",
    quantity: data.quantity ?? null,
    receivedAt: data.receivedAt ?? null,
    containmentHours: data.containmentHours ?? DEFAULT_CONTAINMENT_HOURS,
    steps: Object.fromEntries(
      stepKeys.map((key) => [key, getSignedStep(tree, key)]),
    ),
  };
}
