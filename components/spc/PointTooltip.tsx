import { getSpcChartType } from "@taktwell/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useSite } from "@/hooks/useSite";
import { createPointFormatter } from "@/services/tools/spc/createSpcFormatter";
import { describeViolations } from "@/services/tools/spc/spcText";
import type { Characteristic, SubgroupPoint } from "@/services/tools/spc/types";
import { formatDateTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

interface PointTooltipProps {
  characteristic: Characteristic;
  point: SubgroupPoint;
  onPress(): void;
}

export function PointTooltip({
  characteristic: { data },
  point,
  onPress,
}: PointTooltipProps) {
  const { timezone } = useSite().site;
  const formatter = createPointFormatter(data, [point]);
  const { subgroup, violations } = point;
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => onPress()}
      className="flex-row items-center gap-2 rounded-xl bg-surface-muted p-3 active:opacity-70"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="caption">
          {joinDetails(
            formatDateTime(subgroup.data.takenAt, timezone),
            subgroup.data.lot,
            point.isExcluded && "Excluded",
          )}
        </Text>
        <Text weight="semibold">{formatter.describeStatistics(point)}</Text>
        <Text variant="caption" color="textLabel">
          {formatter.describeMeasurement(subgroup.data)}
        </Text>
        {violations.length > 0 && (
          <Text variant="caption" weight="semibold" color="dangerText">
            {describeViolations(getSpcChartType(data), violations)}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Pressable>
  );
}
