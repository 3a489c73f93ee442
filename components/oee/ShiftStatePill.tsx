import type { ShiftState } from "@taktwell/domain";
import Check from "lucide-react-native/icons/check";
import Moon from "lucide-react-native/icons/moon";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";

import { Pill } from "@/components/ui/Pill";
import { SHIFT_STATUSES } from "@/config/tools/oee";

const ICONS = { running: Play, stopped: Square, closed: Check };

/** `idle` is a machine without a live shift. */
export function ShiftStatePill({ state }: { state: ShiftState | "idle" }) {
  if (state === "idle") return <Pill label="Idle" tone="neutral" icon={Moon} />;
  const { label, tone } = SHIFT_STATUSES[state];
  return <Pill label={label} tone={tone} icon={ICONS[state]} />;
}
