import { join } from "node:path";

import type { FileChooser, Locator, Page } from "@playwright/test";

import { pressButton } from "./screen";
import { expect } from "./test";

export function getDemoPhotoPath(name: string): string {
  return join(__dirname, "../../dev/demo/photos", `${name}.jpg`);
}

/** Presses a button that opens the camera or a picker, and answers with `file`. */
export async function chooseFile(
  phone: Page,
  buttonName: string,
  file: Parameters<FileChooser["setFiles"]>[0],
): Promise<void> {
  const fileChooser = phone.waitForEvent("filechooser");
  await pressButton(phone, buttonName);
  await (await fileChooser).setFiles(file);
}

export async function waitUntilImageLoaded(image: Locator): Promise<void> {
  await expect
    .poll(() =>
      image.evaluate((element: HTMLImageElement) => element.naturalWidth),
    )
    .toBeGreaterThan(0);
}
