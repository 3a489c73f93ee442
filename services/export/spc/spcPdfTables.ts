import { getSpcChartType, type SpcSeries } from "@taktwell/domain";

import type { SpcFormatter } from "@/services/tools/spc/createSpcFormatter";
import {
  describeBaselineProgress,
  describePhaseState,
  describeSpan,
  describeViolations,
  getChartConfig,
} from "@/services/tools/spc/spcText";
import type {
  Characteristic,
  Subgroup,
  SubgroupPoint,
} from "@/services/tools/spc/types";
import { formatDateTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { html, type Markup } from "../html";
import { renderPill } from "../pdf/parts";
import { renderTable } from "../pdf/renderTable";
import type { ExportContext } from "../types";

export interface SpcReportInput {
  characteristic: Characteristic;
  series: SpcSeries<Subgroup>;
  formatter: SpcFormatter;
  context: ExportContext;
}

const TIME_COLUMN = { header: "Time", widthPercent: 22 };

export function renderPhaseTable({
  characteristic,
  series,
  formatter,
  context,
}: SpcReportInput): Markup {
  const { timezone } = context.site;
  return renderTable({
    columns: [
      { header: "From", widthPercent: 18 },
      { header: "State", widthPercent: 18 },
      { header: "Limits" },
      { header: "Baseline" },
    ],
    rows: series.phases.map((phase) => [
      phase.startsAt ? formatDateTime(phase.startsAt, timezone) : "The start",
      describePhaseState(phase, timezone),
      phase.estimate && formatter.describeLimits(phase.estimate.limits),
      phase.estimate
        ? describeSpan(characteristic.data, phase.estimate.baseline, timezone)
        : describeBaselineProgress(phase.baselineCount),
    ]),
  });
}

export function renderViolationTable({
  characteristic,
  series,
  formatter,
  context,
}: SpcReportInput): Markup {
  const chartType = getSpcChartType(characteristic.data);
  const renderCause = ({ subgroup: { data }, hasOpenAlert }: SubgroupPoint) =>
    hasOpenAlert
      ? renderPill("Not acknowledged", "danger")
      : joinDetails(
          data.acknowledgement?.cause,
          context.getMemberName(data.acknowledgement?.memberId),
        );
  return renderTable({
    columns: [
      TIME_COLUMN,
      {
        header: getChartConfig(characteristic.data).location.name,
        align: "right",
        widthPercent: 12,
      },
      { header: "Rule" },
      { header: "Cause" },
    ],
    rows: series.points
      .filter(({ violations }) => violations.length > 0)
      .map((point) => [
        formatDateTime(point.subgroup.data.takenAt, context.site.timezone),
        formatter.formatLocation(point),
        describeViolations(chartType, point.violations),
        renderCause(point),
      ]),
    emptyText: "No point breaks a rule.",
  });
}

export function renderSubgroupTable({
  characteristic,
  series,
  formatter,
  context,
}: SpcReportInput): Markup {
  const renderRow = ({ data }: Subgroup, point?: SubgroupPoint) => [
    formatDateTime(data.takenAt, context.site.timezone),
    data.lot,
    formatter.describeMeasurement(data),
    point &&
      (point.violations.length > 0
        ? html`<b>◆ ${formatter.formatLocation(point)}</b>`
        : formatter.formatLocation(point)),
    joinDetails(
      !point && "Not charted: incomplete",
      point?.isOutOfSpecification && "Outside specification",
      data.exclusionReason && `Excluded: ${data.exclusionReason}`,
      data.note,
    ),
  ];
  return renderTable({
    columns: [
      TIME_COLUMN,
      { header: "Lot", widthPercent: 9 },
      { header: "Data", widthPercent: 40 },
      {
        header: getChartConfig(characteristic.data).location.name,
        align: "right",
        widthPercent: 12,
      },
      { header: "Note" },
    ],
    rows: [
      ...series.points.map((point) => renderRow(point.subgroup, point)),
      ...series.incompleteSubgroups.map((subgroup) => renderRow(subgroup)),
    ],
    emptyText: "Nothing entered yet.",
  });
}
