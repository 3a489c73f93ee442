import Check from "lucide-react-native/icons/check";
import { type ReactNode, useState } from "react";
import { FlatList, Pressable, View } from "react-native";

import { toSearchText } from "@/utils/text";

import { SearchField } from "./fields/SearchField";
import { Icon } from "./Icon";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

const MIN_SEARCHABLE_OPTION_COUNT = 12;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect(value: Value): void;
}

function OptionList<Value>({
  options,
  value,
  onSelect,
}: OptionListProps<Value>) {
  const [searchText, setSearchText] = useState("");
  const matches = options.filter(({ label, description = "" }) =>
    toSearchText(`${label} ${description}`).includes(
      toSearchText(searchText.trim()),
    ),
  );
  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <View className="px-4 py-2">
          <SearchField
            label="Search"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={MIN_SEARCHABLE_OPTION_COUNT}
        ListEmptyComponent={
          <Text color="textSecondary" className="p-6 text-center">
            Nothing to choose from.
          </Text>
        }
        renderItem={({ item }) => (
          <Pressable
            role="radio"
            aria-label={item.label}
            aria-checked={item.value === value}
            onPress={() => onSelect(item.value)}
            className={`mx-2 min-h-[52px] flex-row items-center gap-3 rounded-xl px-2 py-2 active:opacity-60 ${item.value === value ? "bg-tint" : "bg-transparent"}`}
          >
            {item.leading}
            <View className="flex-1">
              <Text variant="title" weight="medium">
                {item.label}
              </Text>
              {!!item.description && (
                <Text variant="caption">{item.description}</Text>
              )}
            </View>
            {item.value === value && <Icon icon={Check} color="accent" />}
          </Pressable>
        )}
      />
    </>
  );
}

/** Picks one option and closes. A long list gains a search field. */
export function OptionSheet<Value>({
  title,
  onClose,
  onSelect,
  ...listProps
}: OptionListProps<Value> & { title: string; onClose(): void }) {
  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <OptionList
        {...listProps}
        onSelect={(value) => {
          onClose();
          onSelect(value);
        }}
      />
    </Sheet>
  );
}
