import Bookmark from "lucide-react-native/icons/bookmark";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ASSISTANT_KIND_CONFIGS } from "@/config/assistant";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { AssistantNote } from "@/types/assistant";

import { ReplyContent } from "./ReplyContent";

interface ReplyCardProps {
  note: AssistantNote;
  /** Omitted for a tool's date range. */
  recordId?: string;
}

export function ReplyCard({ note, recordId }: ReplyCardProps) {
  const { createRecord } = useRecordWriter();
  const [isSaved, setIsSaved] = useState(false);

  async function saveNote() {
    const noteId = await createRecord({
      type: "ai_note",
      parentId: recordId,
      data: note,
    });
    setIsSaved(noteId !== null);
  }

  return (
    <Card title={ASSISTANT_KIND_CONFIGS[note.kind].label}>
      <ReplyContent note={note} canAddActions />
      <Button
        label={isSaved ? "Saved as a note" : "Save as note"}
        icon={isSaved ? Check : Bookmark}
        isDisabled={isSaved}
        onPress={saveNote}
      />
    </Card>
  );
}
