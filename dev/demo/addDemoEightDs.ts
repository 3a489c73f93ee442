import { EIGHT_D_STEP_KEYS, INTERIM_STEP_KEYS } from "@taktwell/domain";

import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import { eightDDefinition } from "@/services/tools/eight-d/eightDDefinition";
import type { RecordData } from "@/types/records";

import { addDemoPhoto } from "./addDemoPhoto";
import { addDemoSignature } from "./addDemoSignature";
import { type DemoBuilder, getDemoId } from "./createDemoBuilder";
import { DEMO_MEMBER_IDS } from "./demoPlant";

type EightD = RecordData<"report_8d">;

const { owner, editor, nameOnly } = DEMO_MEMBER_IDS;

const TEAM: EightD["team"] = [
  { id: owner, role: "leader" },
  { id: editor, role: "member" },
  { id: nameOnly, role: "member" },
];

/** `texts` fill the steps from D0 on; the first `doneCount` are done. */
function buildSteps(texts: string[], doneCount: number): EightD["steps"] {
  const { steps } = buildEightD({});
  for (const [index, key] of EIGHT_D_STEP_KEYS.entries()) {
    const text = texts[index];
    if (text !== undefined)
      steps[key] = {
        text,
        ownerId: index < 4 ? owner : editor,
        done: index < doneCount,
      };
  }
  return steps;
}

function buildStock(
  key: string,
  rows: [string, number, number][],
): EightD["stock"] {
  return rows.map(([location, checkedCount, rejectedCount]) => ({
    id: getDemoId(`${key}-${location}`),
    location,
    checkedCount,
    rejectedCount,
  }));
}

function addBoreComplaint(demo: DemoBuilder): void {
  const steps = buildSteps(
    [
      "Norland found loose bearings at assembly. Shipments of GH-220 were stopped the same hour.",
      "Ines Berg, supplier quality at Norland, joins the daily call.",
      "The bearing bore measures up to 0.021 mm above its upper limit.",
      "All housings from lots 2289 to 2291 are on hold and checked with a plug gauge.",
    ],
    3,
  );
  steps.D3.due = demo.getDate(0);
  const data = buildEightD({
    title: "Oversize bore on gearbox housing",
    source: "customer",
    customer: "Norland Drives",
    complaintReference: "ND-48113",
    part: "Housing GH-220",
    lots: "2289 to 2291",
    quantity: 1220,
    receivedAt: demo.getInstant(0.72),
    steps,
    team: TEAM,
    problem: {
      what: "Bearing bore oversize; the bearing turns in the housing",
      where: "Norland assembly line 2",
      when: "First seen on the early shift",
      who: "Norland line operator",
      how: "Low press-in force alarm",
      howMany: "7 of 240 housings",
    },
    stock: buildStock("bore", [
      ["At the customer", 240, 7],
      ["In transit", 120, 0],
      ["Warehouse", 860, 19],
    ]),
    linkedRcaId: getDemoId("rca-bore"),
  });
  const parentId = demo.addRecord(
    { type: "report_8d", id: getDemoId("eight-d-bore"), data },
    { daysAgo: 0.7 },
  );
  demo.addRecord(
    {
      type: "action",
      parentId,
      data: {
        text: "Sort lot 2291 at the customer",
        fieldKey: "D3",
        ownerId: owner,
        due: demo.getDate(0),
        status: "open",
      },
    },
    { daysAgo: 0.1 },
  );
  addDemoPhoto(
    demo,
    {
      name: "housing-bore",
      parentId,
      fieldKey: "D2",
      caption: "Returned housing, lot 2291",
    },
    { daysAgo: 0.6 },
  );
}

function addBlisterProblem(demo: DemoBuilder): void {
  const data = buildEightD({
    title: "Paint blisters after oven 2",
    part: "Cover GC-110",
    lots: "2270",
    quantity: 64,
    receivedAt: demo.getInstant(11),
    steps: buildSteps(
      [
        "Blisters found at final inspection. The batch was blocked.",
        "Paint shop and maintenance.",
        "Blisters of 1 to 3 mm on 64 of 400 covers.",
        "All painted stock was inspected; 64 covers were stripped.",
        "Blisters returned when the air knife was throttled in a trial.",
        "Fit a pressure switch that stops the washer below 4 bar.",
        "No blisters in 2,000 covers since the switch was fitted.",
        "Both air-knife filters are now on the weekly maintenance plan.",
        "Thanks to the paint shop for running the trial at the weekend.",
      ],
      9,
    ),
    team: TEAM,
    linkedRcaId: getDemoId("rca-blisters"),
  });
  demo.addRecord(
    { type: "report_8d", id: getDemoId("eight-d-blisters"), data },
    { daysAgo: 11, author: "editor" },
  );
}

function addLeakComplaint(demo: DemoBuilder): void {
  const data = buildEightD({
    title: "Oil leak at the output shaft",
    status: "closed",
    source: "customer",
    customer: "Halden Pumps",
    complaintReference: "HP-2207",
    part: "Gearbox G40",
    lots: "2214, 2215",
    quantity: 310,
    receivedAt: demo.getInstant(38),
    steps: buildSteps(
      [
        "Three gearboxes leaked on Halden's test stand. Replacements were sent the same day.",
        "The seal supplier examined the returned parts.",
        "Oil weeps from the output seal within 2 hours of running. No leakage is allowed.",
        "All stock had a 60 s pressure test. Good units carry a green dot from delivery 7741 on.",
        "Five seals fitted with the damaged sleeve leaked; five fitted with a new sleeve did not.",
        "Use a hardened guide sleeve, and hold the leak test for 30 s.",
        "No leaks in 1,450 gearboxes over three weeks. The extra test was lifted.",
        "The FMEA and control plan were updated. The G25 and G60 lines use the same sleeve.",
        "Halden accepted the report. Test programs are now validated for each product.",
      ],
      9,
    ),
    team: TEAM,
    problem: {
      what: "Cut seal lip",
      where: "Halden test stand",
      when: "In the first 2 hours",
      who: "Halden test engineer",
      how: "Oil under the shaft",
      howMany: "3 of 90 gearboxes",
    },
    stock: buildStock("leak", [
      ["At the customer", 90, 3],
      ["Warehouse", 220, 6],
    ]),
    linkedRcaId: getDemoId("rca-leak"),
    escapeRcaId: getDemoId("rca-leak-escape"),
  });
  const id = demo.addRecord(
    { type: "report_8d", id: getDemoId("eight-d-leak"), data },
    { daysAgo: 38 },
  );
  const actions = [
    ["D3", "Pressure-test all stock", 37],
    ["D5", "Replace the guide sleeve with a hardened one", 30],
    ["D7", "Add a sleeve check to the start-of-shift list", 20],
  ] as const;
  for (const [fieldKey, text, daysAgo] of actions) {
    const completion = {
      status: "done" as const,
      doneAt: demo.getInstant(daysAgo),
    };
    demo.addRecord(
      {
        type: "action",
        parentId: id,
        data: {
          text,
          fieldKey,
          ownerId: editor,
          due: demo.getDate(-daysAgo),
          ...completion,
        },
      },
      { daysAgo: 37.8 },
    );
  }
  const target = {
    type: "report_8d" as const,
    id,
    definition: eightDDefinition,
  };
  addDemoSignature(
    demo,
    { ...target, signatureType: "prepared", sections: INTERIM_STEP_KEYS },
    { daysAgo: 37.3, author: "editor" },
  );
  addDemoSignature(demo, target, { daysAgo: 8 });
}

/** Call it after `addDemoAnalyses`, whose records these reports link. */
export function addDemoEightDs(demo: DemoBuilder): void {
  addBoreComplaint(demo);
  addBlisterProblem(demo);
  addLeakComplaint(demo);
  const data = buildEightD({
    title: "Missing O-ring in valve kit",
    source: "customer",
    customer: "Halden Pumps",
    part: "Service kit VK-12",
    receivedAt: demo.getInstant(1),
    containmentHours: 120,
  });
  demo.addRecord(
    { type: "report_8d", id: getDemoId("eight-d-o-ring"), data },
    { daysAgo: 1, author: "editor" },
  );
}
