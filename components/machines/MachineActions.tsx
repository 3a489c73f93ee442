import { useState } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { WorkActionRow } from "@/components/work/WorkActionRow";
import type { ActionEntry } from "@/services/actions/actionQueries";

const PAGE_SIZE = 5;

export function MachineActions({ entries }: { entries: ActionEntry[] }) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionLabel>Open actions</SectionLabel>
      <RowGroup>
        {entries.slice(0, limit).map((entry) => (
          <WorkActionRow key={entry.action.id} {...entry} />
        ))}
        {entries.length > limit && (
          <ListRow
            title={`Show ${Math.min(PAGE_SIZE, entries.length - limit)} more`}
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </>
  );
}
