import { fireEvent, screen } from "@testing-library/react-native";

import { buildUpdate } from "@/hooks/useRecordWriter";
import { buildA3 } from "@/services/tools/a3/buildA3";
import { buildRca } from "@/services/tools/rca/buildRca";
import { renderLocalSite } from "@/testing/renderApp";
import {
  pressTab,
  fillField,
  openTool,
  pressButton,
  pressRadio,
} from "@/testing/screenActions";
import { confirmSignature } from "@/testing/signatureActions";

async function renderReport() {
  const site = await renderLocalSite({
    records: [
      { type: "report_a3", data: buildA3({ title: "Shorter die change" }) },
      {
        type: "rca",
        data: buildRca({ problem: "The press waits for the die" }),
      },
    ],
  });
  await openTool("A3");
  await pressButton(/Shorter die change/);
  return site;
}

it("names the section that does not fit on one page", async () => {
  await renderReport();

  await fillField("Goal", "One line\n".repeat(40));

  expect(
    await screen.findByText("Goal is too long for one page"),
  ).toBeOnTheScreen();
});

it("links an existing analysis", async () => {
  await renderReport();

  await pressButton("Link existing: Root cause");
  await pressRadio("The press waits for the die");

  expect(
    await screen.findByRole("button", { name: /The press waits for the die/ }),
  ).toBeOnTheScreen();
});

it("keeps the signature valid when the status changes", async () => {
  await renderReport();
  await pressButton("Sign");
  await confirmSignature();

  await pressButton("Status: Draft");
  await pressRadio("Closed");

  await screen.findByRole("button", { name: "Status: Closed" });
  expect(screen.getByText("Signed by Olivia Owner")).toBeOnTheScreen();
});

it("signs an own edit that the screen has not received yet", async () => {
  const { siteStore } = await renderReport();
  await pressButton("Sign");
  const reports = await siteStore.records.listRecords({ type: "report_a3" });
  await siteStore.writeRecords(
    reports.map((report) => buildUpdate(report, { title: "Faster change" })),
  );

  await confirmSignature();

  expect(await screen.findByText("Signed by Olivia Owner")).toBeOnTheScreen();
});

it("opens a report once after a double tap on its card", async () => {
  await renderLocalSite({
    records: [{ type: "report_a3", data: buildA3({ title: "Die change" }) }],
  });
  await openTool("A3");
  const card = await screen.findByRole("button", { name: /Die change/ });

  fireEvent.press(card);
  fireEvent.press(card);
  await screen.findByText("1. Background");
  await pressButton("Go back");

  expect(await screen.findByText("A3 reports")).toBeOnTheScreen();
});

it("opens the page preview", async () => {
  await renderReport();

  await pressButton("Preview page");

  expect(await screen.findByLabelText("Report preview")).toBeOnTheScreen();
});

it("previews at the screen's width until the whole page is chosen", async () => {
  await renderReport();
  await pressButton("Preview page");
  await screen.findByText(/content="width=device-width/);

  await pressTab("Whole page");

  expect(await screen.findByText(/content="width=\d+"/)).toBeOnTheScreen();
});
