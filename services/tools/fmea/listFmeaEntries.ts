import {
  assessFmeaRow,
  groupByParentId,
  type RowAssessment,
} from "@taktwell/domain";

import type { RecordTree, SiteRecord } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

export interface FmeaEntry extends RowAssessment {
  row: SiteRecord<"fmea_row">;
  actions: SiteRecord<"action">[];
}

/** Returns each row with its actions and its risk, in the order of entry. */
export function listFmeaEntries(
  tree: RecordTree<"fmea">,
  site: { rpnThreshold: number },
): FmeaEntry[] {
  const actionsByRowId = groupByParentId(listDescendants(tree, "action"));
  return listDescendants(tree, "fmea_row")
    .sort(
      (left, right) =>
        Date.parse(left.createdAt) - Date.parse(right.createdAt) ||
        (left.data.position ?? 0) - (right.data.position ?? 0),
    )
    .map((row) => {
      const actions = actionsByRowId.get(row.id) ?? [];
      const actionData = actions.map(({ data }) => data);
      return { row, actions, ...assessFmeaRow(row.data, actionData, site) };
    });
}

export function sortByRpn(entries: FmeaEntry[]): FmeaEntry[] {
  return [...entries].sort((left, right) => (right.rpn ?? 0) - (left.rpn ?? 0));
}

export function getFailureModeTitle(row: SiteRecord<"fmea_row">): string {
  return row.data.failureMode.trim() || "Unnamed failure mode";
}
