import type { LucideIcon } from "lucide-react-native";
import Ban from "lucide-react-native/icons/ban";
import Camera from "lucide-react-native/icons/camera";
import Check from "lucide-react-native/icons/check";
import Flag from "lucide-react-native/icons/flag";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import Play from "lucide-react-native/icons/play";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import Zap from "lucide-react-native/icons/zap";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { TONE_STYLES } from "@/components/ui/toneStyles";
import type { Tone } from "@/config/theme";
import type { TimelineEntry } from "@/services/tools/loto/listTimelineEntries";

const MARKERS: Record<TimelineEntry["kind"], { icon: LucideIcon; tone: Tone }> =
  {
    started: { icon: Play, tone: "neutral" },
    photo: { icon: Camera, tone: "neutral" },
    step_done: { icon: Check, tone: "neutral" },
    lock_added: { icon: Lock, tone: "danger" },
    lock_removed: { icon: LockOpen, tone: "warning" },
    lock_force_removed: { icon: TriangleAlert, tone: "danger" },
    verified: { icon: Zap, tone: "info" },
    release_started: { icon: LockOpen, tone: "warning" },
    step_reversed: { icon: Undo2, tone: "neutral" },
    release_stopped: { icon: Ban, tone: "warning" },
    released: { icon: Flag, tone: "info" },
    cancelled: { icon: Ban, tone: "neutral" },
  };

export function TimelineMarker({ kind }: Pick<TimelineEntry, "kind">) {
  const { icon, tone } = MARKERS[kind];
  const { className, text } = TONE_STYLES[tone];
  return (
    <View
      className={`h-7 w-7 items-center justify-center rounded-full ${className}`}
    >
      <Icon icon={icon} color={text} size={15} />
    </View>
  );
}
