import { MS_PER_DAY, MS_PER_HOUR } from "@taktwell/domain";
import { act, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryServer } from "@/dev/in-memory-server";
import { TEST_SIGN_IN_CODE } from "@/dev/testLogins";
import { createFakeServices } from "@/testing/createFakeServices";
import { renderApp, renderLocalSite } from "@/testing/renderApp";
import { renderSharedSite } from "@/testing/renderSharedSite";
import {
  fillField,
  pressButton,
  pressRadio,
  pressTab,
} from "@/testing/screenActions";
import { seedLocalSite } from "@/testing/seedLocalSite";
import type { NewRecord } from "@/types/records";

const FMEA_ID = "00000000-0000-4000-8000-0000000000f1";
const FMEA: NewRecord = {
  type: "fmea",
  id: FMEA_ID,
  data: { title: "Gearbox assembly", scope: "" },
};

async function openSetting(name: string | RegExp) {
  await pressTab("Settings");
  await pressButton(name);
}

describe("site settings", () => {
  it("keeps a local-only site's units after a restart", async () => {
    const { services } = await renderLocalSite();
    await openSetting(/^Units/);
    await pressRadio("Imperial");
    await screen.findByRole("button", { name: "Imperial" });

    screen.unmount();
    renderApp(services);
    await pressTab("Settings");

    expect(await screen.findByText("Imperial")).toBeOnTheScreen();
  });

  it("refuses an RPN threshold above 1000", async () => {
    await renderLocalSite();
    await openSetting(/^RPN threshold/);

    await fillField("Flag from an RPN of", "1001");
    await pressButton("Save");

    expect(await screen.findByText("Enter 1000 or less.")).toBeOnTheScreen();
  });

  it("changes a shared site's RPN threshold", async () => {
    await renderSharedSite();
    await openSetting(/^RPN threshold/);

    await fillField("Flag from an RPN of", "80");
    await pressButton("Save");

    expect(
      await screen.findByText("Flags FMEA rows from 80"),
    ).toBeOnTheScreen();
  });

  it("keeps the typed name when the server is out of reach", async () => {
    const { setOnline } = await renderSharedSite();
    await act(async () => setOnline(false));
    await openSetting(/^Site name/);

    await fillField("Site name", "Valley works");
    await pressButton("Save");

    await screen.findByText(/The server cannot be reached/);
    expect(screen.getByDisplayValue("Valley works")).toBeOnTheScreen();
  });

  it("keeps one logo when another is chosen", async () => {
    const { siteStore } = await renderLocalSite();
    await openSetting(/^Logo/);
    await pressButton("Choose a picture");
    await pressButton("Printed on every report");

    await pressButton("Choose a picture");

    await waitFor(async () =>
      expect(await siteStore.listTrash()).toHaveLength(1),
    );
    expect(
      await siteStore.records.listRecords({ type: "attachment" }),
    ).toMatchObject([{ parentId: null, data: { fieldKey: "report_logo" } }]);
  });

  it("shows a viewer no control over the site or its members", async () => {
    await renderSharedSite({ role: "viewer" });
    await pressTab("Settings");
    await screen.findByText("RPN threshold");
    const name =
      /Site name|Time zone|Units|RPN|Logo|Paper|Delete this|Invite|Add a person|Eddie/;
    expect(screen.queryAllByRole("button", { name })).toEqual([]);

    await pressButton(/^Members/);

    await screen.findByText("Eddie Editor");
    expect(screen.queryAllByRole("button", { name })).toEqual([]);
  });

  it("deletes a site only after DELETE is typed", async () => {
    await renderLocalSite();
    await openSetting("Delete this site");
    await pressButton("Delete for good");
    await screen.findByText("Type the word DELETE.");

    await fillField("Type DELETE to confirm", "DELETE");
    await pressButton("Delete for good");

    expect(await screen.findByText("Create your first site")).toBeOnTheScreen();
  });
});

describe("members", () => {
  it("adds a person by name", async () => {
    await renderSharedSite();
    await openSetting(/^Members/);

    await pressButton("Add a person by name");
    await fillField("Name", "Pat Packer");
    await pressButton("Save");

    expect(
      await screen.findByRole("button", { name: "Pat Packer" }),
    ).toBeOnTheScreen();
  });

  it("removes a member", async () => {
    await renderSharedSite();
    await openSetting(/^Members/);

    await pressButton(/Eddie Editor/);
    await pressButton("Remove from site");
    await pressButton("Remove");

    await screen.findByText("Vera Viewer");
    await waitFor(() => expect(screen.queryByText("Eddie Editor")).toBeNull());
  });

  it("does not offer the only owner to leave the site", async () => {
    await renderSharedSite();

    await pressTab("Settings");

    await screen.findByText("Delete this site");
    expect(screen.queryByText("Leave this site")).toBeNull();
  });

  it("lets an editor leave the site", async () => {
    await renderSharedSite({ role: "editor" });

    await openSetting("Leave this site");
    await pressButton("Leave site");

    expect(await screen.findByText("Create your first site")).toBeOnTheScreen();
  });
});

describe("the account", () => {
  it("changes its name in the member list", async () => {
    await renderSharedSite();
    await openSetting(/Olivia Owner/);

    await pressButton(/^Name/);
    await fillField("Your name", "Olivia Hart");
    await pressButton("Save");
    await pressButton("Go back");
    await pressButton(/^Members/);

    expect(await screen.findByText("Olivia Hart (you)")).toBeOnTheScreen();
  });

  it("refuses a password of 7 characters", async () => {
    await renderSharedSite();
    await openSetting(/Olivia Owner/);
    await pressButton(/^Password/);

    await fillField("New password", "1234567");
    await pressButton("Save password");

    expect(
      await screen.findByText("Use 8 characters or more."),
    ).toBeOnTheScreen();
  });

  it("leaves no token on the phone after signing out", async () => {
    const { services } = await renderSharedSite();

    await openSetting("Sign out");
    await screen.findByText("Sign out?");
    await pressButton("Sign out");

    await screen.findByLabelText("Work e-mail");
    expect(services.tokenStore.tokens.size).toBe(0);
  });
});

describe("the trash", () => {
  async function openTrash(dayCount: number, role: "owner" | "viewer") {
    const services = createFakeServices();
    const siteStore = await seedLocalSite(services, [FMEA], { role });
    await siteStore.writeRecords([{ kind: "delete", id: FMEA_ID }]);
    services.clock.advanceTime(dayCount * MS_PER_DAY + MS_PER_HOUR);
    renderApp(services);
    await openSetting(/^Trash/);
  }

  it("has 2 days left for a record deleted 28 days ago", async () => {
    await openTrash(28, "owner");

    expect(await screen.findByText("2 days left")).toBeOnTheScreen();
  });

  it("no longer has a record deleted 30 days ago", async () => {
    await openTrash(30, "owner");

    expect(await screen.findByText("The trash is empty")).toBeOnTheScreen();
  });

  it("offers a viewer no Restore", async () => {
    await openTrash(1, "viewer");

    await screen.findByText("Gearbox assembly");
    expect(screen.queryByRole("button", { name: /Restore/ })).toBeNull();
  });
});

it("continues sharing a site after the sign-in that it needed", async () => {
  const services = createFakeServices();
  const server = createInMemoryServer(services);
  services.httpAdapter = server.httpAdapter;
  server.addUser({ email: "dana@harbour.test", name: "Dana Okafor" });
  await renderLocalSite({ services });
  await openSetting("Share this site");

  await fillField("Work e-mail", "dana@harbour.test");
  await pressButton("Send me a code");
  await fillField("6-digit code", TEST_SIGN_IN_CODE);

  expect(
    await screen.findByRole("button", { name: "Share site" }),
  ).toBeOnTheScreen();
});
