import { useIsFocused } from "@react-navigation/native";

import { TodayOeeCard } from "@/components/oee/TodayOeeCard";
import { ErrorState } from "@/components/ui/ErrorState";
import { Skeleton } from "@/components/ui/Skeleton";
import { useSyncState } from "@/hooks/useSyncState";
import { useGetHomeOverviewQuery } from "@/store/homeApi";

import { AttentionTiles } from "./AttentionTiles";
import { NewSiteStart } from "./NewSiteStart";

export function SiteFigures() {
  const {
    data: overview,
    isError,
    refetch,
  } = useGetHomeOverviewQuery(undefined, { skip: !useIsFocused() });
  const { status } = useSyncState();
  // The records of a site that was just joined may not be pulled yet.
  const isFirstPullRunning =
    status?.lastPullStartedAt === null && status.connection !== "offline";

  if (isError) return <ErrorState onRetry={refetch} />;
  if (!overview || (!overview.hasRecords && isFirstPullRunning))
    return <Skeleton cardCount={1} />;
  if (!overview.hasRecords) return <NewSiteStart />;
  return (
    <>
      {overview.hasMachines && <TodayOeeCard />}
      <AttentionTiles overview={overview} />
    </>
  );
}
