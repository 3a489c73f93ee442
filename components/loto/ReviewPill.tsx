import { countDaysBetween } from "@taktwell/domain";
import CalendarClock from "lucide-react-native/icons/calendar-clock";

import { Pill } from "@/components/ui/Pill";
import { useToday } from "@/hooks/useToday";
import { formatDate } from "@/utils/dates";

const REVIEW_NOTICE_DAYS = 30;

export function ReviewPill({ reviewDate }: { reviewDate: string }) {
  const remainingDays = countDaysBetween(useToday(), reviewDate);
  const isOverdue = remainingDays < 0;
  const upcomingTone =
    remainingDays <= REVIEW_NOTICE_DAYS ? "warning" : "neutral";
  return (
    <Pill
      icon={CalendarClock}
      tone={isOverdue ? "danger" : upcomingTone}
      label={`Review ${isOverdue ? "overdue since" : "due"} ${formatDate(reviewDate)}`}
    />
  );
}
