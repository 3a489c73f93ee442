import { getLotoEventReference, type LotoEventKind } from "@taktwell/domain";

import { LOTO_CHECK_LABELS } from "@/config/loto";
import type { SiteRecord } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

import type { GetMemberName } from "./describeLockout";
import { listEvidencePhotos, type RunTree } from "./getLockoutState";
import { formatEnergySource, getStepLabel } from "./procedureText";

export interface TimelineEntry {
  id: string;
  kind: LotoEventKind | "started" | "photo";
  time: string;
  memberId: string;
  title: string;
  details: string[];
  photo?: SiteRecord<"attachment">;
  signature?: SiteRecord<"signature">;
}

const EVENT_TITLES: Record<LotoEventKind, string> = {
  step_done: "Step done",
  lock_added: "Personal lock on",
  lock_removed: "Personal lock off",
  lock_force_removed: "Absent worker's lock removed",
  verified: "Zero energy verified",
  release_started: "Release started",
  step_reversed: "Step undone",
  release_stopped: "Release stopped",
  released: "Lockout released",
  cancelled: "Lockout cancelled",
};

function listEventDetails(
  tree: RunTree,
  { data }: SiteRecord<"loto_event">,
  getMemberName: GetMemberName,
): string[] {
  const { procedure } = tree.root.data;
  const checkLabels = new Map([
    ...Object.entries(LOTO_CHECK_LABELS),
    ...procedure.energySources.map(
      (source) => [source.id, formatEnergySource(source)] as const,
    ),
  ]);
  const forcedLock = listDescendants(tree, "loto_event").find(
    ({ id }) => data.kind === "lock_force_removed" && id === data.lockId,
  );
  return [
    getStepLabel(procedure, data.stepId),
    forcedLock && `Lock of ${getMemberName(forcedLock.data.memberId)}`,
    ...(data.checks ?? []).map((check) => checkLabels.get(check)),
    data.reason && `Reason: ${data.reason}`,
  ].flatMap((detail) => detail || []);
}

/** Returns who did what and when, oldest first. */
export function listTimelineEntries(
  tree: RunTree,
  getMemberName: GetMemberName,
): TimelineEntry[] {
  const { id, data: run } = tree.root;
  const signatures = listDescendants(tree, "signature");
  const photoEntries = listEvidencePhotos(tree).map((photo) => ({
    id: photo.id,
    kind: "photo" as const,
    time: photo.createdAt,
    memberId: photo.createdBy,
    title: "Photo taken",
    details: [getStepLabel(run.procedure, photo.data.fieldKey) ?? "Evidence"],
    photo,
  }));
  const eventEntries = listDescendants(tree, "loto_event")
    .sort((left, right) => left.data.seenIds.length - right.data.seenIds.length)
    .map((event) => ({
      id: event.id,
      kind: event.data.kind,
      time: event.createdAt,
      memberId: event.data.memberId,
      title: EVENT_TITLES[event.data.kind],
      details: listEventDetails(tree, event, getMemberName),
      signature: signatures.find(({ data }) =>
        data.signedSections?.includes(getLotoEventReference(event.id)),
      ),
    }));
  return [
    {
      id,
      kind: "started",
      time: run.startedAt,
      memberId: run.performerId,
      title: "Lockout started",
      details: [`Procedure revision ${run.procedure.revision}`],
    },
    ...[...photoEntries, ...eventEntries].sort(
      (left, right) => Date.parse(left.time) - Date.parse(right.time),
    ),
  ];
}
