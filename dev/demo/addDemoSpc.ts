import { addDemoChart } from "./addDemoChart";
import { buildReadings, repeatValue } from "./buildReadings";
import { type DemoBuilder, getDemoId } from "./createDemoBuilder";
import { DEMO_MEMBER_IDS } from "./demoPlant";

const LEAK_COUNTS = [
  3, 5, 2, 4, 6, 3, 2, 5, 4, 3, 6, 2, 4, 5, 3, 4, 2, 6, 3, 5, 4, 14, 5, 3, 4, 2,
];
const PAINT_COUNTS = [7, 4, 9, 6, 5, 8, 6, 3, 7, 9, 5, 6];

export function addDemoSpc(demo: DemoBuilder): void {
  const boreId = addDemoChart(demo, {
    key: "bore",
    data: {
      name: "Bore diameter",
      unit: "mm",
      lsl: 41.96,
      usl: 42.04,
      subgroupSize: 5,
      machineId: getDemoId("machine-mill-2"),
    },
    measurements: [
      ...buildReadings(1049, 5, 0.008, 3, [
        ...repeatValue(42, 40),
        42.003,
        42.005,
        42.006,
      ]),
      { values: [42.012, 42.024, 42.009, 42.018, 42.015] },
    ],
    intervalDays: 1 / 3,
    isFrozen: true,
  });
  demo.addRecord({
    type: "action",
    parentId: boreId,
    data: {
      text: "Replace the worn reamer",
      ownerId: DEMO_MEMBER_IDS.owner,
      due: demo.getDate(0),
      status: "open",
    },
  });
  addDemoChart(demo, {
    key: "runout",
    data: {
      name: "Output shaft runout",
      unit: "µm",
      lsl: null,
      usl: 30,
      subgroupSize: 3,
      machineId: getDemoId("machine-lathe-1"),
    },
    measurements: buildReadings(11, 3, 2.8, 0, repeatValue(16, 23)),
    intervalDays: 0.5,
    cause: "Chips under the chuck jaw; cleaned",
  });
  addDemoChart(demo, {
    key: "hardness",
    data: {
      name: "Gear case hardness",
      unit: "HRC",
      chartType: "individuals",
      lsl: 58,
      usl: 62,
      subgroupSize: 1,
      machineId: getDemoId("machine-oven-2"),
    },
    measurements: buildReadings(23, 1, 0.45, 1, repeatValue(60.1, 30)),
    intervalDays: 1,
    isFrozen: true,
    cause: "Quench oil ran warm; cooler serviced",
  });
  addDemoChart(demo, {
    key: "leaks",
    data: {
      name: "Leak test rejects",
      unit: "",
      chartType: "p",
      subgroupSize: 1,
    },
    measurements: LEAK_COUNTS.map((defectCount, index) => ({
      values: [],
      defectCount,
      sampleSize: index % 5 < 3 ? 160 : 120,
    })),
    intervalDays: 1,
    isFrozen: true,
    cause: "Seal batch 7741 had flash on the lip; returned to the supplier",
  });
  addDemoChart(demo, {
    key: "paint",
    data: {
      name: "Paint flaws per housing",
      unit: "",
      chartType: "u",
      subgroupSize: 1,
    },
    measurements: PAINT_COUNTS.map((defectCount) => ({
      values: [],
      defectCount,
      sampleSize: 10,
    })),
    intervalDays: 1,
  });
}
