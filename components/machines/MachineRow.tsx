import type { ShiftState } from "@taktwell/domain";
import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";

import { ShiftStatePill } from "@/components/oee/ShiftStatePill";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import type { SiteRecord } from "@/types/records";
import { formatPercent } from "@/utils/numbers";
import { formatMachineDetails } from "@/utils/oee/formatOee";

export interface MachineEntry {
  machine: SiteRecord<"machine">;
  state: ShiftState | "idle";
  isLockedOut: boolean;
  /** False while lockouts load, when any state would suggest that the machine is free. */
  isLockoutKnown: boolean;
  todayOee: number | null;
}

export function MachineRow({
  machine,
  state,
  isLockedOut,
  isLockoutKnown,
  todayOee,
}: MachineEntry) {
  const openRecord = useOpenRecord();
  return (
    <Card onPress={() => openRecord(machine)}>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="title" numberOfLines={2} className="shrink">
              {machine.data.name}
            </Text>
            {isLockedOut && (
              <Pill label="Locked out" tone="danger" icon={Lock} />
            )}
            {!isLockedOut && !isLockoutKnown && (
              <Pill label="Checking locks" tone="neutral" />
            )}
            {(isLockedOut ? state !== "idle" : isLockoutKnown) && (
              <ShiftStatePill state={state} />
            )}
          </View>
          <Text variant="caption">{formatMachineDetails(machine.data)}</Text>
        </View>
        <View className="items-end gap-1">
          <Text
            variant="heading"
            color={todayOee === null ? "textSecondary" : "textPrimary"}
          >
            {formatPercent(todayOee)}
          </Text>
          <Text variant="caption">OEE today</Text>
        </View>
      </View>
      {todayOee !== null && (
        <ProgressBar ratio={todayOee} target={machine.data.oeeTarget} />
      )}
    </Card>
  );
}
