import type { SpcChartName } from "@taktwell/domain";

import {
  describeFmeaUpdates,
  loadFmeaUpdates,
} from "@/services/links/fmeaUpdates";
import { loadFixProof, type ReportProof } from "@/services/proof/loadFixProof";
import {
  compareProofSides,
  describeProofProgress,
  explainProof,
  explainProofCapability,
  MISSING_CHARACTERISTIC_TEXT,
  PROOF_STATUSES,
  selectProofChart,
} from "@/services/proof/proofText";
import { createPointFormatter } from "@/services/tools/spc/createSpcFormatter";
import { describeControlChart } from "@/services/tools/spc/describeControlChart";
import { getChartConfig } from "@/services/tools/spc/spcText";
import type { RecordTree } from "@/types/records";
import { buildControlChart } from "@/utils/charts/controlChart";
import { formatDateTime } from "@/utils/dates";

import { type Content, html } from "../html";
import { renderCallout, renderParagraph, renderPill } from "../pdf/parts";
import { PDF_CHART_WIDTHS, renderDrawing } from "../pdf/renderDrawing";
import { renderTable } from "../pdf/renderTable";
import type { ExportContext } from "../types";

const PLOT_HEIGHTS = { location: 130, dispersion: 80 };

function renderChart(
  proof: ReportProof,
  chart: SpcChartName,
  timeZone: string,
): Content {
  const { data } = proof.characteristic;
  const { points, marker } = selectProofChart(proof);
  const title = getChartConfig(data)[chart]?.title;
  if (!title || points.length === 0) return null;
  const formatter = createPointFormatter(data, points);
  const drawing = buildControlChart({
    points,
    marker,
    chart,
    width: PDF_CHART_WIDTHS.portrait,
    plotHeight: PLOT_HEIGHTS[chart],
    formatValue: formatter.formatStatistic,
    formatTime: (instant) => formatDateTime(instant, timeZone),
  });
  return html`<div class="unbroken">
    <p class="block"><b>${title}</b></p>
    ${renderDrawing(drawing, describeControlChart(title, chart, points, formatter))}
  </div>`;
}

/** D6: the verdict, the chart and capability on both sides of the fix. */
export async function renderFixProof(
  tree: RecordTree<"report_8d">,
  { records, site }: ExportContext,
): Promise<Content> {
  if (!tree.root.data.proof) return null;
  const proof = await loadFixProof(records, tree);
  if (!proof) return renderParagraph(null, MISSING_CHARACTERISTIC_TEXT);

  const { label, tone } = PROOF_STATUSES[proof.status];
  const notes = [
    selectProofChart(proof).note,
    explainProofCapability(proof),
  ].filter(Boolean);
  const fixTime = formatDateTime(proof.plan.fixedAt, site.timezone);
  return [
    renderCallout(
      `${label}: ${describeProofProgress(proof)} of ${proof.characteristic.data.name} since the fix on ${fixTime}. ${explainProof(proof, site.timezone)}`,
      tone,
    ),
    renderChart(proof, "location", site.timezone),
    renderChart(proof, "dispersion", site.timezone),
    renderTable({
      columns: [
        { header: "Measure" },
        { header: "Before the fix", align: "right", widthPercent: 20 },
        { header: "After the fix", align: "right", widthPercent: 20 },
      ],
      rows: compareProofSides(proof).map((row) => [
        row.label,
        row.before,
        row.after,
      ]),
    }),
    notes.length > 0 && renderParagraph(null, notes.join(" ")),
  ];
}

/** D7: the FMEA rows that came of the report's analyses. */
export async function renderFmeaUpdates(
  tree: RecordTree<"report_8d">,
  context: ExportContext,
): Promise<Content> {
  const updates = await loadFmeaUpdates(context, tree.root);
  if (updates.length === 0) return null;
  return renderTable({
    columns: [
      { header: "FMEA" },
      { header: "Failure mode" },
      { header: "Change" },
      { header: "Status", widthPercent: 16 },
    ],
    rows: updates.map((update) => {
      const { label, tone } = describeFmeaUpdates([update]);
      return [
        update.fmeaTitle,
        update.failureMode,
        update.description,
        renderPill(label, tone),
      ];
    }),
  });
}
