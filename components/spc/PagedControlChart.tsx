import Snowflake from "lucide-react-native/icons/snowflake";
import { useState } from "react";

import { Pill } from "@/components/ui/Pill";
import { useSite } from "@/hooks/useSite";
import type { SpcPage } from "@/services/tools/spc/loadSpcSeries";
import { describePhaseState } from "@/services/tools/spc/spcText";
import type { Characteristic } from "@/services/tools/spc/types";

import { ChartPager } from "./ChartPager";
import { ControlChartCard } from "./ControlChartCard";
import { PointTooltip } from "./PointTooltip";

interface PagedControlChartProps {
  characteristic: Characteristic;
  page: SpcPage;
  pageIndex: number;
  subgroupCount: number;
  onChangePage(pageIndex: number): void;
  onOpenSubgroup(subgroupId: string): void;
}

export function PagedControlChart({
  characteristic,
  page: { points, phases },
  pageIndex,
  subgroupCount,
  onChangePage,
  onOpenSubgroup,
}: PagedControlChartProps) {
  const { timezone } = useSite().site;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPoint = points.find(
    ({ subgroup }) => subgroup.id === selectedId,
  );
  const phase = phases.find(({ id }) => id === points.at(-1)?.phaseId);
  return (
    <ControlChartCard
      characteristic={characteristic}
      points={points}
      selectedId={selectedId}
      onSelect={(id) => setSelectedId(id === selectedId ? null : id)}
      accessory={
        phase && (
          <Pill
            label={describePhaseState(phase, timezone)}
            tone={phase.estimate && !phase.frozen ? "warning" : "neutral"}
            icon={phase.frozen ? Snowflake : undefined}
          />
        )
      }
    >
      {selectedPoint && (
        <PointTooltip
          characteristic={characteristic}
          point={selectedPoint}
          onPress={() => onOpenSubgroup(selectedPoint.subgroup.id)}
        />
      )}
      <ChartPager
        pageIndex={pageIndex}
        subgroupCount={subgroupCount}
        onChange={onChangePage}
      />
    </ControlChartCard>
  );
}
