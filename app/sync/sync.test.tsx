import { randomUUID } from "node:crypto";

import { act, screen, waitFor } from "@testing-library/react-native";

import { EMPTY_FMEA_ROW } from "@/services/tools/fmea/emptyFmeaRow";
import { buildRca } from "@/services/tools/rca/buildRca";
import { createFakeServices } from "@/testing/createFakeServices";
import { openFmea } from "@/testing/fmeaActions";
import { renderApp, renderLocalSite } from "@/testing/renderApp";
import {
  renderSharedSite,
  SHARED_SITE_MEMBER_IDS,
} from "@/testing/renderSharedSite";
import { openTool, fillField, pressButton } from "@/testing/screenActions";
import type { NewRecord } from "@/types/records";

const FMEA_ID = randomUUID();
const ROW = {
  type: "fmea_row",
  id: randomUUID(),
  parentId: FMEA_ID,
  data: { ...EMPTY_FMEA_ROW, failureMode: "Torque too low" },
} satisfies NewRecord;
const records: NewRecord[] = [
  { type: "fmea", id: FMEA_ID, data: { title: "Gearbox", scope: "" } },
  ROW,
];

async function openRow() {
  await openFmea();
  await pressButton(/Torque too low/);
}

async function returnHome() {
  await pressButton("Done");
  await pressButton("Go back");
  await pressButton("Go back");
}

async function takePhoto() {
  await pressButton("Add photo or file");
  await pressButton("Take photo");
}

describe("photos", () => {
  it("can be captioned, removed and brought back", async () => {
    await renderLocalSite({ records });
    await openRow();
    await takePhoto();
    await pressButton("Open photo 1");
    await fillField("Caption", "Cover bolts");

    await pressButton("Remove");
    await pressButton("Undo");

    expect(
      await screen.findByRole("button", { name: "Open photo 1, Cover bolts" }),
    ).toBeVisible();
  });

  it("explain a denied camera and link to the settings", async () => {
    const { services } = await renderLocalSite({ records });
    services.photoPicker.queueResult({ status: "denied" });
    await openRow();

    await takePhoto();
    await pressButton("Open settings");

    expect(services.photoPicker.settingsOpenCount).toBe(1);
  });

  it("are attached at the next start when the app was ended with the camera open", async () => {
    const services = createFakeServices();
    services.photoPicker.takePhoto = () => new Promise(() => {});
    await renderLocalSite({ records, services });
    await openRow();
    await takePhoto();
    await waitFor(() =>
      expect(services.keyValueStore.items.has("capture.target")).toBe(true),
    );
    screen.unmount();

    services.photoPicker.pendingResult = services.photoPicker.createPhoto();
    renderApp(services);

    expect(
      await screen.findByRole("button", { name: "Open photo 1" }),
    ).toBeVisible();
  });

  it("show a refused upload with a note and Retry", async () => {
    const { services, server, siteId } = await renderSharedSite({ records });
    const { photoPicker, fileStore } = services;
    photoPicker.queueResult(
      photoPicker.createPhoto(Uint8Array.from([1, 2, 3])),
    );
    await openRow();
    await takePhoto();
    await screen.findByText("Only JPEG, PNG and PDF files are accepted.");

    for (const path of fileStore.files.keys())
      fileStore.files.set(path, Uint8Array.from([0xff, 0xd8, 0xff]));
    await pressButton("Retry");

    await screen.findByRole("button", { name: "Open photo 1" });
    expect(server.listMediaIds(siteId)).toHaveLength(1);
  });
});

it("attaches a PDF and opens it under a safe file name", async () => {
  const { services } = await renderLocalSite({ records });
  const shareFile = jest.spyOn(services.sharing, "shareFile");
  services.documentPicker.queueDocument("../Prüfplan.pdf", "%PDF-1.7");
  await openRow();
  await pressButton("Add photo or file");
  await pressButton("Attach a PDF");

  await pressButton(/^Open PDF 1/);
  await pressButton("Open PDF");

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: "Prüfplan.pdf" }),
    ),
  );
});

describe("the Sync screen", () => {
  it("says that a local-only site is on this phone alone", async () => {
    await renderLocalSite();

    await pressButton("Sync status: On this phone");

    expect(await screen.findByText("Only on this phone")).toBeVisible();
  });

  it("lists what is waiting until it is sent", async () => {
    const { setOnline } = await renderSharedSite({ records });
    await act(async () => setOnline(false));
    await openRow();
    await fillField("Cause", "Worn wrench");
    await returnHome();
    await pressButton("Sync status: 1 waiting");
    await screen.findByText("Row · Gearbox");

    await act(async () => setOnline(true));

    expect(await screen.findByText("Everything is synced")).toBeVisible();
  });

  it("sends a rejected write again once the role allows it", async () => {
    const { setOnline, server, siteId } = await renderSharedSite({
      records,
      role: "editor",
    });
    await act(async () => setOnline(false));
    await openRow();
    await fillField("Cause", "Worn wrench");
    await returnHome();
    server.setRole(siteId, SHARED_SITE_MEMBER_IDS.editor, "viewer");
    await act(async () => setOnline(true));
    await pressButton("Sync status: 1 problem");
    await screen.findByText("Worn wrench");

    await act(async () =>
      server.setRole(siteId, SHARED_SITE_MEMBER_IDS.editor, "editor"),
    );
    await pressButton("Send again");

    await waitFor(() =>
      expect(server.listRecords(siteId).at(-1)?.data).toMatchObject({
        cause: "Worn wrench",
      }),
    );
  });

  it("asks for sign-in when the session has ended", async () => {
    const { server, token } = await renderSharedSite();

    await act(async () => server.revokeToken(token));
    await pressButton("Sync status: Sign in");

    expect(await screen.findByText("Sign in again to sync")).toBeVisible();
  });
});

it("takes a colleague's change into an open editor without losing the text being typed", async () => {
  const { pushRecords } = await renderSharedSite({ records, role: "editor" });
  await openRow();
  await fillField("Cause", "Worn wren");

  await act(() =>
    pushRecords([{ ...ROW, data: { ...ROW.data, effect: "Oil leak" } }]),
  );

  expect(await screen.findByDisplayValue("Oil leak")).toBeVisible();
  expect(screen.getByDisplayValue("Worn wren")).toBeVisible();
});

it("restores a replaced value from its conflict notice", async () => {
  const data = {
    kind: "replaced_value" as const,
    path: ["cause"],
    replacedValue: "Worn wrench",
    winningValue: "",
    replacedMemberId: SHARED_SITE_MEMBER_IDS.editor,
    winningMemberId: SHARED_SITE_MEMBER_IDS.owner,
    resolvedAt: null,
  };
  await renderSharedSite({
    records: [...records, { type: "conflict", parentId: ROW.id, data }],
  });
  await openRow();
  await screen.findByText("Replaced · from Eddie Editor");

  await pressButton("Restore");

  expect(await screen.findByDisplayValue("Worn wrench")).toBeVisible();
  await waitFor(() =>
    expect(screen.queryByText("Two people changed this at once")).toBeNull(),
  );
});

describe("history", () => {
  async function openHistory() {
    await pressButton("More");
    await pressButton("History");
  }

  it("shows who changed which field of a row", async () => {
    const { server, siteId } = await renderSharedSite({
      records,
      role: "editor",
    });
    await openRow();
    await fillField("Current control", "Torque audit");
    await pressButton("Done");
    await waitFor(() =>
      expect(server.listRecords(siteId).at(-1)?.data?.control).toBe(
        "Torque audit",
      ),
    );

    await openHistory();

    expect(await screen.findByText("Eddie Editor edited a row")).toBeVisible();
    expect(screen.getByText("Current control")).toBeVisible();
    expect(screen.getByText("Olivia Owner created the FMEA")).toBeVisible();
  });

  it("names the why that was marked as the root cause", async () => {
    const why = { id: randomUUID(), text: "The reamer was worn" };
    const data = buildRca({ problem: "Oversize bore", whys: [why] });
    const { server, siteId } = await renderSharedSite({
      records: [{ type: "rca", data }],
      role: "editor",
    });
    await openTool("Root cause");
    await pressButton(/Oversize bore/);
    await pressButton("Root cause: Why 1");
    await waitFor(() =>
      expect(server.listRecords(siteId).at(-1)?.data?.rootWhyId).toBe(why.id),
    );

    await openHistory();

    await screen.findByText("Eddie Editor edited the analysis");
    expect(screen.getByText(why.text)).toBeVisible();
  });

  it("says that it needs a connection", async () => {
    const { setOnline } = await renderSharedSite({ records });
    await openFmea();
    await act(async () => setOnline(false));

    await openHistory();

    expect(await screen.findByText("History needs a connection")).toBeVisible();
  });
});
