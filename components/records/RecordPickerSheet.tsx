import { useState } from "react";
import { FlatList, View } from "react-native";

import { ErrorState } from "@/components/ui/ErrorState";
import { SearchField } from "@/components/ui/fields/SearchField";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { TOOL_ICONS } from "@/config/toolIcons";
import { isRootType, ROOT_TYPES, TOOLS } from "@/config/tools";
import { useSite } from "@/hooks/useSite";
import { useListSummariesQuery } from "@/store/recordsApi";
import { formatShortDate, getInstantDate } from "@/utils/dates";
import { capitalizeText } from "@/utils/fieldText";
import { joinDetails } from "@/utils/text";

const RESULT_COUNT = 30;
/** Shifts outnumber all other recent records, so only a search lists them. */
const RECENT_TYPES = ROOT_TYPES.filter((type) => type !== "shift_log");

interface RecordSearchProps {
  omittedIds?: string[];
  onSelect(id: string): void;
}

function RecordSearch({ omittedIds = [], onSelect }: RecordSearchProps) {
  const { timezone } = useSite().site;
  const [searchText, setSearchText] = useState("");
  const isSearching = searchText.trim() !== "";
  const {
    data: summaries,
    isError,
    refetch,
  } = useListSummariesQuery({
    types: isSearching ? ROOT_TYPES : RECENT_TYPES,
    searchText,
    limit: RESULT_COUNT + omittedIds.length,
  });

  function renderEmptyState() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!summaries) return <Skeleton />;
    return (
      <Text color="textSecondary" className="p-6 text-center">
        {isSearching
          ? "Nothing matches. Try a title or a report number."
          : "There is no record to choose yet."}
      </Text>
    );
  }

  return (
    <>
      <View className="px-4 py-2">
        <SearchField
          label="Search all records"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        data={summaries?.filter(({ id }) => !omittedIds.includes(id))}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item: { id, type, title, number, updatedAt } }) =>
          isRootType(type) ? (
            <ListRow
              icon={TOOL_ICONS[type]}
              tone={TOOLS[type].tone}
              title={title}
              subtitle={joinDetails(
                capitalizeText(TOOLS[type].recordNoun),
                number,
                formatShortDate(getInstantDate(updatedAt, timezone)),
              )}
              onPress={() => onSelect(id)}
            />
          ) : null
        }
      />
    </>
  );
}

export function RecordPickerSheet({
  title,
  omittedIds,
  onSelect,
  onClose,
}: RecordSearchProps & { title: string; onClose(): void }) {
  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <RecordSearch
        omittedIds={omittedIds}
        onSelect={(id) => {
          onClose();
          onSelect(id);
        }}
      />
    </Sheet>
  );
}
