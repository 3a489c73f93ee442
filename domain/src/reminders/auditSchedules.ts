import { getAreaKey } from "../five-s/areas";

export const MAX_AUDIT_INTERVAL_DAYS = 366;

interface ScheduleFields {
  updatedAt: string;
  data: { area: string };
}

/** Keeps the last changed schedule of each area. Two offline phones can each create one. */
export function selectCurrentSchedules<Schedule extends ScheduleFields>(
  schedules: Schedule[],
): Schedule[] {
  const oldestFirst = [...schedules].sort(
    (left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt),
  );
  const schedulesByArea = new Map(
    oldestFirst.map((schedule) => [getAreaKey(schedule.data.area), schedule]),
  );
  return [...schedulesByArea.values()];
}
