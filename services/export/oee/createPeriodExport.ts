import {
  analyzeOeePeriod,
  type OeeAnalysis,
  type OeeResult,
} from "@taktwell/domain";

import { loadOeeSource, type OeeScope } from "@/services/tools/oee/loadShifts";
import {
  buildLossPareto,
  describeLosses,
} from "@/utils/charts/buildLossPareto";
import {
  buildOeeTrend,
  describeTrend,
  listTrendPoints,
} from "@/utils/charts/buildOeeTrend";
import { formatDate } from "@/utils/dates";
import { formatCount, formatPercent } from "@/utils/numbers";
import {
  formatMinutes,
  formatPeriod,
  listOeeFactors,
} from "@/utils/oee/formatOee";

import type { Sheet } from "../excel/types";
import type { Content } from "../html";
import { renderSection } from "../pdf/parts";
import { PDF_CHART_WIDTHS, renderDrawing } from "../pdf/renderDrawing";
import { renderTable } from "../pdf/renderTable";
import type { Exportable, ExportContext } from "../types";
import {
  renderLossTable,
  renderOeeFigures,
  renderTimeSplit,
} from "./oeePdfParts";
import {
  buildLossesSheet,
  buildShiftsSheet,
  buildStopsSheet,
  listResultCells,
  RESULT_COLUMNS,
} from "./oeeSheets";

const RESULT_HEADERS = [
  "Planned",
  "Downtime",
  "Availability",
  "Performance",
  "Quality",
  "OEE",
];

function renderResultTable(
  header: string,
  rows: { label: string; result: OeeResult }[],
): Content {
  return renderSection(
    `By ${header.toLowerCase()}`,
    renderTable({
      columns: [
        { header, widthPercent: 22 },
        ...RESULT_HEADERS.map((name) => ({
          header: name,
          align: "right" as const,
        })),
      ],
      rows: rows.map(({ label, result }) => [
        label,
        formatMinutes(result.plannedMin),
        formatMinutes(result.downtimeMin, result.plannedMin),
        ...listOeeFactors(result).map(({ ratio }) => formatPercent(ratio)),
        formatPercent(result.oee),
      ]),
      emptyText: "No shifts",
    }),
  );
}

function listProductionDays({ days }: OeeAnalysis) {
  return days.filter(({ result }) => result.oee !== null);
}

function renderPeriod(analysis: OeeAnalysis, timeZone: string): Content {
  const { result, target, shifts, losses, machines } = analysis;
  const points = listTrendPoints(analysis, timeZone);
  const trend = buildOeeTrend(points, { target }, PDF_CHART_WIDTHS.portrait);
  return [
    renderOeeFigures(
      result,
      target,
      shifts.some(({ isOverlapped }) => isOverlapped),
    ),
    points.length > 1 &&
      renderSection(
        "Trend",
        renderDrawing(trend, describeTrend(points)),
        formatCount(shifts.length, "shift"),
      ),
    renderTimeSplit(result),
    renderSection("Downtime by reason", [
      losses.length > 1 &&
        renderDrawing(
          buildLossPareto(losses, PDF_CHART_WIDTHS.portrait),
          describeLosses(losses),
        ),
      renderLossTable(losses),
    ]),
    machines.length > 1 &&
      renderResultTable(
        "Machine",
        machines.map((entry) => ({ ...entry, label: entry.machine.name })),
      ),
    renderResultTable(
      "Day",
      listProductionDays(analysis).map((day) => ({
        ...day,
        label: formatDate(day.date),
      })),
    ),
  ];
}

function buildPeriodSheets(analysis: OeeAnalysis): Sheet[] {
  const { period, shifts, machines } = analysis;
  const getMachineName = (machineId: string) =>
    machines.find(({ machine }) => machine.id === machineId)?.machine.name;
  const summaryRows = [
    ...machines.map(({ machine, result }) => ({
      name: machine.name,
      target: machine.oeeTarget,
      result,
    })),
    { name: "Total", target: analysis.target, result: analysis.result },
  ];
  return [
    {
      name: "Summary",
      columns: [
        { header: "Machine", width: 18, type: "text" },
        { header: "From", width: 12, type: "date" },
        { header: "To", width: 12, type: "date" },
        { header: "Target", width: 9, type: "percent" },
        ...RESULT_COLUMNS,
      ],
      rows: summaryRows.map(({ name, target, result }) => [
        name,
        period.fromDate,
        period.toDate,
        target,
        ...listResultCells(result),
      ]),
    },
    {
      name: "Days",
      columns: [{ header: "Day", width: 12, type: "date" }, ...RESULT_COLUMNS],
      rows: listProductionDays(analysis).map(({ date, result }) => [
        date,
        ...listResultCells(result),
      ]),
    },
    buildShiftsSheet(shifts, getMachineName),
    buildStopsSheet(shifts, getMachineName),
    buildLossesSheet(analysis.losses),
  ];
}

/** `title` names the scope: a machine, or all of them. */
export function createPeriodExport(title: string, scope: OeeScope): Exportable {
  const { period } = scope;

  async function loadAnalysis(context: ExportContext) {
    const source = await loadOeeSource(context, scope);
    return analyzeOeePeriod(source, period, {
      timeZone: context.site.timezone,
      nowMs: context.nowMs,
    });
  }

  return {
    fileNameParts: ["OEE", title, period.fromDate, period.toDate],
    buildPdf: async (context) => ({
      title,
      subtitle: `OEE · ${formatPeriod(period)}`,
      orientation: "portrait",
      body: renderPeriod(await loadAnalysis(context), context.site.timezone),
    }),
    buildSheets: async (context) =>
      buildPeriodSheets(await loadAnalysis(context)),
  };
}
