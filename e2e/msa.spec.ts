import type { Page } from "@playwright/test";

import { readExportedPdf, readExportedWorkbook } from "./support/exports";
import {
  getField,
  getText,
  openTool,
  pressButton,
  pressRadio,
} from "./support/screen";
import { startOfflineSite } from "./support/session";
import { expect, test } from "./support/test";

async function enterRound(phone: Page, heading: string, readings: string[]) {
  await expect(getText(phone, heading)).toBeVisible();
  for (const [partIndex, reading] of readings.entries()) {
    const field = getField(phone, `Part ${partIndex + 1}`);
    await expect(field).toHaveValue("");
    await field.fill(reading);
    await field.press("Enter");
  }
}

test("a study goes from setup to its verdict and both reports", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await startOfflineSite(phone);
  await openTool(phone, "Gage R&R");
  await pressButton(phone, "New study");
  await getField(phone, "Gauge").fill("Bore gauge BG-07");
  await getField(phone, "Tolerance").fill("5");
  await getField(phone, "Operator A").fill("Marek");
  for (const size of ["Parts: 10", "Operators: 3", "Trials: 3"]) {
    await pressButton(phone, size);
    await pressRadio(phone, "2");
    await expect(phone.getByRole("button", { name: size })).toBeHidden();
  }

  await pressButton(phone, "Enter readings");
  await enterRound(phone, "Marek, trial 1", ["-1,0", "0"]);
  await enterRound(phone, "Operator B, trial 1", ["-0.7", "0.3"]);
  await enterRound(phone, "Marek, trial 2", ["-0.8", "0,2"]);
  await enterRound(phone, "Operator B, trial 2", ["-0.5", "0.5"]);

  // EV 0.177 and AV 0.193 give GRR 0.262, and 6 × 0.262 / 5 is 31.4%.
  await expect(getText(phone, "31.4%")).toBeVisible();
  await expect(getText(phone, /^Do not rely on it yet/)).toBeVisible();

  await pressButton(phone, "Export");
  const workbook = await readExportedWorkbook(phone);
  expect(workbook.Readings?.[0]).toEqual({
    Operator: "Marek",
    Part: 1,
    "Trial 1": -1,
    "Trial 2": -0.8,
  });

  await pressButton(phone, "Export");
  expect((await readExportedPdf(phone)).text).toContain("31.4%");
});
