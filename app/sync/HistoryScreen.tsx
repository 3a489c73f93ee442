import Smartphone from "lucide-react-native/icons/smartphone";

import { MissingRecordState } from "@/components/records/MissingRecordState";
import { HistoryList } from "@/components/sync/HistoryList";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useSite } from "@/hooks/useSite";
import { getToolDefinition } from "@/services/tools";
import { useGetTreeQuery } from "@/store/recordsApi";
import type { ScreenProps } from "@/types/navigation";
import { formatDateTime } from "@/utils/dates";

export function HistoryScreen({ route }: ScreenProps<"History">) {
  const { site } = useSite();
  const {
    currentData: tree,
    isError,
    refetch,
  } = useGetTreeQuery(route.params.id);

  function renderContent() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (tree === undefined) return <Skeleton />;
    if (tree === null) {
      return <MissingRecordState />;
    }
    if (site.isShared) return <HistoryList tree={tree} />;
    return (
      <EmptyState
        icon={Smartphone}
        tone="neutral"
        title="History starts when you share this site"
        message={`You created this on ${formatDateTime(tree.root.createdAt, site.timezone)}. A shared site keeps every change, and who made it.`}
      />
    );
  }

  return (
    <Screen
      title="History"
      subtitle={
        tree ? getToolDefinition(tree.root.type).getTitle(tree) : undefined
      }
      isScrollable={isError || !tree || !site.isShared}
    >
      {renderContent()}
    </Screen>
  );
}
