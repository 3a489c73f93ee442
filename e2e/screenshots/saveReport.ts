import { execFileSync, spawnSync } from "node:child_process";
import { copyFileSync, mkdirSync } from "node:fs";
import { join } from "node:path";

import type { Page } from "@playwright/test";

import { OUTPUT_DIRECTORY } from "./captureScreen";
import { readExportedPdf } from "../support/exports";
import { test } from "../support/test";

const HAS_PDFTOPPM = spawnSync("pdftoppm", ["-v"]).error === undefined;

/** Saves the PDF of the open export sheet and, when pdftoppm is installed, a PNG of each page. */
export async function saveReport(phone: Page, variant: string, name: string) {
  await readExportedPdf(phone, name);
  const directory = join(OUTPUT_DIRECTORY, variant);
  mkdirSync(directory, { recursive: true });
  const basePath = join(directory, name);
  const pdfPath = `${basePath}.pdf`;
  copyFileSync(test.info().outputPath(`${name}.pdf`), pdfPath);
  if (HAS_PDFTOPPM) {
    execFileSync("pdftoppm", ["-r", "70", "-png", pdfPath, basePath]);
  }
}
