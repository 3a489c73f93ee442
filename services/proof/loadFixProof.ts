import {
  assessFixProof,
  type FixProof,
  PROOF_BEFORE_POINT_COUNT,
  RULE_LOOK_BACK_COUNT,
} from "@taktwell/domain";

import type { RecordReader } from "@/services/database/createRecordReader";
import {
  listSubgroups,
  listTrialBaselines,
  toSortKey,
} from "@/services/tools/spc/subgroupQueries";
import type { Characteristic, Subgroup } from "@/services/tools/spc/types";
import type { RecordData, RecordTree } from "@/types/records";
import { findLinkedTree } from "@/utils/recordTree";

type ProofPlan = NonNullable<RecordData<"report_8d">["proof"]>;

export interface ReportProof extends FixProof<Subgroup> {
  plan: ProofPlan;
  characteristic: Characteristic;
}

/** Resolves to null without a plan, or when its characteristic is deleted or has not synced. */
export async function loadFixProof(
  records: RecordReader,
  tree: RecordTree<"report_8d">,
): Promise<ReportProof | null> {
  const plan = tree.root.data.proof;
  const characteristic = findLinkedTree(
    tree,
    "characteristic",
    plan?.characteristicId,
  )?.root;
  if (!plan || !characteristic) return null;

  const fixKey = toSortKey(plan.fixedAt);
  const subgroupLists = await Promise.all([
    listTrialBaselines(records, characteristic),
    listSubgroups(records, characteristic, {
      sortKeyBefore: fixKey,
      order: "descending",
      limit: PROOF_BEFORE_POINT_COUNT + RULE_LOOK_BACK_COUNT,
    }),
    listSubgroups(records, characteristic, { sortKeyFrom: fixKey }),
  ]);
  const subgroupsById = new Map(
    subgroupLists.flat().map((subgroup) => [subgroup.id, subgroup]),
  );
  return {
    plan,
    characteristic,
    ...assessFixProof(characteristic.data, [...subgroupsById.values()], plan),
  };
}
