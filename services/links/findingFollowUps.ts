import {
  type DowntimeLoss,
  MAX_AUDIT_SCORE,
  measureLossPerShift,
  type OeeAnalysis,
} from "@taktwell/domain";

import { getReasonLabel } from "@/config/tools/oee";
import { LOSS_UNIT } from "@/services/proof/loadLossResult";
import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import { describeScore } from "@/services/tools/five-s/auditText";
import { buildKaizen } from "@/services/tools/kaizen/buildKaizen";
import type { NewRecord, RecordData } from "@/types/records";
import { formatDate } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";
import { formatMinutes, formatPeriod } from "@/utils/oee/formatOee";

type Audit = RecordData<"audit_5s">;

/** Returns a new Kaizen or 8D for one low score of an audit. */
export function buildScoreFollowUp(
  type: "kaizen" | "report_8d",
  { area, date }: Audit,
  { question, score, note = "" }: Audit["scores"][number],
): NewRecord<"kaizen" | "report_8d"> {
  const title = `${area}: ${question}`;
  const finding = `Scored ${describeScore(score)} in the 5S audit of ${formatDate(date)}.`;
  if (type === "report_8d") {
    const problem = {
      what: note || question,
      where: area,
      when: formatDate(date),
      how: finding,
    };
    return { type, data: buildEightD({ title, problem }) };
  }
  return {
    type,
    data: buildKaizen({
      title,
      problem: note || finding,
      metricName: "5S score",
      unit: `of ${MAX_AUDIT_SCORE}`,
      betterDirection: "higher",
      beforeValue: typeof score === "number" ? score : null,
    }),
  };
}

/** Returns a new Kaizen for one bar of the Pareto of `analysis`. */
export function buildLossKaizen(
  { shifts, machines, period }: OeeAnalysis,
  { reason, stops, durationMin }: DowntimeLoss,
  changedAt: string,
): NewRecord<"kaizen"> {
  const machine = machines.length === 1 ? machines[0]?.machine : undefined;
  const metricName = `${getReasonLabel(reason)} downtime`;
  return {
    type: "kaizen",
    data: buildKaizen({
      title: `${metricName} on ${machine?.name ?? "all machines"}`,
      problem: `${formatCount(stops.length, "stop")} took ${formatMinutes(durationMin)} in ${formatCount(shifts.length, "shift")}, ${formatPeriod(period)}.`,
      metricName,
      unit: LOSS_UNIT,
      betterDirection: "lower",
      beforeValue: measureLossPerShift(shifts, reason)?.minPerShift ?? null,
      loss: {
        machineId: machine?.id ?? null,
        reason,
        beforeShiftCount: shifts.length,
        changedAt,
      },
    }),
  };
}
