import {
  findSuspectPoints,
  getSpcChartType,
  MAX_TEXT_LENGTH,
} from "@taktwell/domain";

import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import { buildRca } from "@/services/tools/rca/buildRca";
import { createPointFormatter } from "@/services/tools/spc/createSpcFormatter";
import { loadSpcSeries } from "@/services/tools/spc/loadSpcSeries";
import {
  getMachineName,
  spcDefinition,
} from "@/services/tools/spc/spcDefinition";
import {
  describeSpecification,
  describeViolations,
  getChartConfig,
} from "@/services/tools/spc/spcText";
import type { SubgroupPoint } from "@/services/tools/spc/types";
import type { SiteReader } from "@/services/tools/types";
import type { NewRecord } from "@/types/records";
import { formatDateTime } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";
import { isTreeOfType } from "@/utils/recordTree";

export interface AlertReference {
  characteristicId: string;
  subgroupId: string;
}

/** Allows for the other lines of a text that includes the lots. */
const MAX_LOTS_LENGTH = MAX_TEXT_LENGTH / 2;

function formatLots(points: SubgroupPoint[]): string {
  const lots = points.flatMap(
    ({ subgroup }) => subgroup.data.lot?.trim() || [],
  );
  return [...new Set(lots)].join(", ").slice(0, MAX_LOTS_LENGTH);
}

async function describeAlert(
  { site, records }: SiteReader,
  { characteristicId, subgroupId }: AlertReference,
) {
  const [tree] = await records.loadTrees([characteristicId]);
  if (!tree || !isTreeOfType(tree, "characteristic")) {
    throw new Error(
      `characteristicId ${characteristicId} matches no characteristic`,
    );
  }
  const { data } = tree.root;
  const { points } = await loadSpcSeries(records, tree.root);
  const alertIndex = points.findIndex(
    ({ subgroup }) => subgroup.id === subgroupId,
  );
  const point = points[alertIndex];
  if (!point) throw new Error(`subgroupId ${subgroupId} matches no point`);

  const { lastInControlPoint, suspectPoints } = findSuspectPoints(
    points,
    alertIndex,
  );
  const formatter = createPointFormatter(data, [point]);
  const formatTime = ({ subgroup }: SubgroupPoint) =>
    formatDateTime(subgroup.data.takenAt, site.timezone);
  const specification = describeSpecification(data);
  return {
    title: `${spcDefinition.getTitle(tree)} out of control`,
    takenAt: point.subgroup.data.takenAt,
    rule: describeViolations(getSpcChartType(data), point.violations),
    readings: `Readings: ${formatter.describeMeasurement(point.subgroup.data)}${specification ? ` (specification ${specification})` : ""}`,
    lots: formatLots(suspectPoints),
    where: getMachineName(tree) ?? "",
    when: `${formatTime(point)}${lastInControlPoint ? `; last in control ${formatTime(lastInControlPoint)}` : ""}`,
    howMany: `${formatCount(suspectPoints.length, getChartConfig(data).entryNoun)} since the process was last in control`,
  };
}

/** Returns a new 8D or analysis that states what the alert found. */
export async function buildAlertFollowUp(
  reader: SiteReader,
  type: "report_8d" | "rca",
  alert: AlertReference,
): Promise<NewRecord<"report_8d" | "rca">> {
  const { title, takenAt, rule, readings, lots, ...problemFields } =
    await describeAlert(reader, alert);
  const ownerId = reader.site.memberId;
  if (type === "rca") {
    const problem = [title, rule, readings, lots && `Lots: ${lots}`]
      .filter(Boolean)
      .join("\n");
    return { type, data: buildRca({ problem, ownerId }) };
  }
  const data = buildEightD({
    title,
    lots,
    ownerId,
    receivedAt: takenAt,
    problem: {
      ...problemFields,
      what: `${title}. ${readings}`,
      how: `Control chart. ${rule}`,
    },
  });
  data.steps.D0 = { text: `${rule}\n${readings}`, done: false };
  return { type, data };
}
