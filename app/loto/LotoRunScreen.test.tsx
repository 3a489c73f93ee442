import { act, screen, waitFor } from "@testing-library/react-native";

import { LOTO_PROCEDURE } from "@/testing/lotoRecords";
import { renderApp, renderLocalSite } from "@/testing/renderApp";
import {
  renderSharedSite,
  SHARED_SITE_MEMBER_IDS,
} from "@/testing/renderSharedSite";
import {
  pressImmediately,
  fillField,
  openTool,
  pressButton,
  pressCheckbox,
  pressTab,
} from "@/testing/screenActions";
import { confirmSignature } from "@/testing/signatureActions";
import type { NewRecord } from "@/types/records";

const RUN_ID = "00000000-0000-4000-8000-0000000010b0";
const records = [LOTO_PROCEDURE];

function buildRun(): NewRecord {
  const procedureId = LOTO_PROCEDURE.id ?? "";
  return {
    type: "loto_run",
    id: RUN_ID,
    parentId: procedureId,
    data: {
      procedureId,
      performerId: SHARED_SITE_MEMBER_IDS.owner,
      startedAt: "2026-03-02T07:00:00.000Z",
      procedure: { ...LOTO_PROCEDURE.data, revision: 1, approvedBy: null },
    },
  };
}

function buildLock(role: "owner" | "editor"): NewRecord {
  const memberId = SHARED_SITE_MEMBER_IDS[role];
  const data = { kind: "lock_added" as const, memberId, seenIds: [] };
  return { type: "loto_event", parentId: RUN_ID, data };
}

const getButton = (name: string) => screen.getByRole("button", { name });

async function startLockout() {
  await openTool("LOTO");
  await pressTab("Procedures");
  await pressButton(/Not approved/);
  await pressButton("Start lockout");
  await pressButton("Start anyway");
  await screen.findByText("2 more photos needed");
}

async function photographStep(position: number) {
  await pressButton("Photograph this step");
  await screen.findByLabelText(`Step ${position}, done`);
}

async function lockAndVerify() {
  await startLockout();
  await photographStep(1);
  await photographStep(2);
  await pressButton("Lock");
  await pressButton("Verify zero energy");
  await pressCheckbox("Zero energy: Electric 400 V");
  await pressButton("Continue to sign");
  await confirmSignature();
  await screen.findByText("Locked out. Do not operate");
}

async function openSeededRun() {
  await openTool("LOTO");
  await pressButton(/Procedure revision 1/);
  await screen.findByText("Personal locks");
}

describe("isolating", () => {
  it("check 6: Lock is disabled with one of two photos, and enabled with both", async () => {
    await renderLocalSite({ records });
    await startLockout();

    await photographStep(1);
    expect(screen.getByText("1 more photo needed")).toBeOnTheScreen();
    expect(getButton("Lock")).toBeDisabled();

    await photographStep(2);
    expect(getButton("Lock")).toBeEnabled();
  });

  it("check 7: a denied camera is explained and the run stays started", async () => {
    const { services, siteStore } = await renderLocalSite({ records });
    await startLockout();
    services.photoPicker.queueResult({ status: "denied" });

    await pressButton("Photograph this step");
    await pressButton("Not now");
    await screen.findByText("This step needs the camera");
    await pressButton("Open settings");

    expect(services.photoPicker.settingsOpenCount).toBe(1);
    expect(getButton("Lock")).toBeDisabled();
    expect(
      await siteStore.summaries.listSummaries({ types: ["loto_run"] }),
    ).toMatchObject([{ status: "started" }]);
  });

  it("resumes with the photo and the earlier steps after Android ends the app", async () => {
    const { services } = await renderLocalSite({ records });
    await startLockout();
    await photographStep(1);
    const takePhoto = jest.spyOn(services.photoPicker, "takePhoto");
    takePhoto.mockReturnValue(new Promise(() => {}));
    await pressButton("Photograph this step");
    await waitFor(() => expect(takePhoto).toHaveBeenCalled());

    screen.unmount();
    services.photoPicker.pendingResult = services.photoPicker.createPhoto();
    renderApp(services);

    expect(await screen.findByLabelText("Step 2, done")).toBeOnTheScreen();
    expect(screen.getByLabelText("Step 1, done")).toBeOnTheScreen();
  });

  it("cancels a started run only with a reason", async () => {
    await renderLocalSite({ records });
    await startLockout();
    await pressButton("More");
    await pressButton("Cancel lockout");

    await pressButton("Confirm cancellation");
    await screen.findByText("Say why the lockout is cancelled.");
    await fillField("Reason", "Part not delivered");
    await pressButton("Confirm cancellation");

    expect(
      await screen.findByText("Reason: Part not delivered"),
    ).toBeOnTheScreen();
  });
});

describe("on a shared site", () => {
  it("shows an offline release as unconfirmed until it syncs", async () => {
    const { setOnline } = await renderSharedSite({ records });
    await lockAndVerify();
    await act(async () => setOnline(false));
    await pressButton("Start release");
    await pressCheckbox(/^Tools are out/);
    await pressCheckbox(/^Everyone is clear/);
    await pressButton("Continue");
    await pressButton("Mark as undone");
    await screen.findByLabelText("Step 2, done");
    await pressButton("Mark as undone");
    await screen.findByLabelText("Step 1, done");
    await pressButton("Finish release");
    await pressCheckbox(/^Everyone affected/);
    await pressButton("Continue to sign");
    await confirmSignature();
    await screen.findByText("Release not yet confirmed");

    await act(async () => setOnline(true));

    expect(await screen.findByText(/^This lockout is over/)).toBeOnTheScreen();
  });

  it("lets an owner remove an absent worker's lock with checks, a reason and a signature", async () => {
    const { pushRecords } = await renderSharedSite({
      records: [...records, buildRun()],
    });
    await pushRecords([buildLock("editor")], "editor");
    await openSeededRun();

    await pressButton("Worker absent: remove the lock of Eddie Editor");
    await pressCheckbox(/not on site/);
    await pressCheckbox(/effort to reach them/);
    await pressCheckbox(/will be told/);
    expect(getButton("Continue to sign")).toBeDisabled();
    await fillField("Reason", "Went home with the key");
    await pressButton("Continue to sign");
    await confirmSignature();

    expect(await screen.findByText("No personal lock is on")).toBeOnTheScreen();
    expect(screen.getByText("Lock of Eddie Editor")).toBeOnTheScreen();
  });

  it("tells a worker that others cannot see a lock that has not synced", async () => {
    const { setOnline } = await renderSharedSite({
      role: "editor",
      records: [...records, buildRun(), buildLock("owner")],
    });
    await openSeededRun();
    await act(async () => setOnline(false));

    await pressButton("Add my lock");

    expect(
      await screen.findByText("Others cannot see your lock in the app"),
    ).toBeOnTheScreen();
  });

  it("shows a viewer no control that changes the lockout", async () => {
    await renderSharedSite({
      role: "viewer",
      records: [...records, buildRun(), buildLock("owner")],
    });
    await openSeededRun();

    expect(
      screen.queryByRole("button", {
        name: /my lock|Photograph|Verify|Worker absent/,
      }),
    ).toBeNull();
  });
});

describe("a procedure", () => {
  it("can start a lockout once it has an energy source and a step", async () => {
    await renderLocalSite();
    await openTool("LOTO");
    await pressButton("Write a procedure");
    await fillField("Equipment name", "Lathe 1");
    await pressButton("Create procedure");
    await pressButton("Add energy source");
    await fillField("Isolation point", "Isolator Q4");
    await pressButton("Save");
    await screen.findAllByText("Add a step first");
    expect(getButton("Start lockout")).toBeDisabled();

    await pressButton("Add step");
    await fillField("What to do", "Lock isolator Q4");
    await pressButton("Save");

    await waitFor(() => expect(getButton("Start lockout")).toBeEnabled());
  });

  it("offers a new revision once it is approved", async () => {
    await renderLocalSite({ records });
    await openTool("LOTO");
    await pressTab("Procedures");
    await pressButton(/Not approved/);
    await pressButton("Sign");
    await confirmSignature();

    await pressButton("Edit");

    expect(
      await screen.findByText(/^This starts revision 2/),
    ).toBeOnTheScreen();
  });

  it("changes without changing a run that has started", async () => {
    await renderLocalSite({ records });
    await startLockout();
    await pressButton("More");
    await pressButton("Open the procedure");
    await pressButton(/Fit the ram block/);
    await fillField("What to do", "Fit both ram blocks");
    await pressButton("Save");
    await screen.findByText("Fit both ram blocks");

    await pressButton("Open the active lockout");

    expect(await screen.findByText("Fit the ram block")).toBeOnTheScreen();
  });
});

it("does not open the verification on a double tap on Lock", async () => {
  const { services } = await renderLocalSite({ records });
  await startLockout();
  await photographStep(1);
  await photographStep(2);
  services.clock.freezeTime(services.clock.getTimeMs());
  await pressButton("Lock");

  await pressImmediately("button", "Verify zero energy");

  expect(screen.queryByText("Continue to sign")).toBeNull();
});

it("refreshes Home's lockouts only once Home is uncovered", async () => {
  const bannerTitle = "Press 3 is being locked out";
  const { pushRecords } = await renderSharedSite({ records });
  await openTool("LOTO");
  await act(() => pushRecords([buildRun()]));
  await screen.findByText(/Procedure revision 1/);
  expect(
    screen.queryByText(bannerTitle, { includeHiddenElements: true }),
  ).toBeNull();

  await pressButton("Go back");

  expect(await screen.findByText(bannerTitle)).toBeOnTheScreen();
});
