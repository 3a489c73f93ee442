import { execFileSync, spawnSync } from "node:child_process";
import { copyFileSync, mkdirSync } from "node:fs";
import { join } from "node:path";

import type { Page } from "@playwright/test";

import { TEST_LOGINS } from "@/dev/testLogins";

import { OUTPUT_DIRECTORY } from "./captureScreen";
import { readExportedPdf } from "../support/exports";
import { pressButton, pressRadio } from "../support/screen";
import { signIn, waitUntilSynced } from "../support/session";
import { test } from "../support/test";
import { DEMO_PATHS } from "../tour/demoPaths";
import { ROUTE_VIEWS, SIGNED_VIEWS } from "../tour/demoViews";
import { openView } from "../tour/openView";

const HAS_PDFTOPPM = spawnSync("pdftoppm", ["-v"]).error === undefined;
const REPORT_NAMES = [
  "EightD-signed",
  "A3-signed",
  "Rca",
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
];
const REPORT_VIEWS = [...ROUTE_VIEWS, ...SIGNED_VIEWS].filter(({ name }) =>
  REPORT_NAMES.includes(name),
);

async function printReports(phone: Page, variant: string) {
  const directory = join(OUTPUT_DIRECTORY, variant);
  mkdirSync(directory, { recursive: true });
  for (const view of REPORT_VIEWS) {
    await openView(phone, { ...view, presses: ["Export"] });
    await readExportedPdf(phone, view.name);
    const basePath = join(directory, view.name);
    const pdfPath = `${basePath}.pdf`;
    copyFileSync(test.info().outputPath(`${view.name}.pdf`), pdfPath);
    if (HAS_PDFTOPPM) {
      execFileSync("pdftoppm", ["-r", "70", "-png", pdfPath, basePath]);
    }
  }
}

async function setPaperSize(phone: Page, label: string) {
  await openView(phone, { name: "Settings", path: DEMO_PATHS.Settings });
  await pressButton(phone, /^Paper size/);
  await pressRadio(phone, label);
  await waitUntilSynced(phone);
}

test("every tool's PDF, on Letter and A4", async ({ openPhone }) => {
  const phone = await openPhone();
  await signIn(phone, TEST_LOGINS.owner);
  await setPaperSize(phone, "Letter");
  await printReports(phone, "pdf-letter");
  await setPaperSize(phone, "A4");
  await printReports(phone, "pdf-a4");
});
