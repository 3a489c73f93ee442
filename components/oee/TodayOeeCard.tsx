import ChevronRight from "lucide-react-native/icons/chevron-right";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Icon } from "@/components/ui/Icon";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTodayOee } from "@/hooks/useOeeAnalysis";
import { formatCount } from "@/utils/numbers";

import { OeeGaugeCard } from "./OeeGaugeCard";

/** Today's OEE of one machine or of the site. It opens the dashboard. */
export function TodayOeeCard({ machineId }: { machineId?: string }) {
  const navigation = useAppNavigation();
  const { analysis, isError, refetch } = useTodayOee(machineId);
  if (isError) {
    return (
      <Banner
        tone="warning"
        icon={RotateCw}
        title="Today's OEE did not load"
        message="Tap to try again."
        onPress={refetch}
      />
    );
  }
  if (!analysis) return <Skeleton cardCount={1} />;

  const { result, target, shifts, machines } = analysis;
  const scopeText = machineId
    ? formatCount(shifts.length, "shift")
    : formatCount(machines.length, "machine");
  return (
    <OeeGaugeCard
      title="Today's OEE"
      result={result}
      target={target}
      onPress={() => navigation.navigate("Oee", { machineId, period: "today" })}
      accessory={
        <View className="flex-row items-center gap-0.5">
          <Text variant="caption">
            {shifts.length > 0 ? scopeText : "No shift yet"}
          </Text>
          <Icon icon={ChevronRight} size={16} />
        </View>
      }
    >
      {result.isPerformanceCapped && (
        <Text variant="caption" color="warningText">
          Performance of a shift is capped at 100%.
        </Text>
      )}
    </OeeGaugeCard>
  );
}
