import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { TOOL_ICONS } from "@/config/toolIcons";
import { getRecordNumber } from "@/config/tools";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { getToolDefinition } from "@/services/tools";
import type { RcaUsage } from "@/services/tools/rca/listRcaUsages";

export function RcaUsageList({ usages }: { usages: RcaUsage[] }) {
  const openRecord = useOpenRecord();
  if (usages.length === 0) return null;
  return (
    <>
      <SectionLabel>Used in</SectionLabel>
      <RowGroup>
        {usages.map(({ tree, partId }) => (
          <ListRow
            key={tree.root.id}
            icon={TOOL_ICONS[tree.root.type]}
            title={getToolDefinition(tree.root.type).getTitle(tree)}
            subtitle={getRecordNumber(tree.root)}
            onPress={() => openRecord(tree.root, partId)}
          />
        ))}
      </RowGroup>
    </>
  );
}
