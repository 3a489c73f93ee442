import { screen, waitFor } from "@testing-library/react-native";

import { EMPTY_FMEA_ROW } from "@/services/tools/fmea/emptyFmeaRow";
import { exportSheetRows } from "@/testing/exportActions";
import { createFmea, openFmea } from "@/testing/fmeaActions";
import { renderLocalSite } from "@/testing/renderApp";
import { fillField, pressButton, pressRadio } from "@/testing/screenActions";
import { confirmSignature } from "@/testing/signatureActions";
import type { NewRecord } from "@/types/records";

const FMEA_ID = "00000000-0000-4000-8000-000000000001";
const RECORDS: NewRecord[] = [
  { type: "fmea", id: FMEA_ID, data: { title: "Gearbox assembly", scope: "" } },
  {
    type: "fmea_row",
    parentId: FMEA_ID,
    data: {
      ...EMPTY_FMEA_ROW,
      failureMode: "Torque too low",
      severity: 8,
      occurrence: 5,
      detection: 3,
    },
  },
];

it("check 1: shows RPN 120 as flagged for S 8, O 5, D 3 on a new site", async () => {
  await renderLocalSite();
  await createFmea("Gearbox assembly");
  await pressButton("Add failure mode");

  await pressRadio("Severity 8");
  await pressRadio("Occurrence 5");
  await pressRadio("Detection 3");

  expect(await screen.findByLabelText("RPN 120")).toBeOnTheScreen();
  expect(screen.getByText("Flagged: RPN is 100 or more")).toBeOnTheScreen();
});

it("check 12: exports one row per failure mode with a numeric RPN", async () => {
  const { services } = await renderLocalSite({ records: RECORDS });
  await openFmea();
  await screen.findByText("Torque too low");

  const rows = await exportSheetRows(services, "FMEA");

  expect(rows).toMatchObject([{ "Failure mode": "Torque too low", RPN: 120 }]);
});

it("replaces Needs action once the flagged row has an action", async () => {
  await renderLocalSite({ records: RECORDS });
  await openFmea();
  await pressButton(/Torque too low/);

  await pressButton("Add action");
  await fillField("What needs doing", "Add a torque check");
  await pressButton("Save action");

  expect(await screen.findByText("1 action open")).toBeOnTheScreen();
  expect(screen.queryByText("Needs action")).toBeNull();
});

it("stores typed text without the user leaving the field", async () => {
  const { siteStore } = await renderLocalSite({ records: RECORDS });
  await openFmea();
  await pressButton(/Torque too low/);

  await fillField("Effect", "Oil leaks");

  await waitFor(async () => {
    const rows = await siteStore.records.listRecords({ type: "fmea_row" });
    expect(rows).toMatchObject([{ data: { effect: "Oil leaks" } }]);
  });
});

it("shows a viewer the ratings as text, without edit controls", async () => {
  await renderLocalSite({ records: RECORDS, site: { role: "viewer" } });
  await openFmea();

  await pressButton(/Torque too low/);

  expect(
    await screen.findByText(/^8 · The main function is lost/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});

it("carries the unchanged ratings over to the revised RPN", async () => {
  await renderLocalSite({ records: RECORDS });
  await openFmea();
  await pressButton(/Torque too low/);
  await pressButton("Rate again after actions");

  await pressRadio("Revised occurrence 2");

  expect(await screen.findByText(/\b48\b/)).toBeOnTheScreen();
});

it("cannot be signed with an unnamed failure mode", async () => {
  await renderLocalSite({
    records: [
      ...RECORDS,
      { type: "fmea_row", parentId: FMEA_ID, data: EMPTY_FMEA_ROW },
    ],
  });

  await openFmea();

  await screen.findByText(/^Name or delete each unnamed failure mode/);
  expect(screen.queryByRole("button", { name: "Sign" })).toBeNull();
});

it("shows two links to one record as one row, and unlinks both", async () => {
  const otherId = "00000000-0000-4000-8000-000000000002";
  const [ownEnd, otherEnd] = [{ id: FMEA_ID }, { id: otherId }];
  await renderLocalSite({
    records: [
      ...RECORDS,
      { type: "fmea", id: otherId, data: { title: "Paint shop", scope: "" } },
      {
        type: "link",
        data: { kind: "related", source: ownEnd, target: otherEnd },
      },
      {
        type: "link",
        data: { kind: "related", source: otherEnd, target: ownEnd },
      },
    ],
  });
  await openFmea();

  await pressButton("Unlink Paint shop");

  await waitFor(() => expect(screen.queryByText("Paint shop")).toBeNull());
});

it("offers the role of the last signature for the next one", async () => {
  await renderLocalSite({ records: RECORDS });
  await openFmea();
  await pressButton("Sign");
  await confirmSignature();
  await screen.findByText("Signed by Olivia Owner");

  await pressButton("Sign");

  expect(await screen.findByLabelText("Role")).toHaveDisplayValue(
    "Quality engineer",
  );
});
