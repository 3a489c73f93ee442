import { visitWithYields } from "@/utils/yielding";

import { getLabelKey } from "../cells";
import type { SubgroupRow } from "./readSubgroupRows";

/** Adjacent rows with the same label form a group, so that labels may restart each day. */
export async function groupByLabel(
  rows: SubgroupRow[],
): Promise<SubgroupRow[][]> {
  const groups: SubgroupRow[][] = [];
  await visitWithYields(rows, (row) => {
    const group = groups.at(-1);
    if (group && getLabelKey(group[0]?.label ?? "") === getLabelKey(row.label))
      group.push(row);
    else groups.push([row]);
  });
  return groups;
}

export function findMostFrequentSize(groups: SubgroupRow[][]): number {
  const countsBySize = new Map<number, number>();
  for (const { length } of groups)
    countsBySize.set(length, (countsBySize.get(length) ?? 0) + 1);
  const [mostFrequent] = [...countsBySize].sort(
    (left, right) => right[1] - left[1] || right[0] - left[0],
  );
  return mostFrequent?.[0] ?? 1;
}
