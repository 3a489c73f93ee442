import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useSite } from "@/hooks/useSite";
import { createPointFormatter } from "@/services/tools/spc/createSpcFormatter";
import { getChartConfig } from "@/services/tools/spc/spcText";
import type { Characteristic, SubgroupPoint } from "@/services/tools/spc/types";
import { formatDateTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

const COLLAPSED_ROW_COUNT = 4;

function PointPill({ point }: { point: SubgroupPoint }) {
  if (point.hasOpenAlert) return <Pill label="Alert" tone="danger" />;
  if (point.isExcluded) return <Pill label="Excluded" tone="neutral" />;
  if (point.violations.length > 0)
    return <Pill label="Explained" tone="neutral" />;
  return (
    point.isOutOfSpecification && <Pill label="Out of spec" tone="warning" />
  );
}

interface SubgroupListProps {
  characteristic: Characteristic;
  points: SubgroupPoint[];
  onOpenSubgroup(subgroupId: string): void;
}

/** The points of the chart page as rows, newest first. */
export function SubgroupList({
  characteristic: { data },
  points,
  onOpenSubgroup,
}: SubgroupListProps) {
  const { timezone } = useSite().site;
  const [isExpanded, setIsExpanded] = useState(false);
  const formatter = createPointFormatter(data, points);
  const shownPoints = points
    .slice(isExpanded ? 0 : -COLLAPSED_ROW_COUNT)
    .reverse();
  return (
    <>
      <SectionLabel>{`${getChartConfig(data).entryNoun}s on the chart`}</SectionLabel>
      <RowGroup>
        {shownPoints.map((point) => {
          const {
            id,
            data: { takenAt, lot },
          } = point.subgroup;
          return (
            <ListRow
              key={id}
              title={`${getChartConfig(data).location.name} ${formatter.formatLocation(point)}`}
              subtitle={joinDetails(formatDateTime(takenAt, timezone), lot)}
              trailing={<PointPill point={point} />}
              onPress={() => onOpenSubgroup(id)}
            />
          );
        })}
        {points.length > COLLAPSED_ROW_COUNT && (
          <Button
            label={isExpanded ? "Show fewer" : `Show all ${points.length}`}
            variant="link"
            size="compact"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </>
  );
}
