import { INTERIM_STEP_KEYS } from "@taktwell/domain";
import { act, screen, waitFor } from "@testing-library/react-native";

import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import { buildRca } from "@/services/tools/rca/buildRca";
import { createFakeServices } from "@/testing/createFakeServices";
import { exportReportHtml } from "@/testing/exportActions";
import { buildDoneSteps, getTestId } from "@/testing/problemSolvingBuilders";
import { renderApp, renderLocalSite } from "@/testing/renderApp";
import {
  pressImmediately,
  fillField,
  openTool,
  pressButton,
  pressRadio,
  pressTab,
} from "@/testing/screenActions";
import { confirmSignature } from "@/testing/signatureActions";
import type { NewRecord, RecordData } from "@/types/records";

const REPORT_ID = getTestId(1);
const RCA_ID = getTestId(2);
const EDIT_CONTROL_NAME =
  /^(Add|Mark|Edit|Reopen|Sign|Close 8D|New|Link|Unlink|Owner|Due date|Request)/;

function buildReport(fields: Partial<RecordData<"report_8d">> = {}): NewRecord {
  return {
    type: "report_8d",
    id: REPORT_ID,
    data: buildEightD({ title: "Oversize bore", ...fields }),
  };
}

async function openReport() {
  await openTool("8D");
  await pressButton(/Oversize bore/);
}

it.each(["D0", "D1", "D2", "D3", "D4", "D5", "D6", "D7", "D8", "Sign-off"])(
  "check 10: a viewer sees no edit control in %s",
  async (page) => {
    await renderLocalSite({
      records: [buildReport({ steps: buildDoneSteps(INTERIM_STEP_KEYS) })],
      site: { role: "viewer" },
    });
    await openReport();

    await pressTab(new RegExp(`^${page}`));

    expect(
      screen.getByRole("heading", { name: new RegExp(`^${page}`) }),
    ).toBeOnTheScreen();
    expect(
      screen.queryAllByRole("button", { name: EDIT_CONTROL_NAME }),
    ).toEqual([]);
    expect(screen.queryAllByDisplayValue(/.*/)).toEqual([]);
  },
);

it("check 10: a viewer exports the PDF", async () => {
  const { services } = await renderLocalSite({
    records: [buildReport({ steps: buildDoneSteps() })],
    site: { role: "viewer" },
  });
  await openReport();
  await pressButton("Read the report");
  await screen.findByLabelText("Report preview");

  const html = await exportReportHtml(services);

  expect(html).toContain("Result of D8");
});

it("keeps text typed in D2 when the app ends with the field still focused", async () => {
  const { services, siteStore } = await renderLocalSite({
    records: [buildReport()],
  });
  await openReport();
  await pressTab("D2 Problem");
  await fillField("Problem statement", "The bore is 0.02 mm over");

  await act(async () => services.connectivity.setInForeground(false));
  // Stored before the unmount, because an ended app runs no cleanup.
  await waitFor(async () =>
    expect(await siteStore.records.getRecords([REPORT_ID])).toMatchObject([
      { data: { steps: { D2: { text: "The bore is 0.02 mm over" } } } },
    ]),
  );
  screen.unmount();
  services.connectivity.setInForeground(true);
  renderApp(services);
  await openReport();
  await pressTab("D2 Problem");

  expect(
    await screen.findByDisplayValue("The bore is 0.02 mm over"),
  ).toBeOnTheScreen();
});

it("counts down to a complaint's containment deadline", async () => {
  const services = createFakeServices();
  services.clock.setTime("2027-01-11T01:30:00.000Z");
  await renderLocalSite({
    services,
    records: [
      buildReport({
        source: "customer",
        receivedAt: "2027-01-10T08:00:00.000Z",
      }),
    ],
  });

  await openTool("8D");

  expect(await screen.findByText("Containment due in 6 h")).toBeOnTheScreen();
});

it("makes the first team member the leader", async () => {
  await renderLocalSite({ records: [buildReport()] });
  await openReport();
  await pressTab("D1 Team");

  await pressButton("Add team member");
  await pressRadio("Olivia Owner");

  expect(await screen.findByText("Leader")).toBeOnTheScreen();
});

it("refuses a stock row with more rejected than checked parts", async () => {
  await renderLocalSite({ records: [buildReport()] });
  await openReport();
  await pressTab("D3 Contain");
  await pressButton("Add stock location");
  await pressButton("Warehouse");
  await fillField("Checked", "5");
  await fillField("Rejected", "6");

  await pressButton("Save location");

  expect(
    await screen.findByText("Cannot be more than were checked."),
  ).toBeOnTheScreen();
});

it("lists the open steps and actions, and refuses to close", async () => {
  const action: NewRecord = {
    type: "action",
    parentId: REPORT_ID,
    data: { text: "Sort lot 2291", fieldKey: "D3", status: "open" },
  };
  await renderLocalSite({
    records: [
      buildReport({ steps: buildDoneSteps(INTERIM_STEP_KEYS) }),
      action,
    ],
  });
  await openReport();

  await pressTab("Sign-off");

  expect(screen.getByText("D4 Cause is not done")).toBeOnTheScreen();
  expect(screen.getByText("Sort lot 2291")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Close 8D" })).toBeDisabled();
});

it("reopens a closed report when its analysis is unlocked", async () => {
  const analysis: NewRecord = {
    type: "rca",
    id: RCA_ID,
    data: buildRca({ problem: "Reamer wear" }),
  };
  await renderLocalSite({
    records: [
      buildReport({ steps: buildDoneSteps(), linkedRcaId: RCA_ID }),
      analysis,
    ],
  });
  await openReport();
  await pressButton("Sign");
  await confirmSignature();
  await screen.findByText("The full report is signed");
  await pressButton("Close 8D");
  await screen.findByText(/· Closed$/);
  await pressTab(/^D4/);
  await pressButton(/Reamer wear/);
  await screen.findByText(/^Signed as part of 8D-/);

  await pressButton("Edit");
  await pressButton("Void and edit");
  await screen.findByRole("button", { name: "Ask why" });
  await pressButton("Go back");

  expect(await screen.findByText(/· Awaiting signature$/)).toBeOnTheScreen();
});

it("marks only one step done on a double tap", async () => {
  const { services, siteStore } = await renderLocalSite({
    records: [buildReport()],
  });
  await openReport();
  services.clock.freezeTime(services.clock.getTimeMs());
  await pressButton("Mark D0 done");

  await pressImmediately("button", "Mark D1 done");

  expect(
    await siteStore.records.listRecords({ type: "report_8d" }),
  ).toMatchObject([
    { data: { steps: { D0: { done: true }, D1: { done: false } } } },
  ]);
});

it("shows signatures and links on a step's page", async () => {
  await renderLocalSite({ records: [buildReport()] });
  await openReport();

  await pressButton("Notes, signatures and links");

  expect(await screen.findByText("Link a record")).toBeOnTheScreen();
  expect(screen.getByText("Signatures")).toBeOnTheScreen();
});
