import { assessFmeaRow, isJsonEqual } from "@taktwell/domain";

import { fmeaDefinition } from "@/services/tools/fmea/fmeaDefinition";
import { getFailureModeTitle } from "@/services/tools/fmea/listFmeaEntries";
import type { SiteReader } from "@/services/tools/types";
import type { RecordData, SiteRecord } from "@/types/records";
import { isTreeOfType, listDescendants } from "@/utils/recordTree";

/** An FMEA row that was added or picked from a root cause. */
export interface FmeaUpdate {
  fmeaId: string;
  fmeaTitle: string;
  rowId: string;
  failureMode: string;
  /** True once the row has complete ratings that differ from those it had when linked. */
  isRated: boolean;
  description: string;
}

export function listRowRatings(row: RecordData<"fmea_row">): (number | null)[] {
  return [
    row.severity,
    row.occurrence,
    row.detection,
    row.revisedSeverity ?? null,
    row.revisedOccurrence ?? null,
    row.revisedDetection ?? null,
  ];
}

function assessUpdate(
  row: RecordData<"fmea_row">,
  { previousRatings }: RecordData<"link">,
  site: SiteReader["site"],
): Pick<FmeaUpdate, "isRated" | "description"> {
  const { rpn, revisedRpn } = assessFmeaRow(row, [], site);
  const ratings = listRowRatings(row);
  const isRevisionPartial =
    revisedRpn === null && ratings.slice(3).some(Boolean);
  if (
    rpn === null ||
    isRevisionPartial ||
    isJsonEqual(ratings, previousRatings)
  ) {
    return {
      isRated: false,
      description: previousRatings
        ? "Not rated again yet"
        : "Added, not rated yet",
    };
  }
  const rpnText =
    revisedRpn === null ? `RPN ${rpn}` : `RPN ${rpn} to ${revisedRpn}`;
  return {
    isRated: true,
    description: `${previousRatings ? "Rated again" : "Added"}: ${rpnText}`,
  };
}

/** Returns the rows that came of a report's analyses, without deleted rows and FMEAs. */
export async function loadFmeaUpdates(
  { site, records }: SiteReader,
  { data }: SiteRecord<"report_8d">,
): Promise<FmeaUpdate[]> {
  const analysisIds = [data.linkedRcaId, data.escapeRcaId].flatMap(
    (id) => id ?? [],
  );
  const links = (await records.listLinks(analysisIds)).filter((link) =>
    analysisIds.includes(link.data.source.id),
  );
  const trees = await records.loadTrees([
    ...new Set(links.map((link) => link.data.target.id)),
  ]);
  return trees.flatMap((tree) => {
    if (!isTreeOfType(tree, "fmea") || tree.root.deletedAt !== null) return [];
    return listDescendants(tree, "fmea_row").flatMap((row) => {
      const link = links.findLast(
        (candidate) => candidate.data.target.partId === row.id,
      );
      if (!link) return [];
      return {
        fmeaId: tree.root.id,
        fmeaTitle: fmeaDefinition.getTitle(tree),
        rowId: row.id,
        failureMode: getFailureModeTitle(row),
        ...assessUpdate(row.data, link.data, site),
      };
    });
  });
}

export function describeFmeaUpdates(updates: FmeaUpdate[]) {
  if (updates.length === 0)
    return { label: "Not updated", tone: "neutral" } as const;
  return updates.every(({ isRated }) => isRated)
    ? ({ label: "Updated", tone: "success" } as const)
    : ({ label: "Needs ratings", tone: "warning" } as const);
}
