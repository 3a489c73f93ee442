import {
  calculateOee,
  type DowntimeLoss,
  getShiftState,
  type MeasuredShift,
  type OeeResult,
} from "@taktwell/domain";

import { getReasonLabel, SHIFT_STATUSES } from "@/config/tools/oee";

import type { Sheet, SheetCell, SheetColumn } from "../excel/types";

type GetMachineName = (machineId: string) => string | undefined;

function defineMinutesColumn(header: string): SheetColumn {
  return { header, width: 12, type: "number", format: "0.0" };
}

export const RESULT_COLUMNS: SheetColumn[] = [
  { header: "OEE", width: 9, type: "percent" },
  { header: "Availability", width: 11, type: "percent" },
  { header: "Performance", width: 12, type: "percent" },
  { header: "Quality", width: 9, type: "percent" },
  defineMinutesColumn("Planned min"),
  defineMinutesColumn("Downtime min"),
  defineMinutesColumn("Speed loss min"),
  defineMinutesColumn("Scrap loss min"),
  { header: "Total count", width: 11, type: "number", format: "0" },
  { header: "Good count", width: 11, type: "number", format: "0" },
  { header: "Uncapped performance", width: 20, type: "percent" },
];

export function listResultCells(result: OeeResult): SheetCell[] {
  return [
    result.oee,
    result.availability,
    result.performance,
    result.quality,
    result.plannedMin,
    result.downtimeMin,
    result.speedLossMin,
    result.scrapLossMin,
    result.totalCount,
    result.goodCount,
    result.uncappedPerformance,
  ];
}

export function buildShiftsSheet(
  shifts: MeasuredShift[],
  getMachineName: GetMachineName,
): Sheet {
  return {
    name: "Shifts",
    columns: [
      { header: "Machine", width: 18, type: "text" },
      { header: "Product", width: 20, type: "text" },
      { header: "Start", width: 18, type: "datetime" },
      { header: "End", width: 18, type: "datetime" },
      { header: "Status", width: 10, type: "text" },
      { header: "Ideal cycle s", width: 12, type: "number" },
      ...RESULT_COLUMNS,
      { header: "Remark", width: 36, type: "text" },
    ],
    rows: shifts.map((measuredShift) => {
      const { shift, isOverlapped } = measuredShift;
      return [
        getMachineName(shift.machineId),
        shift.product,
        shift.start,
        shift.end,
        SHIFT_STATUSES[getShiftState(shift)].label,
        shift.idealCycleSec,
        ...listResultCells(calculateOee([measuredShift])),
        isOverlapped ? "Without the time shared with another shift" : null,
      ];
    }),
  };
}

export function buildStopsSheet(
  shifts: MeasuredShift[],
  getMachineName: GetMachineName,
): Sheet {
  return {
    name: "Stops",
    columns: [
      { header: "Machine", width: 18, type: "text" },
      { header: "Start", width: 18, type: "datetime" },
      { header: "End", width: 18, type: "datetime" },
      defineMinutesColumn("Counted min"),
      { header: "Reason", width: 14, type: "text" },
      { header: "Note", width: 44, type: "text" },
    ],
    rows: shifts.flatMap(({ shift, stops }) =>
      stops.map(({ stop, durationMin }) => [
        getMachineName(shift.machineId),
        stop.start,
        stop.end,
        durationMin,
        getReasonLabel(stop.reason),
        stop.note,
      ]),
    ),
  };
}

export function buildLossesSheet(losses: DowntimeLoss[]): Sheet {
  return {
    name: "Losses",
    columns: [
      { header: "Reason", width: 14, type: "text" },
      { header: "Stops", width: 8, type: "number" },
      defineMinutesColumn("Minutes"),
      { header: "Share", width: 9, type: "percent" },
      { header: "Cumulative", width: 11, type: "percent" },
    ],
    rows: losses.map((loss) => [
      getReasonLabel(loss.reason),
      loss.stops.length,
      loss.durationMin,
      loss.share,
      loss.cumulativeShare,
    ]),
  };
}
