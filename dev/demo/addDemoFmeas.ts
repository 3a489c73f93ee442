import { fmeaDefinition } from "@/services/tools/fmea/fmeaDefinition";
import type { RecordData } from "@/types/records";

import { addDemoSignature } from "./addDemoSignature";
import { type DemoBuilder, getDemoId } from "./createDemoBuilder";
import { DEMO_MEMBER_IDS } from "./demoPlant";

type RowData = RecordData<"fmea_row">;

const GEARBOX_ROWS: RowData[] = [
  {
    item: "Ream bearing bore",
    failureMode: "Bore oversize",
    effect: "Bearing spins in the housing",
    severity: 7,
    cause: "Reamer worn past its life",
    occurrence: 4,
    control: "Plug gauge, 5 parts an hour",
    detection: 6,
    revisedSeverity: 7,
    revisedOccurrence: 2,
    revisedDetection: 3,
  },
  {
    item: "Tighten cover bolts",
    failureMode: "Torque too low",
    effect: "Oil leaks at the cover",
    severity: 8,
    cause: "Wrench out of adjustment",
    occurrence: 5,
    control: "Torque monitor on the spindle",
    detection: 3,
  },
  {
    item: "Press shaft seal",
    failureMode: "Seal lip folded",
    effect: "Slow leak in service",
    severity: 6,
    cause: "Seal pressed in dry",
    occurrence: 3,
    control: "Air leak test at end of line",
    detection: 4,
  },
  {
    item: "Fit brake spring",
    failureMode: "Spring missing",
    effect: "Brake does not hold the load",
    severity: 9,
    cause: "Two springs stuck together in the feeder",
    occurrence: 2,
    control: "Presence sensor stops the press",
    detection: 2,
  },
  {
    item: "Fill with oil",
    failureMode: "Oil level low",
    effect: "Gears run hot and wear early",
    severity: 7,
    cause: "Air in the dosing line",
    occurrence: 2,
    control: "Weight check after filling",
    detection: 3,
  },
];

const PAINT_ROWS: RowData[] = [
  {
    item: "Degrease",
    failureMode: "Oil film left",
    effect: "Paint lifts after curing",
    severity: 6,
    cause: "Bath concentration low",
    occurrence: 3,
    control: "Titration once a shift",
    detection: 5,
  },
  {
    item: "Cure in oven 2",
    failureMode: "Under-cured",
    effect: "Coating marks in transport",
    severity: 5,
    cause: "Conveyor too fast",
    occurrence: 2,
    control: "Oven logger with alarm",
    detection: 3,
  },
];

function addRows(
  demo: DemoBuilder,
  fmeaKey: string,
  rows: RowData[],
  daysAgo: number,
) {
  for (const [position, row] of rows.entries()) {
    const id = getDemoId(`${fmeaKey}-row-${position}`);
    demo.addRecord(
      {
        type: "fmea_row",
        id,
        parentId: getDemoId(fmeaKey),
        data: { ...row, position },
      },
      { daysAgo },
    );
  }
}

function addGearboxFmea(demo: DemoBuilder) {
  const data = {
    title: "Gearbox assembly",
    scope:
      "From the machined housing to the filled and tested gearbox, line 1.",
  };
  demo.addRecord(
    { type: "fmea", id: getDemoId("fmea-gearbox"), data },
    { daysAgo: 60 },
  );
  addRows(demo, "fmea-gearbox", GEARBOX_ROWS, 60);

  demo.addRecord(
    {
      type: "action",
      parentId: getDemoId("fmea-gearbox-row-0"),
      data: {
        text: "Change the reamer every 800 parts",
        ownerId: DEMO_MEMBER_IDS.editor,
        due: demo.getDate(-10),
        status: "done",
        doneAt: demo.getInstant(11),
      },
    },
    { daysAgo: 20 },
  );
  demo.addRecord(
    {
      type: "action",
      parentId: getDemoId("fmea-gearbox-row-1"),
      data: {
        text: "Add a torque check at station 4",
        ownerId: DEMO_MEMBER_IDS.owner,
        due: demo.getDate(-1),
        status: "open",
      },
    },
    { daysAgo: 6 },
  );
  demo.addRecord(
    {
      type: "approval",
      parentId: getDemoId("fmea-gearbox"),
      data: {
        approverId: DEMO_MEMBER_IDS.owner,
        signedSections: null,
        message: "Ratings updated after the reamer change.",
        status: "pending",
      },
    },
    { daysAgo: 1, author: "editor" },
  );
}

export function addDemoFmeas(demo: DemoBuilder): void {
  addGearboxFmea(demo);
  const data = {
    title: "Powder coating",
    scope: "Pre-treatment, spray booth and both ovens.",
  };
  demo.addRecord(
    { type: "fmea", id: getDemoId("fmea-paint"), data },
    { daysAgo: 90, author: "editor" },
  );
  addRows(demo, "fmea-paint", PAINT_ROWS, 90);
  const paintFmea = {
    type: "fmea",
    id: getDemoId("fmea-paint"),
    definition: fmeaDefinition,
  } as const;
  addDemoSignature(
    demo,
    { ...paintFmea, signatureType: "prepared" },
    { daysAgo: 88, author: "editor" },
  );
  addDemoSignature(demo, paintFmea, { daysAgo: 86 });
}
