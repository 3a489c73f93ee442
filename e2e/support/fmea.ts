import type { Page } from "@playwright/test";

import { getButton, getField, openTool, pressButton } from "./screen";
import { expect } from "./test";

/** Goes from Home to a new, empty FMEA. */
export async function createFmea(
  phone: Page,
  title = "Gearbox assembly",
): Promise<void> {
  await openTool(phone, "FMEA");
  await pressButton(phone, "New FMEA");
  await getField(phone, "Title").fill(title);
  await pressButton(phone, "Create FMEA");
  await expect(getButton(phone, "Add failure mode")).toBeVisible();
}
