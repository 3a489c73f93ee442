import { randomUUID } from "node:crypto";

import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import { createFakeServices } from "@/testing/createFakeServices";
import { buildDoneSteps } from "@/testing/problemSolvingBuilders";
import { seedLocalSite } from "@/testing/seedLocalSite";
import { countSignatures, signRecord } from "@/testing/signRecord";
import type { AssistantFinding } from "@/types/assistant";
import type { NewRecord } from "@/types/records";

import { buildFindingAction } from "./buildFindingAction";

const id = randomUUID();
const FINDING: AssistantFinding = {
  rule: "eight_d_uncorrected_rejects",
  severity: "high",
  text: "Sorting rejected 5 of 200 parts.",
  nextStep: "Keep the extra inspection.",
  record: { type: "report_8d", id, title: "Oil leak" },
  partId: "D3",
};

it("leaves a signed 8D signed after a note and an action on one of its steps", async () => {
  const services = createFakeServices();
  const siteStore = await seedLocalSite(services, [
    { type: "report_8d", id, data: buildEightD({ steps: buildDoneSteps() }) },
  ]);
  await signRecord(services, siteStore, id);
  const note: NewRecord = {
    type: "ai_note",
    parentId: id,
    data: {
      kind: "risk",
      recordType: "report_8d",
      prompt: "",
      reply: "",
      replySource: "calculated",
      findings: [FINDING],
    },
  };
  const records = [
    note,
    buildFindingAction(FINDING, siteStore.site.memberId),
  ].filter((record) => record !== null);

  await siteStore.writeRecords(
    records.map((record) => ({
      kind: "create",
      record: { ...record, id: randomUUID() },
    })),
  );

  expect(records).toHaveLength(2);
  expect(await countSignatures(siteStore, id)).toEqual({ valid: 1, void: 0 });
});

it("puts the action of a 5S finding on its question", () => {
  const finding: AssistantFinding = {
    ...FINDING,
    record: { ...FINDING.record, type: "audit_5s" },
    partId: "floor",
  };

  expect(buildFindingAction(finding, "member")).toMatchObject({
    parentId: id,
    data: { fieldKey: "floor" },
  });
});

it("makes no action out of overdue actions", () => {
  expect(
    buildFindingAction({ ...FINDING, rule: "overdue_actions" }, "member"),
  ).toBeNull();
});
