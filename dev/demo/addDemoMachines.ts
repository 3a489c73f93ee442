import { type DemoBuilder, getDemoId } from "./createDemoBuilder";

export const DEMO_MACHINES = {
  "machine-mill-2": {
    name: "Mill 2",
    area: "Machining",
    idealCycleSec: 30,
    oeeTarget: 0.75,
  },
  "machine-press-3": {
    name: "Press 3",
    area: "Assembly",
    idealCycleSec: 12,
    oeeTarget: 0.75,
  },
  "machine-lathe-1": {
    name: "Lathe 1",
    area: "Machining",
    idealCycleSec: 45,
    oeeTarget: 0.8,
  },
  "machine-oven-2": {
    name: "Oven 2",
    area: "Heat treatment",
    idealCycleSec: 90,
    oeeTarget: 0.85,
  },
};

export function addDemoMachines(demo: DemoBuilder): void {
  for (const [key, data] of Object.entries(DEMO_MACHINES)) {
    demo.addRecord(
      { type: "machine", id: getDemoId(key), data },
      { daysAgo: 90 },
    );
  }
}
