import { countDaysBetween, getDueState } from "@taktwell/domain";
import Clock from "lucide-react-native/icons/clock";

import { Pill } from "@/components/ui/Pill";
import { useToday } from "@/hooks/useToday";
import { formatRelativeDate } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";

export function DuePill({
  action,
}: {
  action: Parameters<typeof getDueState>[0];
}) {
  const today = useToday();
  const dueState = getDueState(action, today);
  if (!action.due || dueState === "done") return null;
  if (dueState === "overdue") {
    const label = `${formatCount(countDaysBetween(action.due, today), "day")} late`;
    return <Pill icon={Clock} tone="danger" label={label} />;
  }
  return (
    <Pill
      icon={Clock}
      tone={dueState === "due_today" ? "warning" : "neutral"}
      label={formatRelativeDate(action.due, today)}
    />
  );
}
