import { useIsFocused } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { FlatList } from "react-native";

import { CARD_LIST_WINDOW } from "@/components/records/list/cardListWindow";
import { SummaryCard } from "@/components/records/list/SummaryCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { useContentStyle } from "@/components/ui/ScrollContent";
import { Skeleton } from "@/components/ui/Skeleton";
import { isRootType, ROOT_TYPES, type RootType, TOOLS } from "@/config/tools";
import { usePageLimit } from "@/hooks/usePageLimit";
import { useListSummariesQuery } from "@/store/recordsApi";

const PAGE_SIZE = 20;

interface SearchResultsProps {
  searchText: string;
  /** Null searches every tool. */
  type: RootType | null;
}

export function SearchResults({ searchText, type }: SearchResultsProps) {
  const contentStyle = useContentStyle();
  const isFocused = useIsFocused();
  const { limit, addPage } = usePageLimit(PAGE_SIZE, [searchText, type]);
  const hasText = searchText !== "";
  const { data, isError, isFetching, refetch } = useListSummariesQuery(
    { types: type ? [type] : ROOT_TYPES, searchText, limit },
    { skip: !hasText || !isFocused },
  );
  const summaries = hasText && !isError ? (data ?? []) : [];

  function renderEmptyList() {
    if (!hasText) {
      return (
        <EmptyState
          icon={Search}
          title="Find any record"
          message="Type a title, a part, a customer, a lot or a report number."
        />
      );
    }
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!data || isFetching) return <Skeleton />;
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No matches"
        message={
          type
            ? "Try fewer words, or search all tools."
            : "Try fewer words, or the last four characters of the report number."
        }
      />
    );
  }

  return (
    <FlatList
      {...CARD_LIST_WINDOW}
      data={summaries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <SummaryCard
          summary={item}
          footnote={isRootType(item.type) ? TOOLS[item.type].label : undefined}
        />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[contentStyle, { paddingTop: 4 }]}
      onEndReached={() => summaries.length === limit && addPage()}
      ListEmptyComponent={renderEmptyList()}
    />
  );
}
