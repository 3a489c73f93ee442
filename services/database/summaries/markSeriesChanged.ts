import type { SqlConnection } from "@/services/types";
import type { SiteRecord } from "@/types/records";

import { getSortKey } from "../getSortKey";
import { runForRows } from "../runForRows";

/** Returns the site id, parent id and sort key of each parent's earliest subgroup. */
function listEarliestPositions(subgroups: SiteRecord[]) {
  const positions = new Map<string | null, [string, string | null, string]>();
  for (const subgroup of subgroups) {
    const { siteId, parentId } = subgroup;
    const sortKey = getSortKey(subgroup);
    const earliestKey = positions.get(parentId)?.[2];
    if (earliestKey === undefined || sortKey < earliestKey) {
      positions.set(parentId, [siteId, parentId, sortKey]);
    }
  }
  return [...positions.values()];
}

/**
 * Call it before `ids` are erased, or replaced by `newSubgroups`. It lowers each
 * control chart's `changed_from` to the stored and the new sort keys, because an
 * edit can move a subgroup.
 */
export function markSeriesChanged(
  sql: SqlConnection,
  ids: string[],
  newSubgroups: SiteRecord[] = [],
): Promise<void> {
  return runForRows(
    sql,
    `INSERT INTO stale_summaries (site_id, type, id, changed_from)
     SELECT site_id, 'characteristic', parent_id, min(sort_key) FROM (
       SELECT stored.site_id, stored.parent_id, stored.sort_key FROM json_each(?1) AS changed
       CROSS JOIN records AS stored ON stored.id = changed.value
       WHERE stored.type = 'subgroup' AND stored.deleted_at IS NULL
       UNION ALL
       SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?2)
     )
     WHERE parent_id IS NOT NULL GROUP BY site_id, parent_id
     ON CONFLICT DO UPDATE SET change_count = change_count + 1,
       changed_from = coalesce(min(changed_from, excluded.changed_from), excluded.changed_from)`,
    ids,
    [JSON.stringify(listEarliestPositions(newSubgroups))],
  );
}
