import type { DowntimeLoss, OeeAnalysis } from "@taktwell/domain";
import { FlatList } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TOOL_ICONS } from "@/config/toolIcons";
import { getReasonLabel } from "@/config/tools/oee";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useSite } from "@/hooks/useSite";
import { formatCount } from "@/utils/numbers";
import { formatDatedTimeRange, formatMinutes } from "@/utils/oee/formatOee";
import { joinDetails } from "@/utils/text";

import { useLossFollowUp } from "./useLossFollowUp";

interface LossStopsSheetProps {
  loss: DowntimeLoss;
  analysis: OeeAnalysis;
  onClose(): void;
}

/** The Pareto's drill-down: every stop of one reason. */
export function LossStopsSheet({
  loss,
  analysis,
  onClose,
}: LossStopsSheetProps) {
  const openRecord = useOpenRecord();
  const { timezone } = useSite().site;
  const kaizen = useLossFollowUp(analysis, loss, onClose);

  function openShift(id: string) {
    onClose();
    openRecord({ type: "shift_log", id });
  }

  return (
    <Sheet
      title={getReasonLabel(loss.reason)}
      onClose={onClose}
      isScrollable={false}
      footer={
        kaizen && (
          <Button {...kaizen} icon={TOOL_ICONS.kaizen} className="flex-1" />
        )
      }
    >
      <Text variant="caption" className="px-4 pb-2">
        {joinDetails(
          formatCount(loss.stops.length, "stop"),
          formatMinutes(loss.durationMin),
          "longest first",
        )}
      </Text>
      <FlatList
        data={loss.stops}
        keyExtractor={({ stop }) => stop.id}
        renderItem={({ item: { stop, shift, durationMin } }) => (
          <ListRow
            title={joinDetails(
              analysis.machines.find(
                ({ machine }) => machine.id === shift.machineId,
              )?.machine.name ?? "Unknown machine",
              stop.note,
            )}
            subtitle={formatDatedTimeRange(stop, timezone)}
            trailing={
              <Text weight="semibold" isTabular>
                {formatMinutes(durationMin)}
              </Text>
            }
            onPress={() => openShift(shift.id)}
          />
        )}
      />
    </Sheet>
  );
}
