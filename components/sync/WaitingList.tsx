import FileText from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";

import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { TOOL_ICONS } from "@/config/toolIcons";
import { TOOLS } from "@/config/tools";
import { useSite } from "@/hooks/useSite";
import type { SyncOverview } from "@/services/sync/syncOverview";
import type { SyncCounts } from "@/services/sync/types";
import { formatDateTime } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";

import { getRecordLabel } from "./getRecordLabel";

interface WaitingListProps {
  writes: SyncOverview["waitingWrites"];
  counts: SyncCounts;
}

export function WaitingList({ writes, counts }: WaitingListProps) {
  const { site } = useSite();
  if (writes.length === 0) return null;
  const unlistedCount = counts.waitingCount - writes.length;
  return (
    <>
      <SectionLabel>Waiting to be sent</SectionLabel>
      <RowGroup>
        {writes.map(({ record, root, isStalled }) => (
          <ListRow
            key={record.id}
            icon={
              record.type === "attachment"
                ? ImageIcon
                : root
                  ? TOOL_ICONS[root.type]
                  : FileText
            }
            tone={root ? TOOLS[root.type].tone : "neutral"}
            title={getRecordLabel(record, root)}
            subtitle={
              isStalled
                ? "The server keeps failing on this one. The app keeps trying."
                : formatDateTime(record.updatedAt, site.timezone)
            }
            trailing={isStalled && <Pill label="Stuck" tone="warning" />}
          />
        ))}
        {unlistedCount > 0 && (
          <ListRow title={`And ${formatCount(unlistedCount, "more change")}`} />
        )}
      </RowGroup>
    </>
  );
}
