import { assessCapability, BASELINE_SUBGROUP_COUNT } from "@taktwell/domain";
import ChartLine from "lucide-react-native/icons/chart-line";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";

import { AlertBanners } from "@/components/spc/AlertBanners";
import { AlertSheet } from "@/components/spc/AlertSheet";
import { BaselineNotice } from "@/components/spc/BaselineNotice";
import { CapabilityCard } from "@/components/spc/CapabilityCard";
import { LimitsSheet } from "@/components/spc/LimitsSheet";
import { PagedControlChart } from "@/components/spc/PagedControlChart";
import { SubgroupList } from "@/components/spc/SubgroupList";
import { SubgroupSheet } from "@/components/spc/SubgroupSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Skeleton } from "@/components/ui/Skeleton";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { createPointFormatter } from "@/services/tools/spc/createSpcFormatter";
import { CHART_PAGE_SIZE } from "@/services/tools/spc/loadSpcSeries";
import { getChartConfig } from "@/services/tools/spc/spcText";
import {
  useGetRecentSpcPointsQuery,
  useGetSpcDetailQuery,
  useGetSpcPageQuery,
} from "@/store/spcApi";
import type { RecordTree } from "@/types/records";

interface CharacteristicContentProps {
  tree: RecordTree<"characteristic">;
  initialSubgroupId?: string;
}

/** The verdict, the charts, capability and the subgroups, with the sheets that they open. */
export function CharacteristicContent({
  tree,
  initialSubgroupId,
}: CharacteristicContentProps) {
  const characteristic = tree.root;
  const { isEditable } = useRecordAccess(tree);
  const [requestedPageIndex, setPageIndex] = useState(0);
  const [subgroupId, setSubgroupId] = useState(initialSubgroupId ?? null);
  const [openSheet, setOpenSheet] = useState<"alerts" | "limits" | null>(null);

  const detailQuery = useGetSpcDetailQuery({ characteristic });
  const detail = detailQuery.data;
  const subgroupCount = detail
    ? detail.subgroupCount + detail.incompleteCount
    : 0;
  // Deleting the only subgroup of the oldest page removes that page.
  const pageIndex = Math.min(
    requestedPageIndex,
    Math.max(0, Math.ceil(subgroupCount / CHART_PAGE_SIZE) - 1),
  );
  const pageQuery = useGetSpcPageQuery({ characteristic, pageIndex });
  const recentQuery = useGetRecentSpcPointsQuery({ characteristic });

  const failedQuery = [detailQuery, pageQuery, recentQuery].find(
    ({ isError }) => isError,
  );
  if (failedQuery) return <ErrorState onRetry={failedQuery.refetch} />;
  const page = pageQuery.data;
  const recent = recentQuery.data;
  const phase = recent?.phases.at(-1);
  if (!page || !recent || !phase) return <Skeleton />;

  const study = assessCapability(characteristic.data, recent.points);
  const limitProps = {
    characteristic,
    recentPoints: recent.points,
    isEditable,
  };
  const { entryNoun } = getChartConfig(characteristic.data);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      {detail && (
        <AlertBanners
          detail={detail}
          onOpenAlerts={() => setOpenSheet("alerts")}
          onOpenSubgroup={setSubgroupId}
        />
      )}
      <BaselineNotice {...limitProps} phase={phase} />
      {recent.points.length === 0 ? (
        <EmptyState
          icon={ChartLine}
          tone="violet"
          title={`No ${entryNoun}s yet`}
          message={`The chart starts with the first ${entryNoun}. The first ${BASELINE_SUBGROUP_COUNT} set its limits.`}
        />
      ) : (
        <PagedControlChart
          characteristic={characteristic}
          page={page}
          pageIndex={pageIndex}
          subgroupCount={subgroupCount}
          onChangePage={setPageIndex}
          onOpenSubgroup={setSubgroupId}
        />
      )}
      {study && (
        <CapabilityCard characteristic={characteristic} study={study} />
      )}
      {recent.phases.some(({ estimate }) => estimate) && (
        <RowGroup>
          <ListRow
            icon={SlidersHorizontal}
            title="Control limits"
            subtitle={
              phase.estimate
                ? createPointFormatter(
                    characteristic.data,
                    recent.points,
                  ).describeLimits(phase.estimate.limits)
                : "Waiting for the new baseline"
            }
            onPress={() => setOpenSheet("limits")}
          />
        </RowGroup>
      )}
      {page.points.length > 0 && (
        <SubgroupList
          characteristic={characteristic}
          points={page.points}
          onOpenSubgroup={setSubgroupId}
        />
      )}
      {openSheet === "alerts" && (
        <AlertSheet characteristic={characteristic} onClose={closeSheet} />
      )}
      {openSheet === "limits" && (
        <LimitsSheet
          {...limitProps}
          phases={recent.phases}
          onClose={closeSheet}
        />
      )}
      {subgroupId !== null && (
        <SubgroupSheet
          key={subgroupId}
          characteristic={characteristic}
          subgroupId={subgroupId}
          onClose={() => setSubgroupId(null)}
        />
      )}
    </>
  );
}
