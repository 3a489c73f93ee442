import { act, screen } from "@testing-library/react-native";

import { renderSharedSite } from "@/testing/renderSharedSite";
import { pressButton } from "@/testing/screenActions";

async function openMissingSite(role: "owner" | "editor") {
  const site = await renderSharedSite({
    role,
    records: [{ type: "fmea", data: { title: "Gearbox", scope: "" } }],
  });
  await act(async () => site.server.eraseSite(site.siteId));
  await pressButton("Sync status: Not synced");
  return site;
}

it("lets an owner send back a site that the server has lost", async () => {
  const { server, siteId } = await openMissingSite("owner");

  await pressButton("Send the site back");

  expect(await screen.findByText("Everything is synced")).toBeVisible();
  expect(server.listRecords(siteId)).toMatchObject([
    { data: { title: "Gearbox" } },
  ]);
});

it("tells an editor to ask for a new invite", async () => {
  await openMissingSite("editor");

  expect(await screen.findByText(/Ask an owner to invite you/)).toBeVisible();
  expect(screen.queryByText("Send the site back")).toBeNull();
});

it("removes the site from the phone after a confirmation", async () => {
  await openMissingSite("editor");

  await pressButton("Remove from this phone");
  await pressButton("Remove for good");

  expect(
    await screen.findByText("Harbour works is no longer on this phone."),
  ).toBeOnTheScreen();
});
