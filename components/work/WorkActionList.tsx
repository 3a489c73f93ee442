import { useIsFocused } from "@react-navigation/native";
import { getDueState } from "@taktwell/domain";
import type { ReactElement } from "react";
import { FlatList, View } from "react-native";

import { ErrorState } from "@/components/ui/ErrorState";
import { useContentStyle } from "@/components/ui/ScrollContent";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Skeleton } from "@/components/ui/Skeleton";
import { ACTION_STATE_LABELS } from "@/config/actions";
import { usePageLimit } from "@/hooks/usePageLimit";
import type {
  ActionEntry,
  ActionFilter,
} from "@/services/actions/actionQueries";
import { useListActionEntriesQuery } from "@/store/workApi";

import { NoActionsState } from "./NoActionsState";
import { WorkActionRow } from "./WorkActionRow";

const PAGE_SIZE = 40;

interface WorkActionListProps {
  filter: ActionFilter;
  header: ReactElement;
  onClearFilters(): void;
}

export function WorkActionList({
  filter,
  header,
  onClearFilters,
}: WorkActionListProps) {
  const contentStyle = useContentStyle();
  const { limit, addPage } = usePageLimit(PAGE_SIZE, filter);
  // Skipped while an editor covers the list, so that typing does not reload it.
  const { data, isError, refetch } = useListActionEntriesQuery(
    { ...filter, limit },
    { skip: !useIsFocused() },
  );
  const entries = data ?? [];

  function getGroup(index: number) {
    const entry = entries[index];
    return entry && getDueState(entry.action.data, filter.today);
  }

  /** The rows of a group join into one card, and stay separate items so that the list is virtualized. */
  function renderEntry(entry: ActionEntry, index: number) {
    const group = getDueState(entry.action.data, filter.today);
    const isFirst = getGroup(index - 1) !== group;
    const isLast = getGroup(index + 1) !== group;
    return (
      <View className={isFirst ? "gap-2 pt-2" : ""}>
        {isFirst && <SectionLabel>{ACTION_STATE_LABELS[group]}</SectionLabel>}
        <View
          className={`border-x border-t border-border bg-surface ${isFirst ? "rounded-t-2xl" : ""} ${isLast ? "rounded-b-2xl border-b" : ""}`}
        >
          <WorkActionRow {...entry} />
        </View>
      </View>
    );
  }

  function renderEmptyList() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!data)
      return (
        <View className="pt-3">
          <Skeleton />
        </View>
      );
    return <NoActionsState filter={filter} onClearFilters={onClearFilters} />;
  }

  return (
    <FlatList
      data={entries}
      keyExtractor={({ action }) => action.id}
      renderItem={({ item, index }) => renderEntry(item, index)}
      contentContainerStyle={[contentStyle, { gap: 0, paddingTop: 0 }]}
      windowSize={7}
      onEndReached={() => entries.length === limit && addPage()}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyList()}
    />
  );
}
