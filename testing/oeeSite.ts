import type { NewRecord, RecordData } from "@/types/records";

import { createFakeServices } from "./createFakeServices";
import { buildMachine } from "./homeRecords";
import { renderLocalSite } from "./renderApp";
import { pressButton, pressTab } from "./screenActions";

export const MACHINE_ID = "00000000-0000-4000-8000-000000000001";
const SHIFT_ID = "00000000-0000-4000-8000-000000000002";

const MACHINE = buildMachine(MACHINE_ID, "Mill 2");

/** Returns the instant of `time` (HH:mm, UTC) on the tests' day. */
export function getTestInstant(time: string): string {
  return `2026-01-12T${time}:00.000Z`;
}

/** A closed shift from 06:00 to 14:00. */
export function buildShiftLog(
  overrides: Partial<RecordData<"shift_log">> = {},
  id = SHIFT_ID,
): NewRecord {
  return {
    type: "shift_log",
    id,
    parentId: MACHINE_ID,
    data: {
      start: getTestInstant("06:00"),
      end: getTestInstant("14:00"),
      plannedMin: 480,
      idealCycleSec: 30,
      totalCount: 700,
      goodCount: 665,
      state: "closed",
      ...overrides,
    },
  };
}

export function buildBreakdown(
  startTime: string,
  endTime: string | null,
): NewRecord {
  return {
    type: "downtime",
    parentId: SHIFT_ID,
    data: {
      start: getTestInstant(startTime),
      end: endTime && getTestInstant(endTime),
      reason: "breakdown",
      note: "Belt",
    },
  };
}

/** Starts the app on the Machines tab of a site with Mill 2, with the clock frozen at `time`. */
export async function renderMachines(
  time: string,
  records: NewRecord[] = [],
  role: "owner" | "viewer" = "owner",
) {
  const services = createFakeServices();
  services.clock.freezeTime(getTestInstant(time));
  const site = await renderLocalSite({
    services,
    records: [MACHINE, ...records],
    site: { role },
  });
  await pressTab("Machines");
  return site;
}

export async function renderMachine(
  ...options: Parameters<typeof renderMachines>
) {
  const site = await renderMachines(...options);
  await pressButton(/Mill 2/);
  return site;
}
