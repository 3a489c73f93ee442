import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { FlatList } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useContentStyle } from "@/components/ui/ScrollContent";
import { Skeleton } from "@/components/ui/Skeleton";
import type { RootType } from "@/config/tools";
import { useSyncState } from "@/hooks/useSyncState";
import { groupHistory } from "@/services/sync/groupHistory";
import type { RecordTree } from "@/types/records";

import { HistoryCard } from "./HistoryCard";
import { useHistory } from "./useHistory";

const UNAVAILABLE_STATES = {
  unsent: {
    icon: CloudUpload,
    title: "Not on the server yet",
    message: "The history starts when this record has synced.",
  },
  unreachable: {
    icon: CloudOff,
    title: "History needs a connection",
    message:
      "The history is kept on the server. Check the network and try again.",
  },
};

export function HistoryList({ tree }: { tree: RecordTree<RootType> }) {
  const contentStyle = useContentStyle();
  const waitingCount = useSyncState().status?.waitingCount ?? 0;
  const { status, entries, nextCursor, loadMore } = useHistory(tree.root);

  function renderFooter() {
    if (status === "loading")
      return <Skeleton cardCount={entries.length > 0 ? 1 : 3} />;
    if (status === "loaded") {
      return nextCursor ? (
        <Button
          label="Show older changes"
          variant="secondary"
          onPress={loadMore}
        />
      ) : null;
    }
    return (
      <EmptyState tone="neutral" {...UNAVAILABLE_STATES[status]}>
        <Button label="Try again" onPress={loadMore} />
      </EmptyState>
    );
  }

  return (
    <FlatList
      data={groupHistory(entries)}
      keyExtractor={({ version }) => String(version)}
      renderItem={({ item }) => <HistoryCard entry={item} tree={tree} />}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        waitingCount > 0 && entries.length > 0 ? (
          <Banner
            tone="info"
            icon={CloudUpload}
            message="Changes that are waiting to be sent are not listed yet."
          />
        ) : null
      }
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={{ flexGrow: 1 }}
    />
  );
}
