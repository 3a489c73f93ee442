import { useDeferredValue, useState } from "react";
import { View } from "react-native";

import { SearchResults } from "@/components/search/SearchResults";
import { SearchField } from "@/components/ui/fields/SearchField";
import { Screen } from "@/components/ui/Screen";
import { SelectChip } from "@/components/ui/SelectChip";
import { ROOT_TYPES, type RootType, TOOLS } from "@/config/tools";
import { useSite } from "@/hooks/useSite";

const TOOL_OPTIONS = [
  { value: null, label: "All tools" },
  ...ROOT_TYPES.map((type) => ({ value: type, label: TOOLS[type].label })),
];

export function SearchScreen() {
  const { site } = useSite();
  const [text, setText] = useState("");
  const [type, setType] = useState<RootType | null>(null);
  const searchText = useDeferredValue(text.trim());
  return (
    <Screen
      title="Search"
      subtitle={site.name}
      isScrollable={false}
      header={
        <View className="w-full max-w-[720px] gap-1 self-center px-4 pb-1 pt-4">
          <SearchField
            label="Text or report number"
            autoFocus
            value={text}
            onChangeText={setText}
          />
          <View className="flex-row">
            <SelectChip<RootType | null>
              title="Tool"
              options={TOOL_OPTIONS}
              value={type}
              onChange={setType}
            />
          </View>
        </View>
      }
    >
      <SearchResults searchText={searchText} type={type} />
    </Screen>
  );
}
