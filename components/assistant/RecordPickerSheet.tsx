import { useState } from "react";
import { FlatList, View } from "react-native";

import { SearchField } from "@/components/ui/fields/SearchField";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TOOL_ICONS } from "@/config/toolIcons";
import { isRootType, ROOT_TYPES, TOOLS } from "@/config/tools";
import { useSite } from "@/hooks/useSite";
import { useListSummariesQuery } from "@/store/recordsApi";
import { formatShortDate, getInstantDate } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

const MAX_RESULT_COUNT = 50;
/** Shifts would crowd out everything else, so they are listed only in a search. */
const RECENT_TYPES = ROOT_TYPES.filter((type) => type !== "shift_log");

function RecordResults({ onSelect }: { onSelect(recordId: string): void }) {
  const { timezone } = useSite().site;
  const [searchText, setSearchText] = useState("");
  const isSearching = searchText.trim() !== "";
  const { data: summaries } = useListSummariesQuery({
    types: isSearching ? ROOT_TYPES : RECENT_TYPES,
    searchText,
    limit: MAX_RESULT_COUNT,
  });
  return (
    <>
      <View className="px-4 py-2">
        <SearchField
          label="Search records"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        data={summaries}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          summaries && (
            <Text color="textSecondary" className="p-6 text-center">
              {isSearching
                ? "No record matches. Try another word or a report number."
                : "No records yet. Start one from Home."}
            </Text>
          )
        }
        renderItem={({ item: { id, type, title, number, updatedAt } }) =>
          isRootType(type) ? (
            <ListRow
              title={title}
              subtitle={joinDetails(
                TOOLS[type].label,
                number,
                formatShortDate(getInstantDate(updatedAt, timezone)),
              )}
              icon={TOOL_ICONS[type]}
              tone={TOOLS[type].tone}
              onPress={() => onSelect(id)}
            />
          ) : null
        }
      />
    </>
  );
}

interface RecordPickerSheetProps {
  onSelect(recordId: string): void;
  onClose(): void;
}

export function RecordPickerSheet({
  onSelect,
  onClose,
}: RecordPickerSheetProps) {
  return (
    <Sheet title="Choose a record" onClose={onClose} isScrollable={false}>
      <RecordResults
        onSelect={(recordId) => {
          onClose();
          onSelect(recordId);
        }}
      />
    </Sheet>
  );
}
