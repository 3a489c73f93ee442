import { screen } from "@testing-library/react-native";

import { buildAuditRecord } from "@/testing/auditRecords";
import { getTestId } from "@/testing/problemSolvingBuilders";
import { renderLocalSite } from "@/testing/renderApp";
import {
  renderSharedSite,
  SHARED_SITE_MEMBER_IDS,
} from "@/testing/renderSharedSite";
import {
  pressImmediately,
  fillField,
  openTool,
  pressButton,
  pressRadio,
} from "@/testing/screenActions";
import { confirmSignature } from "@/testing/signatureActions";
import type { NewRecord } from "@/types/records";
import type { Site } from "@/types/sites";

const FINISHED_AUDIT = buildAuditRecord("Line 1", "2020-01-15", () => 4);
const HALF_DONE_AUDIT = buildAuditRecord("Line 1", "2020-01-15", (index) =>
  index < 6 ? 4 : null,
);

async function openAudit(audit: NewRecord, site?: Partial<Site>) {
  const localSite = await renderLocalSite({ records: [audit], site });
  await openTool("5S");
  await pressButton(/Line 1/);
  return localSite;
}

async function startAudit(area: string) {
  await pressButton("New 5S audit");
  await fillField("Area", area);
  await pressButton("Start audit");
}

it("check 8: editing a score of a signed audit voids the signature and starts revision 2", async () => {
  await openAudit(FINISHED_AUDIT);
  await pressButton("Sign audit");
  await confirmSignature();
  await screen.findByText("Signed by Olivia Owner");

  await pressButton("Question 1: 4 Good");
  await pressButton("Edit");
  await pressButton("Void and edit");
  await pressRadio("5 Excellent");

  expect(
    await screen.findByRole("button", { name: "Sign revision 2" }),
  ).toBeOnTheScreen();
  expect(screen.getByText("Void")).toBeOnTheScreen();
  expect(screen.getByText("101 of 125 points")).toBeOnTheScreen();
});

it("totals a half-done audit without its unanswered questions and blocks signing", async () => {
  await openAudit(HALF_DONE_AUDIT);

  expect(await screen.findByText("24 of 30 points so far")).toBeOnTheScreen();
  expect(
    screen.getByText("Answer 19 more questions before signing."),
  ).toBeOnTheScreen();
});

it("resumes at the first unanswered question and advances on a score of 3", async () => {
  await openAudit(HALF_DONE_AUDIT);
  await pressButton("Continue audit");
  await screen.findByText("5S audit · 7 of 25");

  await pressRadio("3 Mostly");

  expect(await screen.findByText("5S audit · 8 of 25")).toBeOnTheScreen();
});

it("stays on a low score and lists its note and action in the result", async () => {
  await openAudit(HALF_DONE_AUDIT);
  await pressButton("Continue audit");

  await pressRadio("2 Partly");
  await pressButton("Note");
  await fillField("What you saw", "Wrench on the bench");
  await pressButton("Action");
  await fillField("What needs doing", "Mark its place");
  await pressButton("Save action");
  await screen.findByText("Mark its place");
  expect(screen.getByText("5S audit · 7 of 25")).toBeOnTheScreen();
  await pressButton("All questions");
  await pressButton("See result");

  expect(
    await screen.findByText("1 action · Wrench on the bench"),
  ).toBeOnTheScreen();
});

it("shows the last score of an area that was typed in another case", async () => {
  await renderLocalSite({ records: [FINISHED_AUDIT] });
  await openTool("5S");

  await startAudit("line 1 ");

  expect(await screen.findByText("Last audit: 4")).toBeOnTheScreen();
});

it("uses an edited checklist for new audits and leaves a started audit unchanged", async () => {
  await renderLocalSite({ records: [FINISHED_AUDIT] });
  await openTool("5S");
  await pressButton("Checklists");
  await pressButton(/^Standard checklist/);
  await pressButton("Copy and edit");
  await pressButton(/^Are only the tools/);
  await fillField("Question", "Is the press pit empty?");
  await pressButton("Save question");
  await screen.findByRole("button", { name: /^Is the press pit empty/ });
  await pressButton("Go back");
  await pressButton("Go back");

  await startAudit("Press shop");
  expect(await screen.findByText("Is the press pit empty?")).toBeOnTheScreen();
  await pressButton("Go back");
  await pressButton(/Line 1/);
  await pressButton("Question 1: 4 Good");

  expect(await screen.findByText(/^Are only the tools/)).toBeOnTheScreen();
});

it("shows a viewer the score as text, without edit controls", async () => {
  await openAudit(FINISHED_AUDIT, { role: "viewer" });

  await pressButton("Question 1: 4 Good");

  expect(await screen.findByText("4 Good")).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
  expect(screen.queryByRole("button", { name: "Photo" })).toBeNull();
});

it("does not score the next question on a double tap", async () => {
  const { services, siteStore } = await openAudit(HALF_DONE_AUDIT);
  await pressButton("Continue audit");
  services.clock.freezeTime(services.clock.getTimeMs());
  await pressRadio("3 Mostly");
  await screen.findByText("5S audit · 8 of 25");

  await pressImmediately("radio", "3 Mostly");

  const [audit] = await siteStore.records.listRecords({ type: "audit_5s" });
  expect(audit?.data.scores.slice(6, 8)).toMatchObject([
    { score: 3 },
    { score: null },
  ]);
});

it("shows a conflict on the checklist that it concerns", async () => {
  const id = getTestId(1);
  const conflict = {
    kind: "replaced_value" as const,
    path: ["name"],
    replacedValue: "Stores checklist",
    winningValue: "Office checklist",
    replacedMemberId: SHARED_SITE_MEMBER_IDS.editor,
    winningMemberId: SHARED_SITE_MEMBER_IDS.owner,
    resolvedAt: null,
  };
  await renderSharedSite({
    records: [
      {
        type: "five_s_checklist",
        id,
        data: { name: "Office checklist", questions: [] },
      },
      { type: "conflict", parentId: id, data: conflict },
    ],
  });
  await openTool("5S");
  await pressButton(/Checklists/);

  await pressButton(/Office checklist/);

  expect(await screen.findByText("Stores checklist")).toBeOnTheScreen();
});
