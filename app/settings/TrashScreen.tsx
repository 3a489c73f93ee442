import { MS_PER_MINUTE, TRASH_RETENTION_DAYS } from "@taktwell/domain";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { FlatList } from "react-native";

import { TrashCard } from "@/components/settings/TrashCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { useContentStyle } from "@/components/ui/ScrollContent";
import { Skeleton } from "@/components/ui/Skeleton";
import { useNow } from "@/hooks/useNow";
import { useListTrashQuery } from "@/store/trashApi";

const PAGE_SIZE = 50;

export function TrashScreen() {
  const contentStyle = useContentStyle();
  const nowMs = useNow(MS_PER_MINUTE);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: entries, isError, refetch } = useListTrashQuery(limit);

  function renderEmptyList() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!entries) return <Skeleton />;
    return (
      <EmptyState
        icon={Trash2}
        tone="neutral"
        title="The trash is empty"
        message="A deleted record waits here, and comes back with its rows, actions and photos."
      />
    );
  }

  return (
    <Screen
      title="Trash"
      subtitle={`Erased for good after ${TRASH_RETENTION_DAYS} days`}
      isScrollable={false}
    >
      <FlatList
        data={entries}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => <TrashCard entry={item} nowMs={nowMs} />}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={renderEmptyList()}
        onEndReached={() => {
          if (entries?.length === limit) setLimit(limit + PAGE_SIZE);
        }}
      />
    </Screen>
  );
}
