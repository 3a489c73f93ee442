import { act, screen, waitFor } from "@testing-library/react-native";

import { buildAuditRecord } from "@/testing/auditRecords";
import {
  createFakeServices,
  type FakeServices,
} from "@/testing/createFakeServices";
import { buildMachine, buildOpenAction } from "@/testing/homeRecords";
import { getTestId } from "@/testing/problemSolvingBuilders";
import { renderApp, renderLocalSite } from "@/testing/renderApp";
import {
  renderSharedSite,
  SHARED_SITE_MEMBER_IDS,
} from "@/testing/renderSharedSite";
import {
  openTool,
  pressButton,
  pressCheckbox,
  pressTab,
} from "@/testing/screenActions";
import { seedLocalSite } from "@/testing/seedLocalSite";
import { buildRecordLink } from "@/utils/recordLinks";

const MACHINE_ID = getTestId(11);
const MACHINE = buildMachine(MACHINE_ID, "Mill 2");
const OPT_IN_LABEL = "Remind me on this phone";

/** The clock starts at noon on 2 March 2026. */
function createDatedServices() {
  const services = createFakeServices();
  services.clock.setTime("2026-03-02T12:00:00.000Z");
  return services;
}

function buildOwnAction(due: string) {
  const ownerId = SHARED_SITE_MEMBER_IDS.owner;
  return buildOpenAction(MACHINE_ID, { ownerId, due });
}

function waitForTriggerDates(
  { notifications }: FakeServices,
  expectedDates: string[],
) {
  return waitFor(() =>
    expect(
      notifications.reminders.map(({ triggerAt }) => triggerAt.slice(0, 10)),
    ).toEqual(expectedDates),
  );
}

/** Opts in on a shared site where my one action is due on 4 March. */
async function renderWithReminders() {
  const site = await renderSharedSite({
    services: createDatedServices(),
    records: [MACHINE, buildOwnAction("2026-03-04")],
  });
  await pressTab("Settings");
  await pressCheckbox(OPT_IN_LABEL);
  await waitForTriggerDates(site.services, ["2026-03-04", "2026-03-05"]);
  return site;
}

describe("scheduled reminders", () => {
  it("are replaced when a sync delivers another action of mine", async () => {
    const { services, pushRecords } = await renderWithReminders();

    await act(() => pushRecords([buildOwnAction("2026-03-10")], "editor"));

    await waitForTriggerDates(services, [
      "2026-03-04",
      "2026-03-05",
      "2026-03-10",
      "2026-03-11",
    ]);
  });

  it("drop the past ones on return to the foreground", async () => {
    const { services } = await renderWithReminders();

    services.clock.setTime("2026-03-04T12:00:00.000Z");
    await act(async () => services.connectivity.setInForeground(true));

    await waitForTriggerDates(services, ["2026-03-05"]);
  });

  it("are cancelled when the action is finished", async () => {
    const { services } = await renderWithReminders();

    await pressTab("Work");
    await pressCheckbox(/Replace the reamer/);

    await waitForTriggerDates(services, []);
  });

  it("are cancelled on opting out", async () => {
    const { services } = await renderWithReminders();

    await pressCheckbox(OPT_IN_LABEL);

    await waitForTriggerDates(services, []);
  });

  it("are cancelled on signing out", async () => {
    const { services } = await renderWithReminders();

    await pressButton(/Sign out/);
    await screen.findByText("Sign out?");
    await pressButton("Sign out");

    await waitForTriggerDates(services, []);
  });

  it("stay off, with an explanation, when the permission is denied", async () => {
    const { services } = await renderLocalSite();
    services.notifications.isPermissionGranted = false;

    await pressTab("Settings");
    await pressCheckbox(OPT_IN_LABEL);

    await screen.findByText("Notifications are off for Taktwell");
    expect(
      screen.getByRole("checkbox", { name: OPT_IN_LABEL }),
    ).not.toBeChecked();
  });
});

describe("a tapped reminder", () => {
  async function seedLinkedSite(services: FakeServices) {
    const { site } = await seedLocalSite(services, [MACHINE], {
      name: "North plant",
    });
    return buildRecordLink({
      siteId: site.id,
      type: "machine",
      id: MACHINE_ID,
    });
  }

  it("opens its record in another of my sites, above that site's Home", async () => {
    const services = createDatedServices();
    const url = await seedLinkedSite(services);
    await renderLocalSite({ services });

    await act(async () => services.notifications.tapNotification(url));

    await screen.findByRole("heading", { name: "Mill 2" });
    await pressButton("Go back");
    expect(await screen.findByText("North plant")).toBeOnTheScreen();
  });

  it("opens its record when the tap launched the app", async () => {
    const services = createDatedServices();
    const url = await seedLinkedSite(services);
    await seedLocalSite(services);
    services.notifications.subscribeToTaps = (onTap) => {
      onTap(url);
      return () => {};
    };

    renderApp(services);

    expect(
      await screen.findByRole("heading", { name: "Mill 2" }),
    ).toBeOnTheScreen();
  });
});

describe("a repeating 5S audit", () => {
  async function scheduleWeeklyAudit(lastAuditDate: string) {
    const site = await renderLocalSite({
      services: createDatedServices(),
      records: [buildAuditRecord("Line 2", lastAuditDate, () => 4)],
    });
    await openTool("5S");
    await pressButton(/Line 2/);
    await pressButton(/Repeat this audit/);
    await pressButton("Save");
    await screen.findByText(/^Every week · Next on/);
    await pressButton("Go back");
    await pressButton("Go back");
    return site;
  }

  it("starts from Work with one tap on its due date", async () => {
    const { siteStore } = await scheduleWeeklyAudit("2026-02-23");

    await pressTab("Work");
    await pressButton("Start the audit of Line 2");

    await waitFor(async () =>
      expect(
        await siteStore.records.listRecords({ type: "audit_5s" }),
      ).toMatchObject([{}, { data: { area: "Line 2", date: "2026-03-02" } }]),
    );
  });

  it("opens Work from its reminder", async () => {
    const { services } = await scheduleWeeklyAudit("2026-02-23");
    await pressTab("Settings");
    await pressCheckbox(OPT_IN_LABEL);
    await waitForTriggerDates(services, ["2026-03-03"]);
    const { reminders, tapNotification } = services.notifications;

    await act(async () => tapNotification(reminders[0]?.url ?? ""));

    expect(await screen.findByText("5S audits due")).toBeOnTheScreen();
  });
});
