import { screen, waitFor } from "@testing-library/react-native";

import { exportReportHtml } from "@/testing/exportActions";
import { buildFmeaRecords, FMEA_ROW_ID } from "@/testing/fmeaRecords";
import { buildOpenAction } from "@/testing/homeRecords";
import { renderLocalSite } from "@/testing/renderApp";
import {
  fillField,
  pressButton,
  pressCheckbox,
  pressTab,
} from "@/testing/screenActions";

const RECORDS = [
  ...buildFmeaRecords(),
  buildOpenAction(FMEA_ROW_ID, {
    text: "Add a torque check",
    due: "2001-01-01",
  }),
  buildOpenAction(FMEA_ROW_ID, { text: "Order a wrench", due: "2999-01-01" }),
];

async function openWork(
  options: Parameters<typeof renderLocalSite>[0] = { records: RECORDS },
) {
  const result = await renderLocalSite(options);
  await pressTab("Work");
  return result;
}

async function openActionAtSource() {
  await screen.findAllByText("FMEA · Gearbox assembly · Torque too low");
  await pressButton(/Add a torque check/);
  await screen.findByRole("button", { name: "Go back" });
  await pressButton(/Add a torque check/);
}

it("explains an empty list", async () => {
  await openWork({});

  expect(await screen.findByText("No open actions")).toBeOnTheScreen();
});

it("filters by the overdue tile", async () => {
  await openWork();
  await screen.findByText("Order a wrench");

  await pressButton("1 Overdue");

  await waitFor(() => expect(screen.queryByText("Order a wrench")).toBeNull());
  expect(screen.getByText("Add a torque check")).toBeOnTheScreen();
});

it("leaves other people's actions out of Mine", async () => {
  await openWork();

  await pressButton("Mine");

  expect(
    await screen.findByText("Only your own actions are shown."),
  ).toBeOnTheScreen();
});

it("reopens a ticked action with Undo", async () => {
  const { siteStore } = await openWork();
  await pressCheckbox("Add a torque check");
  await screen.findByRole("button", { name: "1 Done" });

  await pressButton("Undo");

  await screen.findByRole("button", { name: "1 Overdue" });
  const [action] = await siteStore.records.listRecords({ type: "action" });
  expect(action?.data).toMatchObject({ status: "open", doneAt: null });
});

it("opens the source row, where the action takes a note", async () => {
  await openWork();
  await openActionAtSource();

  await fillField("Note", "Fitted on the late shift");
  await pressButton("Save action");

  expect(await screen.findByText("Fitted on the late shift")).toBeOnTheScreen();
});

it("shows a viewer an action as text", async () => {
  await openWork({ records: RECORDS, site: { role: "viewer" } });

  await openActionAtSource();

  expect(await screen.findByText("Due date")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Save action" })).toBeNull();
});

it("exports the list as it is filtered", async () => {
  const { services } = await openWork();
  await pressButton("1 Overdue");

  const html = await exportReportHtml(services);

  expect(html).toContain("FMEA · Gearbox assembly · Torque too low");
  expect(html).not.toContain("Order a wrench");
});
