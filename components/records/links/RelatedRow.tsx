import CircleHelp from "lucide-react-native/icons/circle-question-mark";
import Unlink from "lucide-react-native/icons/unlink";
import { Pressable, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { TOOL_ICONS } from "@/config/toolIcons";
import { TOOLS } from "@/config/tools";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import type { RelatedRecord } from "@/services/links/listRelatedRecords";
import { joinDetails } from "@/utils/text";

import { StatusPill } from "../StatusPill";

const RELATION_LABELS = {
  origin: "Started from",
  outcome: "Led to",
  related: null,
};

interface RelatedRowProps {
  related: RelatedRecord;
  onUnlink?(): void;
}

export function RelatedRow({ related, onUnlink }: RelatedRowProps) {
  const openRecord = useOpenRecord();
  const { root, summary, relation, partLabel, ownEnd, otherEnd, isDeleted } =
    related;
  // An origin of one part, such as an FMEA row, did not start the whole record.
  const relationLabel =
    relation === "origin" && ownEnd.partId
      ? "Updated from"
      : RELATION_LABELS[relation];
  const title = root?.title ?? "Erased, or not synced yet";
  return (
    <View className="flex-row items-center">
      <Pressable
        role={summary ? "button" : undefined}
        disabled={!summary}
        onPress={() =>
          summary && openRecord(summary, otherEnd.partId ?? undefined)
        }
        className="min-h-14 flex-1 flex-row gap-3 px-4 py-3 active:bg-surface-muted"
      >
        <IconTile
          icon={root ? TOOL_ICONS[root.type] : CircleHelp}
          tone={root && !isDeleted ? TOOLS[root.type].tone : "neutral"}
          size="small"
        />
        <View className="flex-1 items-start gap-1">
          <Text variant="caption">
            {joinDetails(relationLabel, root?.number)}
          </Text>
          <Text
            weight="semibold"
            color={summary ? "textPrimary" : "textSecondary"}
            numberOfLines={2}
          >
            {title}
          </Text>
          {!!partLabel && (
            <Text variant="caption" color="textLabel" numberOfLines={2}>
              {partLabel}
            </Text>
          )}
          {summary && (
            <StatusPill type={summary.type} status={summary.status} />
          )}
          {isDeleted && <Pill label="Deleted" tone="neutral" />}
        </View>
      </Pressable>
      {onUnlink && (
        <IconButton
          icon={Unlink}
          label={`Unlink ${title}`}
          onPress={onUnlink}
        />
      )}
    </View>
  );
}
