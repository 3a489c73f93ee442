import type { Page } from "@playwright/test";

import { TEST_LOGINS } from "@/dev/testLogins";

import { saveReport } from "./saveReport";
import { pressButton, pressRadio } from "../support/screen";
import { signIn, waitUntilSynced } from "../support/session";
import { test } from "../support/test";
import { DEMO_PATHS } from "../tour/demoPaths";
import {
  ALTERNATE_VIEWS,
  type DemoView,
  ROUTE_VIEWS,
  SIGNED_VIEWS,
} from "../tour/demoViews";
import { openView } from "../tour/openView";

const REPORT_NAMES = [
  "EightD-signed",
  "EightD-proof",
  "EightDList",
  "A3",
  "A3-signed",
  "Rca",
  "Rca-whys",
  "Fmea",
  "Characteristic",
  "Msa",
  "Shift",
  "Oee",
  "LotoProcedure",
  "LotoRun-signed",
  "FiveS",
  "Vsm",
  "Kaizen",
  "Machine",
  "Work",
];
const REPORT_VIEWS: DemoView[] = [
  ...[...ROUTE_VIEWS, ...ALTERNATE_VIEWS, ...SIGNED_VIEWS]
    .filter(({ name }) => REPORT_NAMES.includes(name))
    .map((view) => ({ ...view, presses: ["Export"] })),
  {
    name: "EightD-interim",
    path: DEMO_PATHS.EightD,
    presses: ["More", "Export D0 to D3 only"],
  },
  { name: "Labels", path: DEMO_PATHS.Machines, presses: ["Print labels"] },
];

async function printReports(phone: Page, variant: string) {
  for (const view of REPORT_VIEWS) {
    await openView(phone, view);
    await saveReport(phone, variant, view.name);
  }
}

async function setPaperSize(phone: Page, label: string) {
  await openView(phone, { name: "Settings", path: DEMO_PATHS.Settings });
  await pressButton(phone, /^Paper size/);
  await pressRadio(phone, label);
  await waitUntilSynced(phone);
}

test("every PDF, on Letter and A4", async ({ openPhone }) => {
  const phone = await openPhone();
  await signIn(phone, TEST_LOGINS.owner);
  await setPaperSize(phone, "Letter");
  await printReports(phone, "pdf-letter");
  await setPaperSize(phone, "A4");
  await printReports(phone, "pdf-a4");
});
