import { addDays, MS_PER_HOUR, truncateText } from "@taktwell/domain";

import type { Reminder } from "@/services/types";
import type { RecordLinkTarget } from "@/types/navigation";
import { getSiteNoon } from "@/utils/dates";
import { buildRecordLink } from "@/utils/recordLinks";

/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;

const REMINDER_HOUR = 8;
const MAX_BODY_LENGTH = 160;

/** Something that the current member must do by a date or an instant. */
export interface Deadline {
  kind: "action" | "containment" | "eight_d_step" | "audit" | "loto_review";
  /** Unique among the deadlines of its kind. */
  key: string;
  /** An instant for `containment`; otherwise YYYY-MM-DD in `timeZone`. */
  due: string;
  timeZone: string;
  text: string;
  target: RecordLinkTarget;
}

/** `offset` is relative to `due`: in hours for `containment`, otherwise in days. */
const NOTICES: Record<Deadline["kind"], { offset: number; title: string }[]> = {
  action: [
    { offset: 0, title: "Action due today" },
    { offset: 1, title: "Action overdue" },
  ],
  containment: [
    { offset: -4, title: "8D containment due in 4 hours" },
    { offset: 0, title: "8D containment due now" },
  ],
  eight_d_step: [
    { offset: 0, title: "8D step due today" },
    { offset: 1, title: "8D step overdue" },
  ],
  audit: [
    { offset: 0, title: "5S audit due today" },
    { offset: 1, title: "5S audit overdue" },
  ],
  loto_review: [
    { offset: -30, title: "LOTO review due in 30 days" },
    { offset: 0, title: "LOTO review due today" },
  ],
};

function getTriggerMs({ kind, due, timeZone }: Deadline, offset: number) {
  if (kind === "containment") return Date.parse(due) + offset * MS_PER_HOUR;
  // Counted back from noon, because daylight saving shifts the hours after midnight.
  const noonMs = getSiteNoon(addDays(due, offset), timeZone).getTime();
  return noonMs - (12 - REMINDER_HOUR) * MS_PER_HOUR;
}

/** Returns the notifications that trigger after `nowMs`, earliest first and at most `MAX_REMINDER_COUNT`. */
export function planReminders(
  deadlines: Deadline[],
  nowMs: number,
): Reminder[] {
  return deadlines
    .flatMap((deadline) =>
      NOTICES[deadline.kind].map(({ offset, title }) => ({
        id: `${deadline.kind}:${deadline.key}:${offset}`,
        title,
        deadline,
        triggerMs: getTriggerMs(deadline, offset),
      })),
    )
    .filter(({ triggerMs }) => triggerMs > nowMs)
    .sort((left, right) => left.triggerMs - right.triggerMs)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ id, title, deadline, triggerMs }) => ({
      id,
      title,
      body: truncateText(deadline.text, MAX_BODY_LENGTH),
      triggerAt: new Date(triggerMs).toISOString(),
      url: buildRecordLink(deadline.target),
    }));
}
