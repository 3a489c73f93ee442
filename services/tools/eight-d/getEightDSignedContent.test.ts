import { INTERIM_STEP_KEYS } from "@taktwell/domain";

import { buildDoneSteps, getTestId } from "@/testing/problemSolvingBuilders";
import type { RecordData, RecordTree } from "@/types/records";

import { buildEightD } from "./buildEightD";
import { getEightDSignedContent } from "./getEightDSignedContent";
import { buildRca } from "../rca/buildRca";

const [REPORT_ID, RCA_ID, ACTION_ID, MEMBER_ID] = [
  getTestId(1),
  getTestId(2),
  getTestId(3),
  getTestId(4),
];
const ENVELOPE = {
  siteId: getTestId(5),
  parentId: null,
  version: 1,
  createdAt: "2027-01-10T08:00:00.000Z",
  createdBy: MEMBER_ID,
  updatedAt: "2027-01-10T08:00:00.000Z",
  updatedBy: MEMBER_ID,
  deletedAt: null,
};

interface Change {
  report?: Partial<RecordData<"report_8d">>;
  action?: Partial<RecordData<"action">>;
  analysis?: Partial<RecordData<"rca">>;
}

function buildTree({
  report,
  action,
  analysis = {},
}: Change): RecordTree<"report_8d"> {
  return {
    root: {
      ...ENVELOPE,
      type: "report_8d",
      id: REPORT_ID,
      data: buildEightD({
        steps: buildDoneSteps(),
        linkedRcaId: RCA_ID,
        ...report,
      }),
    },
    descendants: [
      {
        ...ENVELOPE,
        type: "action",
        id: ACTION_ID,
        parentId: REPORT_ID,
        data: {
          text: "Sort the stock",
          fieldKey: "D3",
          status: "open",
          ...action,
        },
      },
    ],
    linkedTrees: [
      {
        root: {
          ...ENVELOPE,
          type: "rca",
          id: RCA_ID,
          data: buildRca(analysis),
        },
        descendants: [],
        linkedTrees: [],
      },
    ],
  };
}

function isContentChanged(change: Change, sections: string[] | null): boolean {
  const serializeContent = (tree: RecordTree<"report_8d">) =>
    JSON.stringify(getEightDSignedContent(tree, sections));
  return (
    serializeContent(buildTree(change)) !== serializeContent(buildTree({}))
  );
}

it.each<[string, Change, { interim: boolean; full: boolean }]>([
  ["the header", { report: { lots: "2291" } }, { interim: true, full: true }],
  [
    "the team",
    { report: { team: [{ id: MEMBER_ID, role: "leader" }] } },
    { interim: true, full: true },
  ],
  [
    "a D2 prompt",
    { report: { problem: { where: "Line 2" } } },
    { interim: true, full: true },
  ],
  [
    "the stock",
    {
      report: {
        stock: [
          {
            id: getTestId(6),
            location: "Warehouse",
            checkedCount: 1,
            rejectedCount: 0,
          },
        ],
      },
    },
    { interim: true, full: true },
  ],
  [
    "the text of a D3 action",
    { action: { text: "Scrap the stock" } },
    { interim: true, full: true },
  ],
  [
    "D4 to D8",
    { report: { steps: buildDoneSteps(INTERIM_STEP_KEYS) } },
    { interim: false, full: true },
  ],
  [
    "the linked analysis",
    { analysis: { problem: "Bore oversize" } },
    { interim: false, full: true },
  ],
  [
    "an action's completion",
    { action: { status: "done", doneNote: "Sorted" } },
    { interim: false, full: false },
  ],
  [
    "the status",
    { report: { status: "closed" } },
    { interim: false, full: false },
  ],
])(
  "a change to %s alters only the signatures that cover it",
  (_subject, change, expectedChanges) => {
    expect({
      interim: isContentChanged(change, INTERIM_STEP_KEYS),
      full: isContentChanged(change, null),
    }).toEqual(expectedChanges);
  },
);
