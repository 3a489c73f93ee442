import { createFakeServices } from "@/testing/createFakeServices";
import { seedLocalSite } from "@/testing/seedLocalSite";

import { html } from "./html";
import { type ExportStep, shareExport } from "./shareExport";
import type { Exportable, ExportFormat } from "./types";

const EXPORTABLE: Exportable = {
  fileNameParts: ["Readings"],
  buildPdf: () => ({
    title: "Readings",
    subtitle: "",
    orientation: "portrait",
    body: html`<p>1</p>`,
  }),
  buildSheets: () => [
    {
      name: "Readings",
      columns: [{ header: "Value", width: 10, type: "number" }],
      rows: [[1], [2]],
    },
  ],
};

async function listSteps(format: ExportFormat): Promise<string[]> {
  const services = createFakeServices();
  const { site, records } = await seedLocalSite(services, []);
  const steps: ExportStep[] = [];
  const context = {
    site,
    records,
    nowMs: 0,
    getMemberName: () => null,
    loadAttachments: async () => [],
  };
  await shareExport(services, EXPORTABLE, format, context, async (step) => {
    steps.push(step);
  });
  return steps.map((step) => `${step.number}/${step.stepCount} ${step.label}`);
}

it("reports each step of a workbook, with its row count", async () => {
  expect(await listSteps("xlsx")).toEqual([
    "1/3 Collecting the data",
    "2/3 Adding 2 rows",
    "3/3 Saving the workbook",
  ]);
});

it("reports each step of a PDF", async () => {
  expect(await listSteps("pdf")).toEqual([
    "1/2 Laying out the report",
    "2/2 Saving the PDF",
  ]);
});
