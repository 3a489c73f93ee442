import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import { ScrollView, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { SearchField } from "@/components/ui/fields/SearchField";
import { SelectChip } from "@/components/ui/SelectChip";
import { toMemberOption } from "@/components/ui/toMemberOption";
import { type RootType, TOOLS } from "@/config/tools";
import { useSite } from "@/hooks/useSite";

import { type ListFilters, OPEN_STATUS } from "./listFilters";

interface ListFilterBarProps {
  type: RootType;
  filters: ListFilters;
  onChange(filters: ListFilters): void;
}

export function ListFilterBar({ type, filters, onChange }: ListFilterBarProps) {
  const { members } = useSite();
  const statuses = Object.entries(TOOLS[type].statuses);
  const isNewestFirst = filters.order === "newest";

  const statusOptions = [
    { value: null, label: "Any status" },
    ...(statuses.some(([, { isOpen }]) => !isOpen)
      ? [{ value: OPEN_STATUS, label: "Open" }]
      : []),
    ...statuses.map(([value, { label }]) => ({ value, label })),
  ];
  const ownerOptions = [
    { value: null, label: "Any owner" },
    ...members.map(toMemberOption),
  ];

  return (
    <View className="-mb-1 gap-2">
      <SearchField
        label="Search"
        value={filters.searchText}
        onChangeText={(searchText) => onChange({ ...filters, searchText })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        <SelectChip
          title="Status"
          options={statusOptions}
          value={filters.status}
          onChange={(status) => onChange({ ...filters, status })}
        />
        <SelectChip
          title="Owner"
          options={ownerOptions}
          value={filters.ownerId}
          onChange={(ownerId) => onChange({ ...filters, ownerId })}
        />
        <Chip
          icon={ArrowDownUp}
          label={isNewestFirst ? "Latest" : "Oldest"}
          accessibilityLabel={`Sorted by update, ${isNewestFirst ? "latest" : "oldest"} first`}
          onPress={() =>
            onChange({ ...filters, order: isNewestFirst ? "oldest" : "newest" })
          }
        />
      </ScrollView>
    </View>
  );
}
