import { getLotoEventReference, type LockoutStateName } from "@taktwell/domain";

import { listDescendants } from "@/utils/recordTree";

import { getSignedAttachments, sortById } from "../signedContent";
import type { ToolDefinition } from "../types";
import {
  getLockoutState,
  listStateRecords,
  type RunTree,
} from "./getLockoutState";
import { getStepLabel } from "./procedureText";

export interface LockoutDetail {
  runId: string;
  procedureId: string;
  machineId: string | null;
  equipment: string;
  revision: number;
  state: LockoutStateName;
  lockCount: number;
  /** The first lock, or else the start. */
  since: string;
  hasLockConflict: boolean;
  /** An ended run counts as active until all of these records are confirmed. */
  stateRecordIds: string[];
}

export function getLockoutDetail(tree: RunTree): LockoutDetail {
  const { id, data } = tree.root;
  const { state, activeLocks, lockConflict } = getLockoutState(tree);
  const firstLock = listDescendants(tree, "loto_event").find(
    (event) => event.data.kind === "lock_added",
  );
  return {
    runId: id,
    procedureId: data.procedureId,
    machineId: data.procedure.machineId ?? null,
    equipment: lotoRunDefinition.getTitle(tree),
    revision: data.procedure.revision,
    state,
    lockCount: activeLocks.length,
    since: firstLock?.createdAt ?? data.startedAt,
    hasLockConflict: lockConflict !== null,
    stateRecordIds: listStateRecords(tree).map((record) => record.id),
  };
}

export const lotoRunDefinition: ToolDefinition<"loto_run", LockoutDetail> = {
  hasOwnSigningFlow: true,

  getTitle: ({ root }) =>
    root.data.procedure.equipment.trim() || "Unnamed equipment",

  summarize(tree) {
    const detail = getLockoutDetail(tree);
    const reasons = listDescendants(tree, "loto_event").flatMap(
      ({ data }) => data.reason ?? [],
    );
    return { status: detail.state, searchTexts: reasons, detail };
  },

  /** `sections` names one event. The content is that event and what it had seen, so later records change nothing. */
  getSignedContent(tree, sections) {
    const events = sortById(listDescendants(tree, "loto_event"));
    const signedIds = new Set(
      events
        .filter(({ id }) => sections?.includes(getLotoEventReference(id)))
        .flatMap(({ id, data }) => [id, ...data.seenIds]),
    );
    const signedRecords = tree.descendants.filter(({ id }) =>
      signedIds.has(id),
    );
    return {
      run: tree.root.data,
      events: events
        .filter(({ id }) => signedIds.has(id))
        .map(({ id, data }) => ({ ...data, id })),
      attachments: getSignedAttachments(
        { ...tree, descendants: signedRecords },
        [tree.root.id],
      ),
    };
  },

  getPartLabel: ({ root }, partId) => getStepLabel(root.data.procedure, partId),
};
