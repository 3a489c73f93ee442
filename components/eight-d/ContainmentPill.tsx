import { getContainmentRemainingMs, MS_PER_MINUTE } from "@taktwell/domain";
import Clock from "lucide-react-native/icons/clock";
import { View } from "react-native";

import { Pill } from "@/components/ui/Pill";
import { useNow } from "@/hooks/useNow";
import type { EightDDetail } from "@/services/tools/eight-d/eightDDefinition";
import { formatCountdown } from "@/utils/formatCountdown";

/** The countdown to a complaint's containment deadline; nothing once no containment is due. */
export function ContainmentPill({ detail }: { detail: EightDDetail }) {
  const nowMs = useNow(MS_PER_MINUTE);
  const remainingMs = getContainmentRemainingMs(
    detail.containmentDeadline,
    detail,
    nowMs,
  );
  if (remainingMs === null) return null;
  return (
    <View className="max-w-full flex-row">
      <Pill
        icon={Clock}
        tone={remainingMs < 0 ? "danger" : "warning"}
        label={`Containment ${formatCountdown(remainingMs)}`}
      />
    </View>
  );
}
