import type { Page } from "@playwright/test";

import { getField } from "./screen";

/** Fills the open subgroup form, from Reading 1 on. */
export async function fillReadings(
  phone: Page,
  readings: (number | string)[],
): Promise<void> {
  for (const [index, reading] of readings.entries()) {
    await getField(phone, `Reading ${index + 1}`).fill(String(reading));
  }
}
