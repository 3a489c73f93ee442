import type { Page } from "@playwright/test";

import { readExportedPdf, readExportedWorkbook } from "./support/exports";
import { getButton, getField, openTool, pressButton } from "./support/screen";
import { startOfflineSite } from "./support/session";
import { expect, test } from "./support/test";

interface StepInput {
  name: string;
  cycleMin: string;
  waitHours: string;
  isValueAdding: boolean;
}

const MILL = {
  name: "Mill",
  cycleMin: "5",
  waitHours: "",
  isValueAdding: true,
};
const INSPECT = {
  name: "Inspect",
  cycleMin: "3",
  waitHours: "4,5",
  isValueAdding: false,
};
const ASSEMBLE = {
  name: "Assemble",
  cycleMin: "4",
  waitHours: "2.8",
  isValueAdding: true,
};

async function fillDuration(
  phone: Page,
  label: string,
  amount: string,
  unit: string,
) {
  await getField(phone, label).fill(amount);
  await phone
    .getByRole("group", { name: `${label} unit` })
    .getByRole("tab", { name: unit, exact: true })
    .click();
}

async function createMap(phone: Page, steps: StepInput[]) {
  await startOfflineSite(phone);
  await openTool(phone, "VSM");
  await pressButton(phone, "New map");
  await getField(phone, "Name").fill("Gearbox housing");
  await pressButton(phone, "Create map");
  for (const { name, cycleMin, waitHours, isValueAdding } of steps) {
    await pressButton(phone, "Add step");
    await getField(phone, "Step name").fill(name);
    await fillDuration(phone, "Cycle time", cycleMin, "min");
    await fillDuration(phone, "Wait before this step", waitHours, "h");
    await phone
      .getByRole("checkbox", { name: "Adds value" })
      .setChecked(isValueAdding);
    await pressButton(phone, "Save step");
    await expect(getButton(phone, new RegExp(`^${name}`))).toBeVisible();
  }
}

// Lead time: 5 + 3 + 4 + 270 + 168 = 450 min. Value-adding: 5 + 4 = 9 min, which is 2%.
test("the screen, the workbook and the PDF show the calculated totals", async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await createMap(phone, [MILL, INSPECT, ASSEMBLE]);

  for (const name of [
    "Lead time 7.5 h",
    "Adds value 9 min",
    "Efficiency 2.0%",
  ]) {
    await expect(phone.getByRole("group", { name })).toBeVisible();
  }
  await pressButton(phone, "Export");
  expect((await readExportedWorkbook(phone)).Totals).toMatchObject([
    { "Lead time (s)": 27_000, "Adds value (s)": 540, Efficiency: 0.02 },
  ]);
  await pressButton(phone, "Export");
  expect((await readExportedPdf(phone)).text).toMatch(/7\.5 h.*9 min.*2\.0%/);
});

test("dragging a step's handle reorders the flow", async ({ openPhone }) => {
  const phone = await openPhone();
  await createMap(phone, [MILL, INSPECT]);

  await getButton(phone, "Move Mill").dragTo(getButton(phone, "Move Inspect"), {
    steps: 10,
    force: true,
  });

  await expect(
    phone.getByRole("img", { name: /^Flow: Inspect.*; Mill/ }),
  ).toBeVisible();
  await expect(phone.getByRole("dialog")).toBeHidden();
});
