import { calculateOee, measureShift, type OeeShift } from "@taktwell/domain";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useSite } from "@/hooks/useSite";
import { formatNumber, formatPercent } from "@/utils/numbers";
import { formatDatedTimeRange } from "@/utils/oee/formatOee";
import { joinDetails } from "@/utils/text";

/** Lists the closed ones of `shifts`. */
export function RecentShifts({ shifts }: { shifts: OeeShift[] }) {
  const openRecord = useOpenRecord();
  const { timezone } = useSite().site;
  const closedShifts = shifts.filter(({ isClosed }) => isClosed);
  if (closedShifts.length === 0) return null;
  return (
    <>
      <SectionLabel>Recent shifts</SectionLabel>
      <RowGroup>
        {closedShifts.map((shift) => (
          <ListRow
            key={shift.id}
            title={formatDatedTimeRange(shift, timezone)}
            subtitle={joinDetails(
              shift.product,
              `${formatNumber(shift.goodCount)} good of ${formatNumber(shift.totalCount)}`,
            )}
            trailing={
              <Text weight="semibold" isTabular>
                {formatPercent(
                  calculateOee([measureShift(shift, Date.parse(shift.end))])
                    .oee,
                )}
              </Text>
            }
            onPress={() => openRecord({ type: "shift_log", id: shift.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
