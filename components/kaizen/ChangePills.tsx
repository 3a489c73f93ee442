import { assessKaizen, type KaizenMeasure } from "@taktwell/domain";
import Equal from "lucide-react-native/icons/equal";
import Target from "lucide-react-native/icons/target";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { View } from "react-native";

import { Pill } from "@/components/ui/Pill";
import {
  describeKaizenChange,
  OUTCOME_TONES,
} from "@/services/tools/kaizen/kaizenText";

function getChangeIcon(difference: number) {
  if (difference === 0) return Equal;
  return difference > 0 ? TrendingUp : TrendingDown;
}

export function ChangePills({
  measure,
}: {
  measure: KaizenMeasure & { unit?: string };
}) {
  const { change, isTargetMet } = assessKaizen(measure);
  if (!change && isTargetMet === null) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {change && (
        <Pill
          label={describeKaizenChange(change, measure.unit)}
          tone={OUTCOME_TONES[change.outcome]}
          icon={getChangeIcon(change.difference)}
        />
      )}
      {isTargetMet !== null && (
        <Pill
          label={isTargetMet ? "Target met" : "Target not met"}
          tone={isTargetMet ? "success" : "warning"}
          icon={Target}
        />
      )}
    </View>
  );
}
