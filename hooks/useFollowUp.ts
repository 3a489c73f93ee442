import { getStatusConfig } from "@/config/tools";
import { buildLinkEdit, type LinkEnd } from "@/services/links/buildLinkEdit";
import { useListRelatedRecordsQuery } from "@/store/linksApi";
import type { NewRecord } from "@/types/records";

import { useOpenRecord } from "./useAppNavigation";
import { useRecordWriter } from "./useRecordWriter";
import { useServices } from "./useServices";
import { useSite } from "./useSite";

const FOLLOW_UP_NOUNS = { report_8d: "8D", rca: "analysis", kaizen: "Kaizen" };

type FollowUpType = keyof typeof FOLLOW_UP_NOUNS;

interface FollowUpOptions {
  type: FollowUpType;
  /** The findings to link. Without any, there is nothing to start. */
  sources: LinkEnd[];
  /** Null cancels the start. */
  buildRoot():
    Promise<NewRecord<FollowUpType> | null> | NewRecord<FollowUpType>;
  /** True if the finding can come back, so that a finished follow-up does not prevent another. */
  isRepeatable?: boolean;
  /** Runs before navigating, to close a sheet. */
  onOpen?(): void;
  onCreated?(id: string): Promise<unknown>;
}

/**
 * Returns the props of a button that starts a record from a finding and links
 * the two, or that opens the one already started. Null when neither is possible.
 */
export function useFollowUp({
  type,
  sources,
  buildRoot,
  isRepeatable,
  onOpen,
  onCreated,
}: FollowUpOptions) {
  const { canEdit } = useSite();
  const { hashing } = useServices();
  const { writeEdits } = useRecordWriter();
  const openRecord = useOpenRecord();
  const { currentData: related } = useListRelatedRecordsQuery(
    sources.map(({ id }) => id),
  );
  const startedId = related?.findLast(
    ({ relation, ownEnd, summary }) =>
      relation === "outcome" &&
      ownEnd.partId === sources[0]?.partId &&
      summary?.type === type &&
      (!isRepeatable || getStatusConfig(type, summary.status).isOpen),
  )?.otherEnd.id;

  function openFollowUp(id: string) {
    onOpen?.();
    openRecord({ type, id });
  }

  async function startFollowUp() {
    const root = await buildRoot();
    if (!root) return;
    const id = hashing.createUuid();
    const isSaved = await writeEdits([
      { kind: "create", record: { ...root, id } },
      ...sources.map((source) =>
        buildLinkEdit(hashing.createUuid(), {
          kind: "origin",
          source,
          target: { id },
        }),
      ),
    ]);
    if (!isSaved) return;
    openFollowUp(id);
    await onCreated?.(id);
  }

  const noun = FOLLOW_UP_NOUNS[type];
  if (startedId)
    return { label: `Open ${noun}`, onPress: () => openFollowUp(startedId) };
  return canEdit && related && sources.length > 0
    ? { label: `Start ${noun}`, onPress: startFollowUp }
    : null;
}
