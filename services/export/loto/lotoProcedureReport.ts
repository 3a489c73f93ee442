import {
  getReviewDate,
  lotoProcedureDefinition,
  type ProcedureTree,
} from "@/services/tools/loto/lotoProcedureDefinition";
import { formatStepSource } from "@/services/tools/loto/procedureText";
import { formatDate } from "@/utils/dates";
import { listDescendants, listPartChildren } from "@/utils/recordTree";

import type { Sheet } from "../excel/types";
import { html } from "../html";
import { renderParagraph, renderPill, renderSection } from "../pdf/parts";
import { renderTable } from "../pdf/renderTable";
import type { PdfDocument } from "../pdf/types";
import type { ExportContext, ReportDefinition } from "../types";
import { buildPlacardCss } from "./buildPlacardCss";
import { buildEnergySheet, renderEnergySources } from "./energySourceExports";

const RELEASE_TEXT =
  "Take tools out and refit guards. Check that everyone is clear. Each person removes their own lock. Undo the steps from last to first. Tell everyone affected before the equipment starts.";

async function loadReferenceUri(
  tree: ProcedureTree,
  stepId: string,
  context: ExportContext,
): Promise<string | null> {
  const part = { parentId: tree.root.id, fieldKey: stepId };
  const files = await context.loadAttachments(
    listPartChildren(tree, "attachment", part),
  );
  return files.find((file) => file.kind === "photo")?.dataUri ?? null;
}

async function buildPlacard(
  tree: ProcedureTree,
  context: ExportContext,
): Promise<PdfDocument> {
  const { data } = tree.root;
  const referenceUris = await Promise.all(
    data.steps.map(({ id }) => loadReferenceUri(tree, id, context)),
  );
  const rows = data.steps.map((step, index) => [
    html`<b>${index + 1}</b>`,
    html`<b>${step.text}</b>`,
    formatStepSource(data, step),
    step.requiresPhoto && renderPill("Photo", "info"),
    referenceUris[index] &&
      html`<img class="reference" src="${referenceUris[index]}" alt="" />`,
  ]);
  const columns = [
    { header: "Step", widthPercent: 7 },
    { header: "What to do" },
    { header: "Isolates", widthPercent: 26 },
    { header: "Evidence", widthPercent: 11 },
    { header: "Picture", widthPercent: 17 },
  ];
  const reviewDate = formatDate(getReviewDate(tree, context.site.timezone));
  return {
    title: lotoProcedureDefinition.getTitle(tree),
    subtitle: "Lockout/tagout procedure",
    orientation: "portrait",
    isCompact: true,
    extraCss: buildPlacardCss(data, {
      pictureCount: referenceUris.filter(Boolean).length,
      signatureCount: listDescendants(tree, "signature").length,
    }),
    body: [
      html`<div class="danger-band block">
        <b>DANGER</b>
        <span>Lock out and verify zero energy before any work.</span>
      </div>`,
      renderEnergySources(data.energySources),
      renderSection(
        "Lockout steps",
        renderTable({ columns, rows }),
        `Yearly review due ${reviewDate}`,
      ),
      renderSection("To release", renderParagraph(RELEASE_TEXT)),
    ],
  };
}

function buildSheets({ root: { data } }: ProcedureTree): Sheet[] {
  return [
    {
      name: "Steps",
      columns: [
        { header: "Step", width: 6, type: "number" },
        { header: "What to do", width: 60, type: "text" },
        { header: "Isolates", width: 40, type: "text" },
        { header: "Photo required", width: 14, type: "text" },
      ],
      rows: data.steps.map((step, index) => [
        index + 1,
        step.text,
        formatStepSource(data, step),
        step.requiresPhoto ? "Yes" : "No",
      ]),
    },
    buildEnergySheet(data.energySources),
  ];
}

export const lotoProcedureReport: ReportDefinition<"loto_procedure"> = {
  buildPdf: buildPlacard,
  buildSheets,
};
