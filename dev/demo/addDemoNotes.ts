import {
  calculateFindings,
  DEFAULT_SITE_SETTINGS,
  FMEA_FINDING_RULES,
  writeCalculatedReply,
} from "@taktwell/domain";

import { listDescendants } from "@/utils/recordTree";

import { type DemoBuilder, getDemoId } from "./createDemoBuilder";
import { DEMO_SITE } from "./demoPlant";

/** Saves a risk assessment of the gearbox FMEA, which must already have been added. */
export function addDemoNotes(demo: DemoBuilder): void {
  const plant = { descendants: demo.records };
  const parentId = getDemoId("fmea-gearbox");
  const rows = listDescendants(plant, "fmea_row").filter(
    (row) => row.parentId === parentId,
  );
  const subjects = listDescendants(plant, "fmea")
    .filter(({ id }) => id === parentId)
    .map(({ id, type, data }) => ({
      record: { id, type, title: data.title },
      rows,
      actions: listDescendants(plant, "action").filter((action) =>
        rows.some((row) => row.id === action.parentId),
      ),
    }));
  const findings = calculateFindings(FMEA_FINDING_RULES, "risk", subjects, {
    nowMs: demo.nowMs,
    timeZone: DEMO_SITE.timezone,
    rpnThreshold: DEFAULT_SITE_SETTINGS.rpnThreshold,
  });
  demo.addRecord(
    {
      type: "ai_note",
      id: getDemoId("note-gearbox-risk"),
      parentId,
      data: {
        kind: "risk",
        recordType: "fmea",
        prompt: "Assess the risks of one fmea record.",
        reply: writeCalculatedReply(findings, subjects.length),
        replySource: "calculated",
        findings,
      },
    },
    { daysAgo: 0.1, author: "editor" },
  );
}
