import { screen, waitFor } from "@testing-library/react-native";

import { EMPTY_FMEA_ROW } from "@/services/tools/fmea/emptyFmeaRow";
import { openFmea } from "@/testing/fmeaActions";
import { buildFmeaRecords, FMEA_ID } from "@/testing/fmeaRecords";
import { renderLocalSite } from "@/testing/renderApp";
import {
  renderSharedSite,
  SHARED_SITE_MEMBER_IDS,
} from "@/testing/renderSharedSite";
import {
  fillField,
  pressButton,
  pressRadio,
  pressTab,
} from "@/testing/screenActions";
import { confirmSignature, drawSignature } from "@/testing/signatureActions";
import type { NewRecord } from "@/types/records";

const RECORDS = buildFmeaRecords({ severity: 8 });
const RECORDS_WITH_REQUEST: NewRecord[] = [
  ...RECORDS,
  {
    type: "approval",
    parentId: FMEA_ID,
    data: {
      approverId: SHARED_SITE_MEMBER_IDS.editor,
      signedSections: null,
      message: "",
      status: "pending",
    },
  },
];

async function openPad() {
  const result = await renderLocalSite({ records: RECORDS });
  await openFmea();
  await pressButton("Sign");
  return result;
}

it("refuses a pad that was cleared", async () => {
  const { siteStore } = await openPad();
  await fillField("Role", "Auditor");
  await drawSignature();
  await pressButton("Clear");

  await pressButton("Confirm signature");

  expect(
    await screen.findByText("Draw your signature first."),
  ).toBeOnTheScreen();
  expect(await siteStore.records.countRecords({ type: "signature" })).toBe(0);
});

it("locks the record once it is signed", async () => {
  await openPad();

  await confirmSignature();

  expect(await screen.findByText("Signed by Olivia Owner")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add failure mode" })).toBeNull();
});

it("shows whose account was used when someone else signs", async () => {
  await openPad();

  await fillField("Name", "Tom Becker");
  await confirmSignature();

  expect(
    await screen.findByText("Signed with Olivia Owner’s account"),
  ).toBeOnTheScreen();
});

it("keeps the signature when the question before editing is declined", async () => {
  const { siteStore } = await openPad();
  await confirmSignature();

  await pressButton("Edit");
  await pressButton("Cancel");

  expect(await siteStore.records.countRecords({ type: "signature_void" })).toBe(
    0,
  );
});

it("shows what changed after a signed record is edited", async () => {
  await openPad();
  await confirmSignature();
  await pressButton("Edit");
  await pressButton("Void and edit");
  await pressButton(/Torque too low/);
  await pressRadio("Severity 3");
  await pressButton("Done");

  await pressButton(/See what changed/);

  expect(
    await screen.findByText("Torque too low · Severity"),
  ).toBeOnTheScreen();
});

it("refuses to sign content that a colleague changed while the pad was open", async () => {
  const { pushRecords } = await renderSharedSite({ records: RECORDS });
  await openFmea();
  await pressButton("Sign");

  await pushRecords(
    [{ type: "fmea_row", parentId: FMEA_ID, data: EMPTY_FMEA_ROW }],
    "editor",
  );

  await waitFor(() =>
    expect(
      screen.getByRole("button", { name: "Confirm signature" }),
    ).toBeDisabled(),
  );
});

it("lets the approver sign from Work", async () => {
  await renderSharedSite({ role: "editor", records: RECORDS_WITH_REQUEST });
  await pressTab("Work");
  await pressTab("Approvals · 1");
  await pressButton(/Gearbox assembly/);

  await pressButton("Approve and sign");
  await confirmSignature();

  expect(await screen.findByText("Approved")).toBeOnTheScreen();
  expect(screen.queryByText(/asks for your approval/)).toBeNull();
});

it("lets the requester withdraw a request, but not decide it", async () => {
  await renderSharedSite({ records: RECORDS_WITH_REQUEST });
  await openFmea();
  await screen.findByText("Waiting for Eddie Editor to approve");
  expect(screen.queryByRole("button", { name: "Send back" })).toBeNull();

  await pressButton("Withdraw request");

  await waitFor(() =>
    expect(screen.queryByText(/^Waiting for Eddie/)).toBeNull(),
  );
});

it("offers a viewer no way to sign", async () => {
  await renderLocalSite({ records: RECORDS, site: { role: "viewer" } });

  await openFmea();

  expect(await screen.findByText("Signatures")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Sign" })).toBeNull();
});
