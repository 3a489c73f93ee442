import { MS_PER_MINUTE, type OeeShift } from "@taktwell/domain";

import { type RootType, TOOLS } from "@/config/tools";
import type { LockoutDetail } from "@/services/tools/loto/lotoRunDefinition";
import type { SpcSummaryDetail } from "@/services/tools/spc/spcDefinition";
import type { RecordSummary } from "@/types/records";
import { formatMinutes } from "@/utils/oee/formatOee";
import { joinDetails } from "@/utils/text";

export const MAX_TIMELINE_EVENT_COUNT = 10;
/** Breakdowns are frequent, and would otherwise displace every other event. */
const MAX_BREAKDOWN_COUNT = 4;

export interface MachineEvent {
  key: string;
  time: string;
  title: string;
  detail: string;
  record: { type: RootType; id: string };
}

export interface MachineProblem {
  type: RootType;
  summary: RecordSummary;
  createdAt: string;
}

interface TimelineSources {
  shifts: OeeShift[];
  lockouts: RecordSummary<LockoutDetail>[];
  characteristics: RecordSummary<SpcSummaryDetail>[];
  problems: MachineProblem[];
}

function listBreakdownEvents({ id, stops }: OeeShift): MachineEvent[] {
  return stops
    .filter(({ reason }) => reason === "breakdown")
    .map(({ id: key, start, end, note }) => ({
      key,
      time: start,
      title: "Broke down",
      detail: joinDetails(
        end &&
          formatMinutes((Date.parse(end) - Date.parse(start)) / MS_PER_MINUTE),
        note,
      ),
      record: { type: "shift_log", id },
    }));
}

function toLockoutEvent({
  id,
  number,
  detail,
}: RecordSummary<LockoutDetail>): MachineEvent {
  return {
    key: id,
    time: detail.since,
    title: "Lockout",
    // The state is left to the lockout banner, which knows whether a release is confirmed.
    detail: number,
    record: { type: "loto_run", id },
  };
}

function listAlertEvents({
  id,
  title,
  detail: { latestAlert },
}: RecordSummary<SpcSummaryDetail>): MachineEvent[] {
  if (!latestAlert) return [];
  return [
    {
      key: id,
      time: latestAlert.takenAt,
      title: `Alert on ${title}`,
      detail: latestAlert.message,
      record: { type: "characteristic", id },
    },
  ];
}

function toProblemEvent({
  type,
  summary,
  createdAt,
}: MachineProblem): MachineEvent {
  return {
    key: summary.id,
    time: createdAt,
    title: `${TOOLS[type].label} started`,
    detail: summary.title,
    record: { type, id: summary.id },
  };
}

function selectLatestEvents(events: MachineEvent[], limit: number) {
  return [...events]
    .sort((left, right) => Date.parse(right.time) - Date.parse(left.time))
    .slice(0, limit);
}

/** Returns the latest `MAX_TIMELINE_EVENT_COUNT` events, newest first. */
export function buildMachineTimeline(sources: TimelineSources): MachineEvent[] {
  const events = [
    ...selectLatestEvents(
      sources.shifts.flatMap(listBreakdownEvents),
      MAX_BREAKDOWN_COUNT,
    ),
    ...sources.lockouts.map(toLockoutEvent),
    ...sources.characteristics.flatMap(listAlertEvents),
    ...sources.problems.map(toProblemEvent),
  ];
  return selectLatestEvents(events, MAX_TIMELINE_EVENT_COUNT);
}
