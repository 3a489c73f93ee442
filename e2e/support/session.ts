import type { Page } from "@playwright/test";

import { TEST_SIGN_IN_CODE } from "@/dev/testLogins";

import { addMember, type TestSite } from "./api";
import { getButton, getField, pressButton } from "./screen";
import { expect } from "./test";

async function waitForHome(phone: Page): Promise<void> {
  await expect(phone.getByRole("tab", { name: "Home" })).toBeVisible();
}

/** Goes from the sign-in screen to Home of a new local-only site. */
export async function startOfflineSite(phone: Page): Promise<void> {
  await pressButton(phone, "Continue offline");
  await pressButton(phone, "New site");
  await getField(phone, "Site name").fill("Harbour works");
  await getField(phone, "Your name").fill("Olivia Owner");
  await pressButton(phone, "Create site");
  await waitForHome(phone);
}

export async function waitUntilSynced(phone: Page): Promise<void> {
  await expect(getButton(phone, /Synced/)).toBeVisible();
}

export async function enterSignInCode(
  phone: Page,
  email: string,
): Promise<void> {
  await getField(phone, "Work e-mail").fill(email);
  await pressButton(phone, "Send me a code");
  await getField(phone, "6-digit code").fill(TEST_SIGN_IN_CODE);
}

/** Goes from the sign-in screen to Home of the account's only site, fully synced. */
export async function signIn(
  phone: Page,
  { email }: { email: string },
): Promise<void> {
  await enterSignInCode(phone, email);
  await waitForHome(phone);
  await waitUntilSynced(phone);
}

/** Adds the editor Eddie Editor to `site`. Returns the owner's phone and the editor's, both on Home. */
export async function signInOwnerAndEditor(
  openPhone: () => Promise<Page>,
  site: TestSite,
): Promise<[Page, Page]> {
  const editor = await addMember(site, "Eddie Editor", "editor");
  const [ownerPhone, editorPhone] = [await openPhone(), await openPhone()];
  await Promise.all([
    signIn(ownerPhone, site.owner),
    signIn(editorPhone, editor),
  ]);
  return [ownerPhone, editorPhone];
}
