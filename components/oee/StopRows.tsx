import type { MeasuredStop, ShiftStop } from "@taktwell/domain";

import { AddRow } from "@/components/ui/AddRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { getReasonLabel } from "@/config/tools/oee";
import { useSite } from "@/hooks/useSite";
import { formatMinutes, formatTimeRange } from "@/utils/oee/formatOee";
import { joinDetails } from "@/utils/text";

interface StopRowsProps {
  stops: MeasuredStop[];
  isEditable: boolean;
  onEdit(stop: ShiftStop): void;
  onAdd(): void;
}

export function StopRows({ stops, isEditable, onEdit, onAdd }: StopRowsProps) {
  const { timezone } = useSite().site;
  if (stops.length === 0 && !isEditable) return null;
  return (
    <>
      <SectionLabel>Stops</SectionLabel>
      <RowGroup>
        {stops.map(({ stop, durationMin }) => (
          <ListRow
            key={stop.id}
            title={getReasonLabel(stop.reason)}
            subtitle={joinDetails(formatTimeRange(stop, timezone), stop.note)}
            trailing={
              <Text
                weight="semibold"
                color={stop.end ? "textPrimary" : "danger"}
                isTabular
              >
                {formatMinutes(durationMin)}
              </Text>
            }
            onPress={isEditable ? () => onEdit(stop) : undefined}
          />
        ))}
        {isEditable && <AddRow label="Add stop" onPress={onAdd} />}
      </RowGroup>
    </>
  );
}
