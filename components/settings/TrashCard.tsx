import { MS_PER_DAY } from "@taktwell/domain";
import Clock from "lucide-react-native/icons/clock";
import FileText from "lucide-react-native/icons/file-text";
import Undo2 from "lucide-react-native/icons/undo-2";
import { View } from "react-native";

import { getRecordLabel } from "@/components/sync/getRecordLabel";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { TOOL_ICONS } from "@/config/toolIcons";
import { TOOLS } from "@/config/tools";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import { useToast } from "@/hooks/useToast";
import type { TrashEntry } from "@/services/database/trash";
import { REPORT_LOGO_FIELD_KEY } from "@/services/export/buildReportContext";
import { formatDateTime } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";

const WARNING_DAY_COUNT = 3;

/** The `data` fields that tell a deleted part from its siblings, best first. */
const DESCRIPTIVE_FIELDS = [
  "failureMode",
  "text",
  "name",
  "caption",
  "fileName",
];

function describeEntry({ record, root }: TrashEntry) {
  if (
    record.type === "attachment" &&
    record.data.fieldKey === REPORT_LOGO_FIELD_KEY
  ) {
    return { title: "Report logo", context: null };
  }
  if (root?.id === record.id) {
    return { title: root.title, context: getRecordLabel(record, null) };
  }
  const label = getRecordLabel(record, root);
  const data: Record<string, unknown> = record.data;
  const ownText = DESCRIPTIVE_FIELDS.map((field) => data[field]).find(
    (value): value is string => typeof value === "string" && value !== "",
  );
  return ownText
    ? { title: ownText, context: label }
    : { title: label, context: null };
}

export function TrashCard({
  entry,
  nowMs,
}: {
  entry: TrashEntry;
  nowMs: number;
}) {
  const showToast = useToast();
  const { writeEdits } = useRecordWriter();
  const { site, canEdit, getMemberName } = useSite();
  const { record, root, erasedAt } = entry;
  const { title, context } = describeEntry(entry);
  const deletedAt = record.deletedAt ?? record.updatedAt;
  // The server's clock may be ahead of this phone's.
  const remainingMs =
    Date.parse(erasedAt) - Math.max(nowMs, Date.parse(deletedAt));
  const dayCount = Math.max(0, Math.ceil(remainingMs / MS_PER_DAY));

  async function restoreRecord() {
    const isSaved = await writeEdits([{ kind: "restore", id: record.id }]);
    if (isSaved) showToast({ message: "Restored" });
  }

  return (
    <Card>
      <View className="flex-row gap-3">
        <IconTile
          icon={root ? TOOL_ICONS[root.type] : FileText}
          tone={root ? TOOLS[root.type].tone : "neutral"}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="title" numberOfLines={2}>
            {title}
          </Text>
          {!!context && (
            <Text variant="caption" numberOfLines={2}>
              {context}
            </Text>
          )}
          <Text variant="caption">
            {`Deleted by ${getMemberName(record.updatedBy)}, ${formatDateTime(deletedAt, site.timezone)}`}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Pill
          label={`${formatCount(dayCount, "day")} left`}
          icon={Clock}
          tone={dayCount <= WARNING_DAY_COUNT ? "warning" : "neutral"}
        />
        {canEdit && (
          <Button
            label="Restore"
            accessibilityLabel={`Restore ${title}`}
            icon={Undo2}
            variant="secondary"
            size="compact"
            onPress={restoreRecord}
          />
        )}
      </View>
    </Card>
  );
}
