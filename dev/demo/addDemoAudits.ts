import {
  type AuditScore,
  buildAuditAnswers,
  STANDARD_CHECKLIST,
} from "@taktwell/domain";

import { fiveSDefinition } from "@/services/tools/five-s/fiveSDefinition";

import { addDemoPhoto } from "./addDemoPhoto";
import { addDemoSignature } from "./addDemoSignature";
import { type DemoBuilder, getDemoId } from "./createDemoBuilder";
import { DEMO_MEMBER_IDS } from "./demoPlant";

interface DemoAudit {
  key: string;
  area: string;
  daysAgo: number;
  /** One character per question: a score, or "n" for not applicable. Missing ones are unanswered. */
  scoreText: string;
  notes?: Record<string, string>;
}

const LATEST_AUDIT: DemoAudit = {
  key: "audit-line-2",
  area: "Line 2",
  daysAgo: 1,
  scoreText: "54454 42235 44544 44344 43244",
  notes: {
    "set-in-order-2": "Two torque wrenches left on the bench.",
    "set-in-order-3": "Bins for M8 and M10 bolts have no limits.",
    "sustain-3": "The new starter has not seen the standard.",
  },
};

const SIGNED_AUDITS: DemoAudit[] = [
  {
    key: "audit-line-2-first",
    area: "Line 2",
    daysAgo: 120,
    scoreText: "32332 21224 33323 22232 22223",
  },
  {
    key: "audit-line-2-second",
    area: "Line 2",
    daysAgo: 90,
    scoreText: "43333 32234 33433 32332 32233",
  },
  {
    key: "audit-line-2-third",
    area: "Line 2",
    daysAgo: 60,
    scoreText: "43343 32234 33333 33232 32233",
  },
  {
    key: "audit-line-2-fourth",
    area: "Line 2",
    daysAgo: 30,
    scoreText: "44444 33234 44434 33343 33333",
  },
  {
    key: "audit-paint-shop",
    area: "Paint shop",
    daysAgo: 12,
    scoreText: "55454 5n445 44354 54454 45444",
  },
];

function parseScore(character: string | undefined): AuditScore {
  if (character === undefined) return null;
  return character === "n" ? "not_applicable" : Number(character);
}

function addAudit(
  demo: DemoBuilder,
  { key, area, daysAgo, scoreText, notes = {} }: DemoAudit,
): string {
  const characters = scoreText.replaceAll(" ", "");
  const scores = buildAuditAnswers(STANDARD_CHECKLIST.questions).map(
    (answer, index) => ({
      ...answer,
      score: parseScore(characters[index]),
      note: notes[answer.id] ?? "",
    }),
  );
  const data = { area, date: demo.getDate(-daysAgo), scores };
  return demo.addRecord(
    { type: "audit_5s", id: getDemoId(key), data },
    { daysAgo, author: "editor" },
  );
}

function addLatestAudit(demo: DemoBuilder): void {
  const parentId = addAudit(demo, LATEST_AUDIT);
  const stamp = { daysAgo: LATEST_AUDIT.daysAgo, author: "editor" } as const;
  addDemoPhoto(
    demo,
    { name: "bench-before", parentId, fieldKey: "set-in-order-2" },
    stamp,
  );
  const actionTexts = {
    "set-in-order-2": "Add both torque wrenches to the shadow board",
    "set-in-order-3": "Label the bolt bins with minimum and maximum",
  };
  for (const [fieldKey, text] of Object.entries(actionTexts)) {
    const data = {
      text,
      fieldKey,
      ownerId: DEMO_MEMBER_IDS.editor,
      due: demo.getDate(6),
      status: "open" as const,
    };
    demo.addRecord({ type: "action", parentId, data }, stamp);
  }
}

/** The paint shop's audit is overdue, so that Work lists one. */
function addSchedules(demo: DemoBuilder): void {
  const schedules = [
    { area: "Line 2", intervalDays: 28, ownerId: DEMO_MEMBER_IDS.editor },
    { area: "Paint shop", intervalDays: 7, ownerId: DEMO_MEMBER_IDS.owner },
  ];
  for (const data of schedules) {
    demo.addRecord(
      { type: "five_s_schedule", data },
      { daysAgo: 12, author: "editor" },
    );
  }
}

export function addDemoAudits(demo: DemoBuilder): void {
  for (const audit of SIGNED_AUDITS) {
    addDemoSignature(
      demo,
      {
        type: "audit_5s",
        id: addAudit(demo, audit),
        definition: fiveSDefinition,
        signatureType: "prepared",
        role: "Auditor",
      },
      { daysAgo: audit.daysAgo, author: "editor" },
    );
  }
  addLatestAudit(demo);
  addSchedules(demo);
  addAudit(demo, {
    key: "audit-goods-in",
    area: "Goods in",
    daysAgo: 0,
    scoreText: "43434 3",
  });
}
