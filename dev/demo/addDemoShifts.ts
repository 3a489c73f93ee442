import {
  addMinutesToInstant,
  countMinutesBetween,
  type DowntimeReason,
  MS_PER_DAY,
  sumValues,
} from "@taktwell/domain";

import { getSiteDayStart } from "@/utils/dates";

import { DEMO_MACHINES } from "./addDemoMachines";
import { type DemoBuilder, getDemoId } from "./createDemoBuilder";
import { DEMO_SITE } from "./demoPlant";

type MachineKey = keyof typeof DEMO_MACHINES;

interface Production {
  machineKey: MachineKey;
  product: string;
  startHours: number[];
  speedRatio: number;
  /** The age of the latest shift, in days. */
  lastDaysAgo: number;
}

const DAY_COUNT = 30;
const SHIFT_MIN = 480;
const PLANNED_MIN = 450;

const PRODUCTIONS: Production[] = [
  {
    machineKey: "machine-mill-2",
    product: "Housing 42",
    startHours: [6, 14, 22],
    speedRatio: 0.84,
    lastDaysAgo: 0,
  },
  {
    machineKey: "machine-lathe-1",
    product: "Input shaft 18",
    startHours: [6, 14],
    speedRatio: 0.9,
    lastDaysAgo: 0,
  },
  {
    machineKey: "machine-press-3",
    product: "Bearing cover",
    startHours: [6],
    speedRatio: 0.8,
    lastDaysAgo: 1,
  },
  {
    machineKey: "machine-oven-2",
    product: "Gear set 7",
    startHours: [0],
    speedRatio: 0.95,
    lastDaysAgo: 0,
  },
];

/** `earliestMin` spaces the kinds out, so that none overlap. */
const STOP_KINDS: {
  reason: DowntimeReason;
  note: string;
  probability: number;
  earliestMin: number;
  maxMin: number;
}[] = [
  {
    reason: "setup",
    note: "Tool change and first-off check",
    probability: 0.5,
    earliestMin: 10,
    maxMin: 32,
  },
  {
    reason: "minor_stop",
    note: "Part not seated",
    probability: 0.45,
    earliestMin: 100,
    maxMin: 9,
  },
  {
    reason: "breakdown",
    note: "Drive tripped on overload",
    probability: 0.32,
    earliestMin: 170,
    maxMin: 95,
  },
  {
    reason: "material",
    note: "Waiting for the next pallet",
    probability: 0.3,
    earliestMin: 330,
    maxMin: 30,
  },
  {
    reason: "other",
    note: "Team briefing",
    probability: 0.08,
    earliestMin: 420,
    maxMin: 14,
  },
];

/** Returns a repeatable value from 0 to 1 for `key`. */
function getRandomRatio(key: string): number {
  return parseInt(getDemoId(key).slice(0, 6), 16) / 0x1000000;
}

function listStops(shiftKey: string, elapsedMin: number) {
  // A live shift has every kind of stop, so that its screen is never empty.
  const isLive = elapsedMin < SHIFT_MIN;
  return STOP_KINDS.filter(
    ({ reason, probability }) =>
      isLive || getRandomRatio(`${shiftKey}-${reason}`) < probability,
  )
    .map(({ reason, note, earliestMin, maxMin }) => ({
      reason,
      note,
      offsetMin:
        earliestMin +
        Math.round(40 * getRandomRatio(`${shiftKey}-${reason}-start`)),
      durationMin: Math.ceil(
        maxMin * (0.3 + 0.7 * getRandomRatio(`${shiftKey}-${reason}-length`)),
      ),
    }))
    .filter(
      ({ offsetMin, durationMin }) => offsetMin + durationMin < elapsedMin,
    );
}

function addShift(
  demo: DemoBuilder,
  production: Production,
  shiftKey: string,
  start: string,
): void {
  const { machineKey, product, speedRatio } = production;
  const { idealCycleSec } = DEMO_MACHINES[machineKey];
  const elapsedMin = Math.min(
    SHIFT_MIN,
    countMinutesBetween(start, demo.getInstant(0)),
  );
  if (elapsedMin <= 0) return;

  const stops = listStops(shiftKey, elapsedMin);
  const downtimeMin = sumValues(stops.map((stop) => stop.durationMin));
  const runSec = (Math.min(PLANNED_MIN, elapsedMin) - downtimeMin) * 60;
  const speed = speedRatio + 0.08 * (getRandomRatio(`${shiftKey}-speed`) - 0.5);
  const totalCount = Math.floor((runSec * speed) / idealCycleSec);
  const yieldRatio = 0.95 + 0.045 * getRandomRatio(`${shiftKey}-yield`);
  const lastChangeMs = Date.parse(addMinutesToInstant(start, elapsedMin));
  const stamp = {
    author: "editor",
    daysAgo: (demo.nowMs - lastChangeMs) / MS_PER_DAY,
  } as const;

  const shiftId = demo.addRecord(
    {
      type: "shift_log",
      id: getDemoId(shiftKey),
      parentId: getDemoId(machineKey),
      data: {
        start,
        end: addMinutesToInstant(start, SHIFT_MIN),
        plannedMin: PLANNED_MIN,
        product,
        idealCycleSec,
        totalCount,
        goodCount: Math.round(totalCount * yieldRatio),
        state: elapsedMin < SHIFT_MIN ? "running" : "closed",
      },
    },
    stamp,
  );
  for (const { reason, note, offsetMin, durationMin } of stops) {
    const data = {
      start: addMinutesToInstant(start, offsetMin),
      end: addMinutesToInstant(start, offsetMin + durationMin),
      reason,
      note,
    };
    demo.addRecord({ type: "downtime", parentId: shiftId, data }, stamp);
  }
}

/** The id of a shift is `getDemoId("shift-<machine key>-<days ago>-<start hour>")`. */
export function addDemoShifts(demo: DemoBuilder): void {
  // Every day has 24 hours here, so that a clock change leaves no gap between shifts.
  const todayStart = getSiteDayStart(demo.getDate(0), DEMO_SITE.timezone);
  for (const production of PRODUCTIONS) {
    const { machineKey, startHours, lastDaysAgo } = production;
    for (let daysAgo = DAY_COUNT - 1; daysAgo >= lastDaysAgo; daysAgo -= 1) {
      for (const hour of startHours) {
        const offsetMin = (hour - 24 * daysAgo) * 60;
        addShift(
          demo,
          production,
          `shift-${machineKey}-${daysAgo}-${hour}`,
          addMinutesToInstant(todayStart, offsetMin),
        );
      }
    }
  }
}
