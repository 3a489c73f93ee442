import { SEC_PER_HOUR, type VsmStep } from "@taktwell/domain";

import { type DemoBuilder, getDemoId } from "./createDemoBuilder";

const DEMAND = { dailyDemand: 200, workingSecPerDay: 15 * SEC_PER_HOUR };

type StepRow = [
  name: string,
  cycleSec: number,
  waitHours: number,
  valueAdding: boolean,
  operators: number,
  inventory: number,
];

const CURRENT_STEPS: StepRow[] = [
  ["Mill", 300, 0, true, 1, 0],
  ["Inspect", 180, 4.5, false, 1, 120],
  ["Wash", 90, 2, true, 1, 40],
  ["Move to paint", 240, 6, false, 1, 160],
  ["Powder coat", 210, 3, true, 2, 80],
  ["Assemble", 240, 8, true, 2, 220],
];

const FUTURE_STEPS: StepRow[] = [
  ["Mill", 260, 0, true, 1, 0],
  ["Wash", 90, 0.5, true, 1, 10],
  ["Powder coat", 210, 2, true, 2, 40],
  ["Assemble", 240, 4, true, 2, 60],
];

function toStep([
  name,
  cycleSec,
  waitHours,
  valueAdding,
  operators,
  inventory,
]: StepRow): VsmStep {
  return {
    id: getDemoId(`vsm-step-${name}`),
    name,
    cycleSec,
    waitSec: waitHours * SEC_PER_HOUR,
    valueAdding,
    operators,
    inventory,
  };
}

export function addDemoValueStreams(demo: DemoBuilder): void {
  const currentStateId = demo.addRecord(
    {
      type: "vsm",
      id: getDemoId("vsm-housing"),
      data: {
        name: "Gearbox housing",
        steps: CURRENT_STEPS.map(toStep),
        ...DEMAND,
      },
    },
    { daysAgo: 16, author: "editor" },
  );
  demo.addRecord(
    {
      type: "vsm",
      id: getDemoId("vsm-housing-future"),
      data: {
        name: "Gearbox housing with in-line gauging",
        steps: FUTURE_STEPS.map(toStep),
        currentStateId,
        ...DEMAND,
      },
    },
    { daysAgo: 9, author: "editor" },
  );
}
