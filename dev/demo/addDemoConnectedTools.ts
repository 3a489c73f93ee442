import { EIGHT_D_STEP_KEYS } from "@taktwell/domain";

import { LOSS_UNIT } from "@/services/proof/loadLossResult";
import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import { eightDDefinition } from "@/services/tools/eight-d/eightDDefinition";
import { buildKaizen } from "@/services/tools/kaizen/buildKaizen";
import { buildRca } from "@/services/tools/rca/buildRca";

import { addDemoChart } from "./addDemoChart";
import { addDemoSignature } from "./addDemoSignature";
import { buildReadings, repeatValue } from "./buildReadings";
import { type DemoBuilder, getDemoId } from "./createDemoBuilder";
import { DEMO_MEMBER_IDS } from "./demoPlant";

const { owner, editor } = DEMO_MEMBER_IDS;
const TITLE = "Seal journal diameter out of control";
const ALERT_INDEX = 24;
const ALERT_DAYS_AGO = 13.6;
const FIX_DAYS_AGO = 13.3;

const WHYS = [
  "The finishing insert wore faster than its offset was corrected",
  "It ran nearly dry for most of the shift",
  "The coolant nozzle had been knocked aside at the last changeover",
  "The changeover checklist does not cover the coolant nozzle",
];

const STEP_TEXTS = [
  "The mean rose above the upper control limit. Lathe 1 was stopped.",
  "Quality and process engineering, with the setter of the late shift.",
  "The seal journal drifted oversize over three subgroups.",
  "Lots 2285 and 2286 were held and gauged in full. Nothing had shipped.",
  "The insert ran dry because the coolant nozzle was out of position.",
  "A rigid, keyed nozzle replaces the flexible one.",
  "The nozzle was fitted and the chart has stayed in control since.",
  "The changeover checklist and the FMEA now cover the nozzle.",
  "Thanks to the late shift for stopping the lathe at the first alert.",
];

function addJournalChart(demo: DemoBuilder): string {
  return addDemoChart(demo, {
    key: "journal",
    data: {
      name: "Seal journal diameter",
      unit: "mm",
      lsl: 29.975,
      usl: 30.025,
      subgroupSize: 4,
      machineId: getDemoId("machine-lathe-1"),
    },
    measurements: [
      ...buildReadings(1001, 4, 0.006, 3, [
        ...repeatValue(30, ALERT_INDEX - 2),
        30.006,
        30.012,
        30.018,
      ]),
      ...buildReadings(2002, 4, 0.0045, 3, repeatValue(30, 27)),
    ],
    intervalDays: 0.5,
    isFrozen: true,
    cause: "Coolant nozzle out of position; see the 8D",
  });
}

function addAnalysis(demo: DemoBuilder): string {
  const whys = WHYS.map((text) => ({ id: getDemoId(text), text }));
  const stamp = { daysAgo: 13.4, author: "editor" } as const;
  const id = demo.addRecord(
    {
      type: "rca",
      id: getDemoId("rca-journal"),
      data: buildRca({
        problem: "Seal journal oversize",
        whys,
        rootWhyId: whys.at(-1)?.id,
      }),
    },
    stamp,
  );
  const fmeaId = demo.addRecord(
    {
      type: "fmea",
      id: getDemoId("fmea-shaft"),
      data: {
        title: "Input shaft turning",
        scope: "From bar stock to the finished seal journal.",
      },
    },
    { daysAgo: 60, author: "editor" },
  );
  const rowId = demo.addRecord(
    {
      type: "fmea_row",
      parentId: fmeaId,
      data: {
        item: "Finish-turn seal journal",
        failureMode: "Seal journal oversize",
        effect: "The lip seal overheats and leaks",
        severity: 7,
        cause: "Coolant nozzle out of position",
        occurrence: 5,
        control: "Control chart, 4 parts twice a day",
        detection: 4,
        revisedSeverity: 7,
        revisedOccurrence: 2,
        revisedDetection: 3,
      },
    },
    stamp,
  );
  demo.addRecord(
    {
      type: "link",
      data: {
        kind: "origin",
        source: { id },
        target: { id: fmeaId, partId: rowId },
        previousRatings: [7, 5, 4, null, null, null],
      },
    },
    stamp,
  );
  return id;
}

function addProvedReport(demo: DemoBuilder): void {
  const characteristicId = addJournalChart(demo);
  const data = buildEightD({
    title: TITLE,
    status: "closed",
    part: "Input shaft 18",
    lots: "L2285, L2286",
    receivedAt: demo.getInstant(ALERT_DAYS_AGO),
    team: [
      { id: owner, role: "leader" },
      { id: editor, role: "member" },
    ],
    problem: {
      what: TITLE,
      where: "Lathe 1",
      how: "Control chart. Mean is above the upper control limit.",
    },
    linkedRcaId: addAnalysis(demo),
    proof: {
      characteristicId,
      fixedAt: demo.getInstant(FIX_DAYS_AGO),
      targetCount: 25,
    },
  });
  for (const [index, key] of EIGHT_D_STEP_KEYS.entries()) {
    data.steps[key] = {
      text: STEP_TEXTS[index] ?? "",
      ownerId: editor,
      done: true,
    };
  }
  const stamp = { daysAgo: ALERT_DAYS_AGO };
  const id = demo.addRecord(
    { type: "report_8d", id: getDemoId("eight-d-journal"), data },
    stamp,
  );
  const source = {
    id: characteristicId,
    partId: getDemoId(`subgroup-journal-${ALERT_INDEX}`),
    partLabel: "Alert in lot L2286",
  };
  demo.addRecord(
    { type: "link", data: { kind: "origin", source, target: { id } } },
    stamp,
  );
  demo.addRecord(
    {
      type: "action",
      parentId: id,
      data: {
        text: "Fit a rigid coolant nozzle",
        fieldKey: "D5",
        ownerId: editor,
        status: "done",
        doneAt: demo.getInstant(FIX_DAYS_AGO),
      },
    },
    { daysAgo: FIX_DAYS_AGO },
  );
  addDemoSignature(
    demo,
    { type: "report_8d", id, definition: eightDDefinition },
    { daysAgo: 0.5 },
  );
}

function addLossKaizen(demo: DemoBuilder): void {
  const machineId = getDemoId("machine-mill-2");
  const stamp = { daysAgo: 8, author: "editor" } as const;
  const data = buildKaizen({
    title: "Setup downtime on Mill 2",
    problem: "Tools are preset at the machine, after it has stopped.",
    metricName: "Setup downtime",
    unit: LOSS_UNIT,
    beforeValue: 16.4,
    targetValue: 10,
    status: "in_progress",
    loss: {
      machineId,
      reason: "setup",
      beforeShiftCount: 21,
      changedAt: demo.getInstant(6),
    },
  });
  const id = demo.addRecord(
    { type: "kaizen", id: getDemoId("kaizen-setup"), data },
    stamp,
  );
  const source = {
    id: machineId,
    partId: "machine:setup",
    partLabel: "Setup downtime",
  };
  demo.addRecord(
    { type: "link", data: { kind: "origin", source, target: { id } } },
    stamp,
  );
}

/** One alert followed to a proved, signed and closed 8D, and one Kaizen started from a loss. */
export function addDemoConnectedTools(demo: DemoBuilder): void {
  addProvedReport(demo);
  addLossKaizen(demo);
}
