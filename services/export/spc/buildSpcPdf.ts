import {
  assessCapability,
  type CapabilityStudy,
  hasZeroWidthLimits,
  type SpcChartName,
} from "@taktwell/domain";

import {
  describeHistogram,
  explainMissingIndices,
  listCapabilityIndices,
  UNSTABLE_PROCESS_WARNING,
} from "@/services/tools/spc/capabilityText";
import { createPointFormatter } from "@/services/tools/spc/createSpcFormatter";
import { describeControlChart } from "@/services/tools/spc/describeControlChart";
import { loadSpcSeries } from "@/services/tools/spc/loadSpcSeries";
import {
  getMachineName,
  spcDefinition,
} from "@/services/tools/spc/spcDefinition";
import {
  describeBaselineProgress,
  describeSpan,
  describeSpecification,
  explainZeroWidthLimits,
  getChartConfig,
} from "@/services/tools/spc/spcText";
import type { SubgroupPoint } from "@/services/tools/spc/types";
import type { RecordTree } from "@/types/records";
import { buildCapabilityHistogram } from "@/utils/charts/capabilityHistogram";
import { buildControlChart } from "@/utils/charts/controlChart";
import { formatDateTime } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";
import { listDescendants } from "@/utils/recordTree";

import { renderActionsSection } from "../actionExports";
import { type Content, html } from "../html";
import {
  renderCallout,
  renderKeyValueGrid,
  renderMetricTiles,
  renderParagraph,
  renderSection,
} from "../pdf/parts";
import { PDF_CHART_WIDTHS, renderDrawing } from "../pdf/renderDrawing";
import type { PdfDocument } from "../pdf/types";
import type { ExportContext } from "../types";
import {
  renderPhaseTable,
  renderSubgroupTable,
  renderViolationTable,
  type SpcReportInput,
} from "./spcPdfTables";

const POINTS_PER_CHART = 100;
const CHART_WIDTH = PDF_CHART_WIDTHS.portrait;
const LEGEND = "◆ breaks a rule; a boxed point is excluded from the limits";

function renderVerdict({ characteristic, series }: SpcReportInput): Content {
  const phase = series.phases.at(-1);
  if (series.alerts.length > 0) {
    return renderCallout(
      `Out of control: ${formatCount(series.alerts.length, "open alert")}.`,
      "danger",
    );
  }
  if (!phase?.estimate) {
    return renderCallout(
      describeBaselineProgress(phase?.baselineCount ?? 0),
      "neutral",
    );
  }
  return hasZeroWidthLimits(phase.estimate.limits)
    ? renderCallout(explainZeroWidthLimits(characteristic.data), "warning")
    : renderCallout("In control: no open alerts.", "success");
}

function renderCharts(
  { characteristic, formatter, context }: SpcReportInput,
  points: SubgroupPoint[],
): Content {
  const renderChart = (chart: SpcChartName, plotHeight: number) => {
    const title = getChartConfig(characteristic.data)[chart]?.title;
    if (!title) return null;
    const drawing = buildControlChart({
      points,
      chart,
      width: CHART_WIDTH,
      plotHeight,
      formatValue: formatter.formatStatistic,
      formatTime: (instant) => formatDateTime(instant, context.site.timezone),
    });
    return html`<p class="block"><b>${title}</b></p>
      ${renderDrawing(drawing, describeControlChart(title, chart, points, formatter))}`;
  };
  return html`<div class="unbroken">
    ${renderChart("location", 140)}${renderChart("dispersion", 80)}
  </div>`;
}

/** Newest first; only the oldest block may be short. */
function splitIntoBlocks(points: SubgroupPoint[]): SubgroupPoint[][] {
  return Array.from(
    { length: Math.ceil(points.length / POINTS_PER_CHART) },
    (_, index) => {
      const end = points.length - index * POINTS_PER_CHART;
      return points.slice(Math.max(0, end - POINTS_PER_CHART), end);
    },
  );
}

function renderCapability(
  { characteristic: { data }, context }: SpcReportInput,
  study: CapabilityStudy,
): Content {
  const indices = listCapabilityIndices(study);
  const histogram = buildCapabilityHistogram({
    ...study,
    lsl: data.lsl,
    usl: data.usl,
    width: CHART_WIDTH,
  });
  return renderSection(
    "Capability",
    [
      indices.length > 0
        ? renderMetricTiles(indices)
        : renderParagraph(explainMissingIndices(study)),
      indices.length > 0 &&
        !study.isStable &&
        renderCallout(UNSTABLE_PROCESS_WARNING, "warning"),
      renderDrawing(histogram, describeHistogram(study)),
    ],
    describeSpan(data, study.span, context.site.timezone),
  );
}

export async function buildSpcPdf(
  tree: RecordTree<"characteristic">,
  context: ExportContext,
): Promise<PdfDocument> {
  const characteristic = tree.root;
  const { data } = characteristic;
  const series = await loadSpcSeries(context.records, characteristic);
  const formatter = createPointFormatter(data, series.points);
  const input = { characteristic, series, formatter, context };
  const study = assessCapability(data, series.points);
  const [newestBlock, ...earlierBlocks] = splitIntoBlocks(series.points);
  const actions = listDescendants(tree, "action");
  const { label, entryNoun } = getChartConfig(data);

  return {
    title: spcDefinition.getTitle(tree),
    subtitle: "Statistical process control",
    orientation: "portrait",
    // Index names are case-sensitive symbols.
    extraCss: ".metric .label { text-transform: none; font-size: 1em; }",
    body: [
      renderVerdict(input),
      renderKeyValueGrid(
        [
          { label: "Chart", value: label },
          { label: "Machine", value: getMachineName(tree) },
          { label: "Specification", value: describeSpecification(data) },
          {
            label: "Data",
            value: `${formatCount(series.points.length, entryNoun)}${data.subgroupSize > 1 ? ` of ${data.subgroupSize}` : ""}`,
          },
        ],
        4,
      ),
      newestBlock &&
        renderSection(
          "Control chart",
          renderCharts(input, newestBlock),
          LEGEND,
        ),
      study && renderCapability(input, study),
      html`<div class="unbroken">
        ${renderSection(
          "Control limits",
          renderPhaseTable(input),
          "A signature covers the definition and the frozen limits",
        )}
      </div>`,
      renderSection(
        "Alerts",
        renderViolationTable(input),
        "Beyond a limit, 8 on one side, 6 rising or falling",
      ),
      renderActionsSection(actions, context),
      earlierBlocks.length > 0 &&
        renderSection(
          "Earlier charts",
          earlierBlocks.map((block) => renderCharts(input, block)),
          "Newest first",
        ),
      renderSection("Data", renderSubgroupTable(input)),
    ],
  };
}
