import type { Locator, Page } from "@playwright/test";

// Screens below the top of the stack stay in the page, so text is filtered by visibility.

export function getButton(
  phone: Page | Locator,
  name: string | RegExp,
): Locator {
  return phone.getByRole("button", { name, exact: true });
}

export function getField(phone: Page | Locator, label: string): Locator {
  return phone.getByRole("textbox", { name: label, exact: true });
}

export function getText(phone: Page | Locator, text: string | RegExp): Locator {
  return phone.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressButton(
  phone: Page | Locator,
  name: string | RegExp,
): Promise<void> {
  await getButton(phone, name).click();
}

export async function pressRadio(phone: Page, name: string): Promise<void> {
  await phone.getByRole("radio", { name, exact: true }).click();
}

/** Serves both the bottom tabs and a segmented control. */
export async function pressTab(
  phone: Page,
  name: string | RegExp,
): Promise<void> {
  await phone.getByRole("tab", { name, exact: true }).click();
}

/** Presses a Home tile, whose name ends in its count when it has open records. */
export async function openTool(phone: Page, label: string): Promise<void> {
  await pressButton(phone, new RegExp(`^${label}(, \\d+ open)?$`));
}
