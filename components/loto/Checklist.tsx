import type { LotoCheck } from "@taktwell/domain";
import { useState } from "react";

import { CheckRow } from "@/components/ui/CheckRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { LOTO_CHECK_LABELS } from "@/config/loto";
import { formatCount } from "@/utils/numbers";

export interface ChecklistItem {
  id: string;
  title: string;
  subtitle?: string;
}

export function toChecklistItems(
  checks: readonly LotoCheck[],
): ChecklistItem[] {
  return checks.map((id) => ({ id, title: LOTO_CHECK_LABELS[id] }));
}

/** Every item must be ticked by hand; `blocker` counts the rest. */
export function useChecklist(items: ChecklistItem[]) {
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const openCount = items.filter(({ id }) => !checkedIds.includes(id)).length;
  return {
    items,
    checkedIds,
    blocker:
      openCount > 0 ? `${formatCount(openCount, "more check")} needed` : null,
    setChecked: (id: string, isChecked: boolean) =>
      setCheckedIds((ids) => {
        const otherIds = ids.filter((otherId) => otherId !== id);
        return isChecked ? [...otherIds, id] : otherIds;
      }),
  };
}

export function Checklist(props: ReturnType<typeof useChecklist>) {
  return (
    <RowGroup>
      {props.items.map(({ id, title, subtitle }) => (
        <CheckRow
          key={id}
          title={title}
          subtitle={subtitle}
          isChecked={props.checkedIds.includes(id)}
          onChange={(isChecked) => props.setChecked(id, isChecked)}
        />
      ))}
    </RowGroup>
  );
}
