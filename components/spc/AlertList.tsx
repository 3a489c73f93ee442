import { getSpcChartType } from "@taktwell/domain";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { CheckRow } from "@/components/ui/CheckRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useSite } from "@/hooks/useSite";
import { createPointFormatter } from "@/services/tools/spc/createSpcFormatter";
import { describeViolations } from "@/services/tools/spc/spcText";
import type { Characteristic, SubgroupPoint } from "@/services/tools/spc/types";
import { formatDateTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

const ROW_BATCH_SIZE = 10;

interface AlertListProps {
  characteristic: Characteristic;
  /** Oldest first. */
  alerts: SubgroupPoint[];
  /** Omit it for a list without checkboxes. */
  selection?: { ids: string[]; onChange(ids: string[]): void };
}

export function AlertList({
  characteristic: { data },
  alerts,
  selection,
}: AlertListProps) {
  const { timezone } = useSite().site;
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  const shownAlerts = alerts.slice(-rowCount).reverse();
  const formatter = createPointFormatter(data, shownAlerts);
  const isAllSelected = selection?.ids.length === alerts.length;

  function renderAlert(point: SubgroupPoint) {
    const {
      id,
      data: { takenAt, lot },
    } = point.subgroup;
    const title = describeViolations(getSpcChartType(data), point.violations);
    const subtitle = joinDetails(
      formatDateTime(takenAt, timezone),
      lot,
      formatter.describeStatistics(point),
    );
    if (!selection)
      return <ListRow key={id} title={title} subtitle={subtitle} />;
    const { ids, onChange } = selection;
    return (
      <CheckRow
        key={id}
        title={title}
        subtitle={subtitle}
        isChecked={ids.includes(id)}
        onChange={(isChecked) =>
          onChange(
            isChecked
              ? [...ids, id]
              : ids.filter((selectedId) => selectedId !== id),
          )
        }
      />
    );
  }

  return (
    <RowGroup>
      {selection && alerts.length > 1 && (
        <CheckRow
          title={`All ${alerts.length} alerts`}
          isChecked={isAllSelected}
          onChange={(isChecked) =>
            selection.onChange(
              isChecked ? alerts.map(({ subgroup }) => subgroup.id) : [],
            )
          }
        />
      )}
      {shownAlerts.map(renderAlert)}
      {alerts.length > rowCount && (
        <Button
          label="Show earlier alerts"
          variant="link"
          size="compact"
          onPress={() => setRowCount(rowCount + ROW_BATCH_SIZE)}
        />
      )}
    </RowGroup>
  );
}
