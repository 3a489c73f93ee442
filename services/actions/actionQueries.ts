import { addDays } from "@taktwell/domain";

import type { RecordReader } from "@/services/database/createRecordReader";
import type { RecordQuery } from "@/services/database/recordQuery";
import type { SiteRecord } from "@/types/records";

interface ActionScope {
  /** The site's current date, as YYYY-MM-DD. */
  today: string;
  /** Omit it for everyone's actions. */
  ownerId?: string;
}

export interface ActionFilter extends ActionScope {
  state: "open" | "overdue" | "due_today" | "done";
}

export interface ActionEntry {
  action: SiteRecord<"action">;
  /** Null while the source has not synced. */
  rootId: string | null;
}

/** Each state is one range of `getSortKey`. ";" is the character after ":". */
export function toActionQuery({
  state,
  today,
  ownerId,
}: ActionFilter): RecordQuery<"action"> {
  const [sortKeyFrom, sortKeyBefore] = {
    open: ["open:", "open;"],
    overdue: ["open:", `open:${today}`],
    due_today: [`open:${today}`, `open:${addDays(today, 1)}`],
    done: ["done:", "done;"],
  }[state];
  return {
    type: "action",
    sortKeyFrom,
    sortKeyBefore,
    dataEquals: ownerId ? { ownerId } : undefined,
    order: state === "done" ? "descending" : "ascending",
  };
}

/** Open actions come by due date, undated last; done actions latest first. */
export async function listActionEntries(
  records: RecordReader,
  filter: ActionFilter,
  limit?: number,
): Promise<ActionEntry[]> {
  const actions = await records.listRecords({
    ...toActionQuery(filter),
    limit,
  });
  const roots = await records.findRoots(actions.map(({ id }) => id));
  const rootIdByActionId = new Map(
    roots.map(({ recordId, id }) => [recordId, id]),
  );
  return actions.map((action) => ({
    action,
    rootId: rootIdByActionId.get(action.id) ?? null,
  }));
}
