import { View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { ROOT_TYPES, type RootType } from "@/config/tools";
import { useSite } from "@/hooks/useSite";
import type { HistoryEntry } from "@/services/sync/groupHistory";
import { getToolDefinition } from "@/services/tools";
import type { RecordTree } from "@/types/records";
import { formatDateTime } from "@/utils/dates";
import { getRecordNoun, listItemTexts } from "@/utils/fieldText";
import { isTreeOfType } from "@/utils/recordTree";
import { joinDetails } from "@/utils/text";

import { FieldChanges } from "./FieldChanges";

interface HistoryCardProps {
  entry: HistoryEntry;
  tree: RecordTree<RootType>;
}

/** Names the list items of the root and the records that it links, by id. */
function buildItemTexts({ root, linkedTrees }: RecordTree<RootType>) {
  const itemTexts = new Map(listItemTexts(root.data));
  for (const linkedTree of linkedTrees) {
    const type = ROOT_TYPES.find(
      (rootType) => rootType === linkedTree.root.type,
    );
    if (type && isTreeOfType(linkedTree, type))
      itemTexts.set(
        linkedTree.root.id,
        getToolDefinition(type).getTitle(linkedTree),
      );
  }
  return itemTexts;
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
      <FieldChanges
        changes={entry.changes}
        rootType={root.type}
        itemTexts={buildItemTexts(tree)}
      />
    </Card>
  );
}
