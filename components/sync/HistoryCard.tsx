import { View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { RootType } from "@/config/tools";
import { useSite } from "@/hooks/useSite";
import type { HistoryEntry } from "@/services/sync/groupHistory";
import { getToolDefinition } from "@/services/tools";
import type { RecordTree } from "@/types/records";
import { formatDateTime } from "@/utils/dates";
import { getRecordNoun } from "@/utils/fieldText";
import { joinDetails } from "@/utils/text";

import { FieldChanges } from "./FieldChanges";

interface HistoryCardProps {
  entry: HistoryEntry;
  tree: RecordTree<RootType>;
}

export function HistoryCard({ entry, tree }: HistoryCardProps) {
  const { site, getMemberName } = useSite();
  const { root } = tree;
  const name = getMemberName(entry.memberId);
  const noun = getRecordNoun(entry.recordType);
  const isRoot = entry.recordId === root.id;
  const article = isRoot ? "the" : /^[aeiou]/.test(noun) ? "an" : "a";
  const verb = entry.kind === "created" && !isRoot ? "added" : entry.kind;
  const partLabel =
    !isRoot &&
    getToolDefinition(root.type).getPartLabel?.(tree, entry.recordId);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} />
        <View className="flex-1">
          <Text weight="semibold">{`${name} ${verb} ${article} ${noun}`}</Text>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(
              formatDateTime(entry.updatedAt, site.timezone),
              partLabel,
            )}
          </Text>
        </View>
      </View>
      <FieldChanges changes={entry.changes} rootType={root.type} />
    </Card>
  );
}
