import type { DowntimeLoss, OeeResult } from "@taktwell/domain";

import { getReasonLabel } from "@/config/tools/oee";
import { buildTimeSplit, listTimeShares } from "@/utils/charts/buildTimeSplit";
import { formatNumber, formatPercent } from "@/utils/numbers";
import {
  formatMinutes,
  formatTarget,
  listOeeFactors,
  listOeeWarnings,
} from "@/utils/oee/formatOee";

import type { Content } from "../html";
import { renderCallout, renderMetricTiles, renderSection } from "../pdf/parts";
import { PDF_CHART_WIDTHS, renderDrawing } from "../pdf/renderDrawing";
import { renderTable } from "../pdf/renderTable";

export function renderOeeFigures(
  result: OeeResult,
  target: number | null,
  hasOverlap = false,
): Content {
  const isBelowTarget =
    result.oee !== null && target !== null && result.oee < target;
  return [
    renderMetricTiles([
      {
        label: "OEE",
        value: formatPercent(result.oee),
        detail: target === null ? undefined : formatTarget(target),
        tone: isBelowTarget ? "warning" : "info",
      },
      ...listOeeFactors(result).map(({ label, ratio }) => ({
        label,
        value: formatPercent(ratio),
      })),
    ]),
    listOeeWarnings(result, hasOverlap).map(({ title, message }) =>
      renderCallout(`${title}. ${message}`, "warning"),
    ),
  ];
}

export function renderTimeSplit(result: OeeResult): Content {
  return renderSection(
    "Where planned time went",
    [
      renderDrawing(
        buildTimeSplit(result, PDF_CHART_WIDTHS.portrait),
        "Good parts, stops, speed and scrap, from left to right",
      ),
      renderMetricTiles(
        listTimeShares(result).map(({ label, durationMin, share, color }) => ({
          label,
          value: formatMinutes(durationMin, result.plannedMin),
          detail: formatPercent(share),
          seriesColor: color,
        })),
      ),
    ],
    `${formatMinutes(result.plannedMin)} planned`,
  );
}

export function renderLossTable(losses: DowntimeLoss[]): Content {
  return renderTable({
    columns: [
      { header: "Reason" },
      { header: "Stops", align: "right" },
      { header: "Minutes", align: "right" },
      { header: "Share", align: "right" },
      { header: "Cumulative", align: "right" },
    ],
    rows: losses.map((loss) => [
      getReasonLabel(loss.reason),
      loss.stops.length,
      formatNumber(loss.durationMin, 1),
      formatPercent(loss.share),
      formatPercent(loss.cumulativeShare),
    ]),
    emptyText: "No stops",
  });
}
