import { View } from "react-native";

import { AutosaveTextField } from "@/components/ui/fields/AutosaveTextField";
import { ReadOnlyField } from "@/components/ui/fields/FieldFrame";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import type { SiteRecord } from "@/types/records";
import { formatDate, formatDateTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { AttachmentStrip } from "../attachments/AttachmentStrip";
import { FindingPhotos } from "../links/FindingPhotos";

interface ActionDetailSheetProps {
  action: SiteRecord<"action">;
  onClose(): void;
}

/** For viewers and locked lists. No signature covers the note and photos, so editors can still add them. */
export function ActionDetailSheet({ action, onClose }: ActionDetailSheetProps) {
  const { site, canEdit, getMemberName } = useSite();
  const { updateRecord } = useRecordWriter();
  const { text, ownerId, due, status, doneAt, doneNote = "" } = action.data;
  const doneTime = doneAt && formatDateTime(doneAt, site.timezone);
  return (
    <Sheet title="Action" onClose={onClose}>
      <Text variant="title" selectable>
        {text}
      </Text>
      <FindingPhotos
        parentId={action.parentId}
        fieldKey={action.data.fieldKey}
      />
      <View className="flex-row gap-3">
        <ReadOnlyField
          label="Owner"
          text={ownerId ? getMemberName(ownerId) : ""}
          className="flex-1"
        />
        <ReadOnlyField
          label="Due date"
          text={due ? formatDate(due) : ""}
          className="flex-1"
        />
      </View>
      <ReadOnlyField
        label="Status"
        text={status === "done" ? joinDetails("Done", doneTime) : "Open"}
      />
      <AutosaveTextField
        label="Note"
        placeholder="What was done"
        value={doneNote}
        isEditable={canEdit}
        multiline
        onSave={(note) => updateRecord(action, { doneNote: note })}
      />
      <AttachmentStrip
        parentId={action.id}
        label="Photos"
        isEditable={canEdit}
      />
    </Sheet>
  );
}
