import { useState } from "react";
import { FlatList, View } from "react-native";

import { SearchField } from "@/components/ui/fields/SearchField";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { toSearchText } from "@/utils/text";

const MIN_SEARCHABLE_ROW_COUNT = 8;

interface Row {
  id: string;
  title: string;
  subtitle: string;
  onPress(): unknown;
}

function PressableRow({ title, subtitle, onPress }: Row) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      onPress={useSingleFlight(onPress)}
    />
  );
}

/** The content of a sheet that stays open when a row is pressed. */
export function SearchableRows({ hint, rows }: { hint: string; rows: Row[] }) {
  const [searchText, setSearchText] = useState("");
  const query = toSearchText(searchText.trim());
  return (
    <>
      <View className="gap-2 px-4 pb-2">
        <Text variant="caption">{hint}</Text>
        {(rows.length >= MIN_SEARCHABLE_ROW_COUNT || query !== "") && (
          <SearchField
            label="Search"
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
      </View>
      <FlatList
        data={rows.filter(({ title, subtitle }) =>
          toSearchText(`${title} ${subtitle}`).includes(query),
        )}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <PressableRow {...item} />}
      />
    </>
  );
}
