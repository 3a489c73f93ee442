import { randomUUID } from "node:crypto";

import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import {
  buildAlertingChart,
  buildMachine,
  buildOpenAction,
} from "@/testing/homeRecords";
import {
  buildCharacteristic,
  buildSubgroups,
  HIGH_READINGS,
} from "@/testing/spcBuilders";
import type { NewRecord } from "@/types/records";

import { createSharedSite, seedRecords } from "./support/api";
import {
  getButton,
  getField,
  getText,
  openTool,
  pressButton,
  pressTab,
} from "./support/screen";
import { signIn, startOfflineSite } from "./support/session";
import { fillReadings } from "./support/spc";
import { expect, test } from "./support/test";

function buildReport(id: string, title: string): NewRecord {
  return { type: "report_8d", id, data: buildEightD({ title }) };
}

test("check 3: a mean above the frozen limit raises an alert on Home, which opens the chart", async ({
  openPhone,
}) => {
  const site = await createSharedSite([
    buildCharacteristic(),
    ...buildSubgroups(20),
  ]);
  const phone = await openPhone();
  await signIn(phone, site.owner);
  await expect(getButton(phone, "0 SPC alerts")).toBeVisible();

  await openTool(phone, "SPC");
  await pressButton(phone, /Bore diameter/);
  await pressButton(phone, "Freeze limits");
  await pressButton(phone, "Add subgroup");
  await fillReadings(phone, HIGH_READINGS);
  await pressButton(phone, "Save");
  await expect(getButton(phone, /^Out of control/)).toBeVisible();
  await pressButton(phone, "Go back");
  await pressButton(phone, "Go back");

  await expect(getButton(phone, "SPC, 1 open")).toBeVisible();
  await pressButton(phone, "1 SPC alert");
  await expect(
    getButton(phone, /^Out of control.*above the upper control limit/),
  ).toBeVisible();
});

test("each card counts the known records, opens them, and follows a colleague's change", async ({
  openPhone,
}) => {
  const site = await createSharedSite();
  const [machineId, reportId] = [randomUUID(), randomUUID()];
  await seedRecords(site, [
    buildMachine(machineId, "Mill 2"),
    {
      type: "shift_log",
      parentId: machineId,
      data: {
        start: "2026-01-12T06:00:00.000Z",
        end: "2026-01-12T14:00:00.000Z",
        plannedMin: 480,
        idealCycleSec: 30,
        totalCount: 720,
        goodCount: 672,
        state: "closed",
      },
    },
    buildReport(reportId, "Oil leak"),
    buildReport(randomUUID(), "Cracked housing"),
    ...buildAlertingChart(randomUUID(), { name: "Bore diameter" }),
    ...buildAlertingChart(randomUUID(), { name: "Shaft runout" }),
    buildCharacteristic({ name: "Paint thickness" }, randomUUID()),
    buildOpenAction(reportId, { text: "Sort lot 2291", due: "2026-01-11" }),
    buildOpenAction(reportId, { text: "Call the buyer", due: "2026-01-12" }),
    buildOpenAction(reportId, { due: "2026-01-05", status: "done" }),
    {
      type: "approval",
      parentId: reportId,
      data: {
        approverId: site.owner.memberId,
        signedSections: null,
        message: "Please check the containment",
        status: "pending",
      },
    },
  ]);
  const phone = await openPhone();
  await phone.clock.setFixedTime("2026-01-12T15:00:00.000Z");
  await signIn(phone, site.owner);

  // 672 good parts at 30 s fill 336 of the 480 planned minutes.
  await expect(getButton(phone, /Today's OEE.*70\.0%/)).toBeVisible();
  await expect(getButton(phone, "8D, 2 open")).toBeVisible();
  await expect(getButton(phone, "FMEA")).toBeVisible();

  await pressButton(phone, "2 SPC alerts");
  await expect(getButton(phone, /^SPC-/)).toHaveCount(2);
  await pressButton(phone, "Go back");

  await pressButton(phone, "1 Overdue");
  await expect(getText(phone, "Sort lot 2291")).toBeVisible();
  await expect(getText(phone, "Call the buyer")).toBeHidden();
  await pressTab(phone, "Home");

  await pressButton(phone, "1 To sign");
  await expect(getText(phone, /Please check the containment/)).toBeVisible();
  await pressTab(phone, "Home");

  await seedRecords(site, [buildOpenAction(reportId, { due: "2026-01-02" })]);
  await expect(getButton(phone, "2 Overdue")).toBeVisible();
});

test("a new site starts with a first machine, which search then finds", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await startOfflineSite(phone);

  await pressButton(phone, /^Add a machine/);
  await getField(phone, "Name").fill("Öl press");
  await getField(phone, "Ideal cycle").fill("30");
  await pressButton(phone, "Add machine");
  await pressButton(phone, "Go back");
  await expect(getButton(phone, /Today's OEE/)).toBeVisible();

  await pressButton(phone, "Search all tools");
  await getField(phone, "Text or report number").fill("lathe");
  await expect(getText(phone, "No matches")).toBeVisible();
  await getField(phone, "Text or report number").fill("ol PRESS");
  await pressButton(phone, /Öl press/);
  await expect(getButton(phone, "Start shift")).toBeVisible();
});
