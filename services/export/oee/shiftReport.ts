import {
  calculateOee,
  listDowntimeLosses,
  type MeasuredStop,
  measureShift,
} from "@taktwell/domain";

import { getReasonLabel } from "@/config/tools/oee";
import {
  findShiftMachine,
  readShiftTree,
} from "@/services/tools/oee/readShiftTree";
import { shiftDefinition } from "@/services/tools/oee/shiftDefinition";
import { buildShiftTimeline } from "@/utils/charts/buildShiftTimeline";
import { formatDateTime } from "@/utils/dates";
import { formatNumber } from "@/utils/numbers";
import {
  formatCycle,
  formatMinutes,
  formatTimeRange,
} from "@/utils/oee/formatOee";

import { renderKeyValueGrid, renderSection } from "../pdf/parts";
import { PDF_CHART_WIDTHS, renderDrawing } from "../pdf/renderDrawing";
import { renderTable } from "../pdf/renderTable";
import type { ReportDefinition } from "../types";
import {
  renderLossTable,
  renderOeeFigures,
  renderTimeSplit,
} from "./oeePdfParts";
import {
  buildLossesSheet,
  buildShiftsSheet,
  buildStopsSheet,
} from "./oeeSheets";

function renderStopsTable(stops: MeasuredStop[], timeZone: string) {
  return renderTable({
    columns: [
      { header: "Time", widthPercent: 24 },
      { header: "Minutes", align: "right", widthPercent: 12 },
      { header: "Reason", widthPercent: 16 },
      { header: "Note" },
    ],
    rows: stops.map(({ stop, durationMin }) => [
      formatTimeRange(stop, timeZone),
      formatNumber(durationMin, 1),
      getReasonLabel(stop.reason),
      stop.note,
    ]),
    emptyText: "No stops",
  });
}

export const shiftReport: ReportDefinition<"shift_log"> = {
  buildPdf(tree, { site: { timezone: timeZone }, nowMs }) {
    const shift = readShiftTree(tree);
    const measuredShift = measureShift(shift, nowMs);
    const result = calculateOee([measuredShift]);
    const losses = listDowntimeLosses([measuredShift]);
    const timeline = buildShiftTimeline(
      measuredShift,
      { timeZone, nowMs },
      PDF_CHART_WIDTHS.portrait,
    );
    return {
      title: shiftDefinition.getTitle(tree),
      subtitle: shift.isClosed ? "Shift report" : "Shift report so far",
      orientation: "portrait",
      body: [
        renderOeeFigures(
          result,
          findShiftMachine(tree)?.data.oeeTarget ?? null,
        ),
        renderSection(
          "Shift",
          renderKeyValueGrid(
            [
              { label: "Start", value: formatDateTime(shift.start, timeZone) },
              { label: "End", value: formatDateTime(shift.end, timeZone) },
              { label: "Planned", value: formatMinutes(shift.plannedMin) },
              { label: "Ideal cycle", value: formatCycle(shift.idealCycleSec) },
              { label: "Total count", value: formatNumber(shift.totalCount) },
              { label: "Good count", value: formatNumber(shift.goodCount) },
            ],
            3,
          ),
        ),
        renderTimeSplit(result),
        renderSection("Stops", [
          renderDrawing(timeline, "Run time and stops over the shift"),
          renderStopsTable(measuredShift.stops, timeZone),
        ]),
        losses.length > 0 &&
          renderSection("Downtime by reason", renderLossTable(losses)),
      ],
    };
  },

  buildSheets(tree, { nowMs }) {
    const shifts = [measureShift(readShiftTree(tree), nowMs)];
    const getMachineName = () => findShiftMachine(tree)?.data.name;
    return [
      buildShiftsSheet(shifts, getMachineName),
      buildStopsSheet(shifts, getMachineName),
      buildLossesSheet(listDowntimeLosses(shifts)),
    ];
  },
};
