import type { Page } from "@playwright/test";

import { getField, pressButton } from "./screen";
import { expect } from "./test";

const STROKE_POINT_COUNT = 40;

/** Draws one looping stroke on the open pad. */
async function drawSignature(phone: Page): Promise<void> {
  const pad = phone.getByRole("img", { name: "Signature pad" });
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) throw new Error("the signature pad has no bounding box");
  for (let index = 0; index < STROKE_POINT_COUNT; index += 1) {
    const progress = index / STROKE_POINT_COUNT;
    const angle = progress * 8 * Math.PI;
    await phone.mouse.move(
      box.x + box.width * (0.15 + 0.7 * progress + 0.05 * Math.cos(angle)),
      box.y + box.height * (0.5 + 0.2 * (1 - progress) * Math.sin(angle)),
    );
    if (index === 0) await phone.mouse.down();
  }
  await phone.mouse.up();
}

/** Enters the role, draws, confirms, and waits for the pad to close. */
export async function confirmSignature(
  phone: Page,
  role = "Quality engineer",
): Promise<void> {
  await getField(phone, "Role").fill(role);
  await drawSignature(phone);
  await pressButton(phone, "Confirm signature");
  await expect(phone.getByRole("img", { name: "Signature pad" })).toBeHidden();
}
