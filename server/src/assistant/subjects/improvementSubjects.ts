import { assessAudit, getAreaKey } from "@taktwell/domain";
import { sql } from "drizzle-orm";

import { type LoadedRecord, selectField } from "../createSiteReader";
import {
  type AnalysisScope,
  completeSubjects,
  loadLinkedData,
  loadRoots,
  loadSubjects,
  MAX_HISTORY_COUNT,
} from "./loadRoots";

type Audit = LoadedRecord<"audit_5s">;

function getAuditOrder({ data, createdAt }: Audit): string {
  return `${data.date} ${createdAt}`;
}

function sortNewestFirst(audits: Audit[]): Audit[] {
  return [...audits].sort((left, right) =>
    getAuditOrder(left) < getAuditOrder(right) ? 1 : -1,
  );
}

/** An area's latest finished audit supersedes its earlier ones. */
function selectCurrentAudits(audits: Audit[]): Audit[] {
  const auditsByArea = new Map<string, Audit>();
  for (const audit of sortNewestFirst(audits).reverse()) {
    const areaKey = getAreaKey(audit.data.area);
    if (
      !auditsByArea.has(areaKey) ||
      assessAudit(audit.data.scores).isComplete
    ) {
      auditsByArea.set(areaKey, audit);
    }
  }
  return sortNewestFirst([...auditsByArea.values()]);
}

export async function loadFiveSSubjects(scope: AnalysisScope) {
  const { range, reader } = scope;
  const date = selectField("date");
  const audits = selectCurrentAudits(
    await loadRoots(
      scope,
      "audit_5s",
      range && sql`${date} between ${range.from} and ${range.to}`,
    ),
  );
  if (!audits[0]) return [];
  const history = sortNewestFirst(
    await reader.listRecords("audit_5s", {
      condition: sql`${date} <= ${audits[0].data.date}`,
      order: sql`${date} desc`,
      limit: MAX_HISTORY_COUNT,
    }),
  );
  const subjects = await completeSubjects(
    scope,
    "audit_5s",
    audits,
    ({ data }) => data.area,
  );
  return subjects.map((subject) => ({
    ...subject,
    earlierAudits: history
      .filter((audit) => getAuditOrder(audit) < getAuditOrder(subject))
      .map(({ data }) => data),
  }));
}

export async function loadVsmSubjects(scope: AnalysisScope) {
  const subjects = await loadSubjects(scope, "vsm", ({ name }) => name);
  const findMap = await loadLinkedData(
    scope,
    "vsm",
    subjects.map(({ data }) => data.currentStateId),
  );
  // In a range, each future state reports its own pair.
  const [futureState] = scope.recordId
    ? await scope.reader.listRecords("vsm", {
        condition: sql`${selectField("currentStateId")} = ${scope.recordId}`,
        limit: 1,
      })
    : [];
  const currentStateIds = new Set(
    subjects.map(({ data }) => data.currentStateId),
  );
  return subjects
    .filter(({ id }) => scope.kind !== "trend" || !currentStateIds.has(id))
    .map((subject) => {
      const { data } = subject;
      const current = findMap(data.currentStateId);
      const states = current
        ? { current, future: data }
        : futureState && { current: data, future: futureState.data };
      return { ...subject, states };
    });
}

export function loadKaizenSubjects(scope: AnalysisScope) {
  return loadSubjects(scope, "kaizen", ({ title }) => title);
}
