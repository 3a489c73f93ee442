import {
  evaluateSpcSeries,
  listLimitPhases,
  MAX_ESTIMATE_SUBGROUP_COUNT,
  RULE_LOOK_BACK_COUNT,
} from "@taktwell/domain";
import { sql } from "drizzle-orm";

import { type LoadedRecord, selectField } from "../createSiteReader";
import {
  type AnalysisScope,
  completeSubjects,
  loadHistory,
  loadRoots,
  loadSubjects,
} from "./loadRoots";
import {
  getRangeBounds,
  matchFieldBefore,
  matchFieldFrom,
} from "./rangeBounds";

/** Allows for excluded subgroups within the span that capability needs. */
const WINDOW_SUBGROUP_COUNT = 2 * MAX_ESTIMATE_SUBGROUP_COUNT;

type Characteristic = LoadedRecord<"characteristic">;

/** The first subgroups of each phase with trial limits. */
async function loadTrialBaselines(
  { reader }: AnalysisScope,
  { id, data }: Characteristic,
) {
  const subgroupsById = new Map<string, LoadedRecord<"subgroup">>();
  for (const { startsAt } of listLimitPhases(data).filter(
    ({ frozen }) => !frozen,
  )) {
    const subgroups = await reader.listRecords("subgroup", {
      parentIds: [id],
      condition: startsAt
        ? matchFieldFrom("takenAt", Date.parse(startsAt))
        : undefined,
      order: selectField("takenAt"),
      limit: MAX_ESTIMATE_SUBGROUP_COUNT,
    });
    for (const subgroup of subgroups) subgroupsById.set(subgroup.id, subgroup);
  }
  return [...subgroupsById.values()];
}

/** The newest evaluated points, within the range if there is one. */
async function loadPoints(
  scope: AnalysisScope,
  characteristic: Characteristic,
) {
  const bounds =
    scope.range && getRangeBounds(scope.range, scope.context.timeZone);
  const subgroups = await scope.reader.listRecords("subgroup", {
    parentIds: [characteristic.id],
    condition: bounds && matchFieldBefore("takenAt", bounds.endMs),
    order: sql`${selectField("takenAt")} desc`,
    limit: WINDOW_SUBGROUP_COUNT + RULE_LOOK_BACK_COUNT,
  });
  const baselines = await loadTrialBaselines(scope, characteristic);
  return evaluateSpcSeries(characteristic.data, subgroups, baselines)
    .points.slice(-WINDOW_SUBGROUP_COUNT)
    .filter(
      ({ subgroup }) =>
        !bounds || Date.parse(subgroup.data.takenAt) >= bounds.startMs,
    );
}

export async function loadSpcSubjects(scope: AnalysisScope) {
  const characteristics = [];
  // A range selects subgroups by `takenAt`, whenever their characteristic was created.
  for (const characteristic of await loadRoots(
    scope,
    "characteristic",
    sql`true`,
  )) {
    const points = await loadPoints(scope, characteristic);
    if (scope.recordId || points.length > 0)
      characteristics.push({ ...characteristic, points });
  }
  return completeSubjects(
    scope,
    "characteristic",
    characteristics,
    ({ data }) => data.name,
  );
}

export async function loadMsaSubjects(scope: AnalysisScope) {
  const subjects = await loadSubjects(scope, "msa_study", ({ gauge }) => gauge);
  const listEarlierStudies = await loadHistory(scope, "msa_study", subjects);
  return subjects.map((subject) => ({
    ...subject,
    earlierStudies: listEarlierStudies(subject),
  }));
}
