import {
  addDays,
  canEditRecords,
  EIGHT_D_STEP_KEYS,
  getContainmentRemainingMs,
  getSiteDate,
} from "@taktwell/domain";

import { listOpenStatuses } from "@/config/tools";
import { getStepLabel } from "@/config/tools/eightDLabels";
import { getActionPartId } from "@/services/actions/getActionSource";
import { NO_DUE_DATE } from "@/services/database/getSortKey";
import type { EightDDetail } from "@/services/tools/eight-d/eightDDefinition";
import type { ProcedureDetail } from "@/services/tools/loto/lotoProcedureDefinition";
import type { SiteStore } from "@/services/workspace/types";
import type { RecordSummary, RecordType, SiteRecord } from "@/types/records";
import { isRecordOfType } from "@/utils/recordTree";
import { joinDetails } from "@/utils/text";

import { loadAuditSchedules } from "./loadAuditSchedules";
import { type Deadline, MAX_REMINDER_COUNT } from "./planReminders";

/** A deadline without the fields that its site supplies. */
type SiteDeadline = Omit<Deadline, "timeZone" | "target"> & {
  target: { type: RecordType; id: string; partId?: string };
};

async function loadActionDeadlines(
  { site, records }: SiteStore,
  nowMs: number,
): Promise<SiteDeadline[]> {
  const today = getSiteDate(nowMs, site.timezone);
  const listActions = (fromDate: string, beforeDate: string) =>
    records.listRecords({
      type: "action",
      sortKeyFrom: `open:${fromDate}`,
      sortKeyBefore: `open:${beforeDate}`,
      dataEquals: { ownerId: site.memberId },
      limit: MAX_REMINDER_COUNT,
    });
  // Yesterday's are limited apart, because their last notice may already have passed.
  const actions = [
    ...(await listActions(addDays(today, -1), today)),
    ...(await listActions(today, NO_DUE_DATE)),
  ];
  const roots = await records.findRoots(actions.map(({ id }) => id));
  return actions.flatMap(({ id, parentId, data }) => {
    const root = roots.find(({ recordId }) => recordId === id);
    if (!root || !data.due) return [];
    const partId = getActionPartId(root.id, { parentId, data });
    const target = { type: root.type, id: root.id, partId };
    return { kind: "action", key: id, due: data.due, text: data.text, target };
  });
}

function listEightDDeadlines(
  { id, title, ownerId, detail }: RecordSummary<EightDDetail>,
  { steps }: SiteRecord<"report_8d">["data"],
  { memberId, nowMs }: { memberId: string; nowMs: number },
): SiteDeadline[] {
  const getTarget = (partId: string) =>
    ({ type: "report_8d", id, partId }) as const;
  const deadlines = EIGHT_D_STEP_KEYS.flatMap((stepKey): SiteDeadline[] => {
    const { due, done, ownerId: stepOwnerId } = steps[stepKey];
    if (!due || done || (stepOwnerId ?? ownerId) !== memberId) return [];
    const text = joinDetails(getStepLabel(stepKey), title);
    const key = `${id}:${stepKey}`;
    return [
      { kind: "eight_d_step", key, due, text, target: getTarget(stepKey) },
    ];
  });

  const due = detail.containmentDeadline;
  const isPending = getContainmentRemainingMs(due, detail, nowMs) !== null;
  if (due && isPending && [ownerId, steps.D3.ownerId].includes(memberId)) {
    const text = joinDetails(title, detail.sourceName);
    const target = getTarget("D3");
    deadlines.push({ kind: "containment", key: id, due, text, target });
  }
  return deadlines;
}

async function loadEightDDeadlines(
  { site, records, summaries }: SiteStore,
  nowMs: number,
): Promise<SiteDeadline[]> {
  const openReports = await summaries.listSummaries<EightDDetail>({
    types: ["report_8d"],
    statuses: listOpenStatuses("report_8d"),
  });
  const roots = await records.getRecords(openReports.map(({ id }) => id));
  return openReports.flatMap((summary) => {
    const root = roots.find(({ id }) => id === summary.id);
    return root && isRecordOfType(root, "report_8d")
      ? listEightDDeadlines(summary, root.data, {
          memberId: site.memberId,
          nowMs,
        })
      : [];
  });
}

async function loadAuditDeadlines(
  siteStore: SiteStore,
): Promise<SiteDeadline[]> {
  const entries = await loadAuditSchedules(siteStore);
  return entries.flatMap(({ schedule, dueDate }) => {
    const { type, id, data } = schedule;
    const isOwnSchedule = data.ownerId === siteStore.site.memberId;
    if (!dueDate || !isOwnSchedule) return [];
    const target = { type, id };
    return { kind: "audit", key: id, due: dueDate, text: data.area, target };
  });
}

async function loadReviewDeadlines({
  site,
  summaries,
}: SiteStore): Promise<SiteDeadline[]> {
  const procedures = await summaries.listSummaries<ProcedureDetail>({
    types: ["loto_procedure"],
    ownerId: site.memberId,
  });
  return procedures.map(({ type, id, title, detail }) => ({
    kind: "loto_review",
    key: id,
    due: detail.reviewDate,
    text: title,
    target: { type, id },
  }));
}

/** Returns the current member's deadlines in one site. A viewer, who cannot act on any, has none. */
export async function loadDeadlines(
  siteStore: SiteStore,
  nowMs: number,
): Promise<Deadline[]> {
  const { site } = siteStore;
  if (!canEditRecords(site.role)) return [];
  const deadlines = [
    ...(await loadActionDeadlines(siteStore, nowMs)),
    ...(await loadEightDDeadlines(siteStore, nowMs)),
    ...(await loadAuditDeadlines(siteStore)),
    ...(await loadReviewDeadlines(siteStore)),
  ];
  return deadlines.map((deadline) => ({
    ...deadline,
    text: joinDetails(deadline.text, site.name),
    timeZone: site.timezone,
    target: { ...deadline.target, siteId: site.id },
  }));
}
