import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { ASSISTANT_KIND_CONFIGS } from "@/config/assistant";
import { ROOT_TYPES, TOOLS } from "@/config/tools";
import { useRecords } from "@/hooks/useRecords";
import { useSite } from "@/hooks/useSite";
import { useListSummariesQuery } from "@/store/recordsApi";
import type { SiteRecord } from "@/types/records";
import { formatDateTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { formatDateRange } from "./formatDateRange";
import { NoteSheet } from "./NoteSheet";

const PAGE_SIZE = 10;

type Note = SiteRecord<"ai_note">;

interface NoteListProps {
  title: string;
  /** Omit it to list the notes of the whole site, each with its subject. */
  recordId?: string;
  emptyState?: ReactNode;
}

export function NoteList({ title, recordId, emptyState }: NoteListProps) {
  const { site, getMemberName } = useSite();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [openId, setOpenId] = useState<string | null>(null);
  const notes = useRecords({
    type: "ai_note",
    parentIds: recordId ? [recordId] : undefined,
    order: "descending",
    limit: limit + 1,
  });
  const parentIds = (notes ?? []).flatMap(({ parentId }) => parentId ?? []);
  const { data: parents } = useListSummariesQuery(
    { types: ROOT_TYPES, ids: parentIds },
    { skip: recordId !== undefined || parentIds.length === 0 },
  );
  if (!notes) return null;
  if (notes.length === 0) return emptyState;
  const openNote = notes.find(({ id }) => id === openId);

  function describeNote({
    parentId,
    createdAt,
    createdBy,
    data,
  }: Note): string {
    const origin = joinDetails(
      getMemberName(createdBy),
      formatDateTime(createdAt, site.timezone),
    );
    if (recordId) return origin;
    const subject = data.range
      ? formatDateRange(data.range)
      : parents?.find(({ id }) => id === parentId)?.title;
    return `${joinDetails(TOOLS[data.recordType].label, subject)}\n${origin}`;
  }

  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <RowGroup>
        {notes.slice(0, limit).map((note) => (
          <ListRow
            key={note.id}
            title={ASSISTANT_KIND_CONFIGS[note.data.kind].label}
            subtitle={describeNote(note)}
            icon={ASSISTANT_KIND_CONFIGS[note.data.kind].icon}
            tone="violet"
            onPress={() => setOpenId(note.id)}
          />
        ))}
      </RowGroup>
      {notes.length > limit && (
        <Button
          label="Show older notes"
          variant="link"
          size="compact"
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
      {openNote && (
        <NoteSheet
          note={openNote}
          caption={describeNote(openNote)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
