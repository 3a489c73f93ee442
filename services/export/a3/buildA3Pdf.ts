import { A3_SECTION_KEYS, type A3SectionKey } from "@taktwell/domain";

import { SIGNATURE_TYPE_LABELS } from "@/config/signatures";
import { A3_SECTIONS } from "@/config/tools/a3Labels";
import { a3Definition } from "@/services/tools/a3/a3Definition";
import type { RecordData, RecordTree } from "@/types/records";
import {
  findLinkedTree,
  listDescendants,
  listPartChildren,
} from "@/utils/recordTree";

import { renderActions } from "../actionExports";
import { type Content, html } from "../html";
import { renderColumns, renderParagraph, renderSection } from "../pdf/parts";
import { renderPhotoGrid } from "../pdf/renderPhotoGrid";
import type { PdfDocument } from "../pdf/types";
import { renderFishbone } from "../rca/renderAnalysis";
import type { ExportContext } from "../types";
import { A3_COLUMNS, A3_CSS, PHOTO_COLUMN_COUNT } from "./a3Layout";
import {
  estimateColumnSize,
  findOverflowingSections,
} from "./findOverflowingSections";
import { listAnalysisLines } from "./listAnalysisLines";

/** Absorbs the error of the estimate, so that filling the page cannot overflow it. */
const PAGE_FILL_TOLERANCE_PT = 20;

function renderCompactAnalysis(analysis: RecordData<"rca">): Content {
  const lines = listAnalysisLines(analysis).map(
    ({ label, text }) => html`<p><b>${label}</b> ${text}</p>`,
  );
  return [
    analysis.mode === "fishbone" && renderFishbone(analysis),
    lines.length > 0 && html`<div class="block">${lines}</div>`,
  ];
}

async function renderA3Section(
  tree: RecordTree<"report_a3">,
  sectionKey: A3SectionKey,
  context: ExportContext,
): Promise<Content> {
  const { id, data } = tree.root;
  const text = data.sections[sectionKey].trim();
  const part = { parentId: id, fieldKey: sectionKey };
  const actions = listPartChildren(tree, "action", part);
  const photos = await context.loadAttachments(
    listPartChildren(tree, "attachment", part),
  );
  const analysisTree =
    sectionKey === "rootCause" && findLinkedTree(tree, "rca", data.linkedRcaId);
  const parts = [
    text !== "" && renderParagraph(text),
    analysisTree && renderCompactAnalysis(analysisTree.root.data),
    actions.length > 0 && renderActions(actions, context),
    photos.length > 0 && renderPhotoGrid(photos, PHOTO_COLUMN_COUNT),
  ];
  return renderSection(
    `${A3_SECTION_KEYS.indexOf(sectionKey) + 1}. ${A3_SECTIONS[sectionKey].label}`,
    parts.some(Boolean) ? parts : renderParagraph(null),
  );
}

/** Occupies the space of the signature panels, so that signing never adds a page. */
function renderSignatureLines(): Content {
  const lines = [
    SIGNATURE_TYPE_LABELS.prepared,
    SIGNATURE_TYPE_LABELS.approved,
  ].map((label) => html`<p class="label">${label} by, date</p>`);
  return html`<div class="unbroken">
    ${renderSection("Signatures", html`<div class="columns signature-lines block">${lines}</div>`)}
  </div>`;
}

/** Spreads the sections of a report that fits over the height of the page. */
function buildPageFillCss(
  tree: RecordTree<"report_a3">,
  { site }: ExportContext,
): string {
  if (findOverflowingSections(tree, site).length > 0) return "";
  const heightPt = Math.floor(
    estimateColumnSize(tree, site).height - PAGE_FILL_TOLERANCE_PT,
  );
  return `main > .columns > div { display: grid; grid-template-columns: minmax(0, 1fr); min-height: ${heightPt}pt; }`;
}

export async function buildA3Pdf(
  tree: RecordTree<"report_a3">,
  context: ExportContext,
): Promise<PdfDocument> {
  const columns = await Promise.all(
    A3_COLUMNS.map((sectionKeys) =>
      Promise.all(
        sectionKeys.map((key) => renderA3Section(tree, key, context)),
      ),
    ),
  );
  return {
    title: a3Definition.getTitle(tree),
    subtitle: "A3 report",
    orientation: "landscape",
    isCompact: true,
    body: [
      renderColumns(columns),
      listDescendants(tree, "signature").length === 0 && renderSignatureLines(),
    ],
    extraCss: A3_CSS + buildPageFillCss(tree, context),
  };
}
