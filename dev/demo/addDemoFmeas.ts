import { fmeaDefinition } from "@/services/tools/fmea/fmeaDefinition";
import type { RecordData } from "@/types/records";

import { addDemoSignature } from "./addDemoSignature";
import { type DemoBuilder, getDemoId } from "./createDemoBuilder";
import { DEMO_MEMBER_IDS } from "./demoPlant";

type RowValues = [
  item: string,
  failureMode: string,
  effect: string,
  severity: number,
  cause: string,
  occurrence: number,
  control: string,
  detection: number,
];

const GEARBOX_ROWS: RowValues[] = [
  [
    "Ream bearing bore",
    "Bore oversize",
    "Bearing spins in the housing",
    7,
    "Reamer worn past its life",
    4,
    "Plug gauge, 5 parts an hour",
    6,
  ],
  [
    "Tighten cover bolts",
    "Torque too low",
    "Oil leaks at the cover",
    8,
    "Wrench out of adjustment",
    5,
    "Torque monitor on the spindle",
    3,
  ],
  [
    "Press shaft seal",
    "Seal lip folded",
    "Slow leak in service",
    6,
    "Seal pressed in dry",
    3,
    "Air leak test at end of line",
    4,
  ],
  [
    "Fit brake spring",
    "Spring missing",
    "Brake does not hold the load",
    9,
    "Two springs stuck together in the feeder",
    2,
    "Presence sensor stops the press",
    2,
  ],
  [
    "Fill with oil",
    "Oil level low",
    "Gears run hot and wear early",
    7,
    "Air in the dosing line",
    2,
    "Weight check after filling",
    3,
  ],
];

const PAINT_ROWS: RowValues[] = [
  [
    "Degrease",
    "Oil film left",
    "Paint lifts after curing",
    6,
    "Bath concentration low",
    3,
    "Titration once a shift",
    5,
  ],
  [
    "Cure in oven 2",
    "Under-cured",
    "Coating marks in transport",
    5,
    "Conveyor too fast",
    2,
    "Oven logger with alarm",
    3,
  ],
];

function toRowData(
  values: RowValues,
  position: number,
): RecordData<"fmea_row"> {
  const [
    item,
    failureMode,
    effect,
    severity,
    cause,
    occurrence,
    control,
    detection,
  ] = values;
  return {
    item,
    failureMode,
    effect,
    severity,
    cause,
    occurrence,
    control,
    detection,
    position,
  };
}

function addRows(
  demo: DemoBuilder,
  fmeaKey: string,
  rows: RecordData<"fmea_row">[],
  daysAgo: number,
) {
  for (const data of rows) {
    const id = getDemoId(`${fmeaKey}-row-${data.position}`);
    demo.addRecord(
      { type: "fmea_row", id, parentId: getDemoId(fmeaKey), data },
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
  const revision = {
    revisedSeverity: 7,
    revisedOccurrence: 2,
    revisedDetection: 3,
  };
  const rows = GEARBOX_ROWS.map(toRowData).map((row) =>
    row.position === 0 ? { ...row, ...revision } : row,
  );
  addRows(demo, "fmea-gearbox", rows, 60);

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
  addRows(demo, "fmea-paint", PAINT_ROWS.map(toRowData), 90);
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
