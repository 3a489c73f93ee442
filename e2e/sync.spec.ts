import type { Page } from "@playwright/test";

import { buildFmeaRecords } from "@/testing/fmeaRecords";

import { addMember, createSharedSite } from "./support/api";
import {
  chooseFile,
  getDemoPhotoPath,
  waitUntilImageLoaded,
} from "./support/files";
import {
  getButton,
  getField,
  getText,
  openTool,
  pressButton,
} from "./support/screen";
import { signIn, waitUntilSynced } from "./support/session";
import { expect, test } from "./support/test";

async function openRow(phone: Page) {
  await openTool(phone, "FMEA");
  await pressButton(phone, /Gearbox assembly/);
  await pressButton(phone, /Torque too low/);
}

async function returnHome(phone: Page) {
  await pressButton(phone, "Done");
  await pressButton(phone, "Go back");
  await pressButton(phone, "Go back");
}

/** Opens one FMEA row on the owner's phone, and on an editor's phone that then goes offline. */
async function openRowOnTwoPhones(openPhone: () => Promise<Page>) {
  const site = await createSharedSite(buildFmeaRecords());
  const editor = await addMember(site, "Eddie Editor", "editor");
  const [ownerPhone, editorPhone] = await Promise.all([
    openPhone(),
    openPhone(),
  ]);
  await Promise.all([
    signIn(ownerPhone, site.owner),
    signIn(editorPhone, editor),
  ]);
  await Promise.all([openRow(ownerPhone), openRow(editorPhone)]);
  await editorPhone.context().setOffline(true);
  return { site, editor, ownerPhone, editorPhone };
}

test("two phones merge their edits, and a replaced value can be restored", async ({
  openPhone,
}) => {
  const { ownerPhone, editorPhone } = await openRowOnTwoPhones(openPhone);
  await getField(editorPhone, "Effect").fill("Oil leak");
  await getField(editorPhone, "Cause").fill("Worn wrench");
  await returnHome(editorPhone);
  await expect(getButton(editorPhone, /1 waiting/)).toBeVisible();
  await getField(ownerPhone, "Current control").fill("Torque audit");
  await getField(ownerPhone, "Cause").fill("Wrong setting");
  await returnHome(ownerPhone);
  await waitUntilSynced(ownerPhone);
  await openRow(ownerPhone);

  await editorPhone.context().setOffline(false);

  await expect(getText(editorPhone, /changed the same thing/)).toBeVisible();
  await expect(getField(ownerPhone, "Effect")).toHaveValue("Oil leak");
  await expect(getText(ownerPhone, "Worn wrench")).toBeVisible();
  await openRow(editorPhone);
  await expect(getField(editorPhone, "Current control")).toHaveValue(
    "Torque audit",
  );
  await expect(getField(editorPhone, "Cause")).toHaveValue("Wrong setting");

  await pressButton(editorPhone, "Restore");

  await expect(getField(ownerPhone, "Cause")).toHaveValue("Worn wrench");
  await expect(getButton(ownerPhone, "Restore")).toBeHidden();
});

test("a demoted editor's offline write is rejected and stays readable", async ({
  openPhone,
}) => {
  const { site, editor, ownerPhone, editorPhone } =
    await openRowOnTwoPhones(openPhone);
  await getField(editorPhone, "Cause").fill("Worn wrench");
  await returnHome(editorPhone);
  await site.owner.client.patch(
    `/sites/${site.id}/members/${editor.memberId}`,
    { role: "viewer" },
  );

  await editorPhone.context().setOffline(false);

  await expect(getText(editorPhone, /A change was not saved/)).toBeVisible();
  await pressButton(editorPhone, /1 problem/);
  await expect(getText(editorPhone, "Worn wrench")).toBeVisible();
  await expect(getField(ownerPhone, "Cause")).toHaveValue("");
});

test("a photo taken offline arrives on the second phone", async ({
  openPhone,
}) => {
  const { ownerPhone, editorPhone } = await openRowOnTwoPhones(openPhone);
  await pressButton(editorPhone, "Add photo or file");
  await chooseFile(editorPhone, "Take photo", getDemoPhotoPath("housing-bore"));
  await expect(
    getButton(editorPhone, "Open photo 1, waiting to upload"),
  ).toBeVisible();

  await editorPhone.context().setOffline(false);

  await expect(getButton(editorPhone, "Open photo 1")).toBeVisible();
  const image = getButton(ownerPhone, "Open photo 1").locator("img");
  await waitUntilImageLoaded(image);
});
