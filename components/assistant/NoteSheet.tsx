import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { ASSISTANT_KIND_CONFIGS } from "@/config/assistant";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import type { SiteRecord } from "@/types/records";

import { ReplyContent } from "./ReplyContent";

interface NoteSheetProps {
  note: SiteRecord<"ai_note">;
  caption: string;
  onClose(): void;
}

export function NoteSheet({ note, caption, onClose }: NoteSheetProps) {
  const { canEdit } = useSite();
  const { deleteRecord } = useRecordWriter();

  async function deleteNote() {
    if (await deleteRecord(note.id, "Note deleted")) onClose();
  }

  return (
    <Sheet
      title={ASSISTANT_KIND_CONFIGS[note.data.kind].label}
      onClose={onClose}
    >
      <Text variant="caption">{caption}</Text>
      <ReplyContent note={note.data} onNavigate={onClose} />
      {canEdit && (
        <Button
          label="Delete note"
          variant="dangerLink"
          size="compact"
          onPress={deleteNote}
        />
      )}
    </Sheet>
  );
}
