import Camera from "lucide-react-native/icons/camera";
import Flag from "lucide-react-native/icons/flag";
import MessageSquare from "lucide-react-native/icons/message-square";
import { useState } from "react";
import { View } from "react-native";

import { ActionList } from "@/components/records/actions/ActionList";
import { ActionSheet } from "@/components/records/actions/ActionSheet";
import { AttachmentStrip } from "@/components/records/attachments/AttachmentStrip";
import { Button } from "@/components/ui/Button";
import { AutosaveTextField } from "@/components/ui/fields/AutosaveTextField";
import { useAttachmentCapture } from "@/hooks/useAttachmentCapture";
import { useSite } from "@/hooks/useSite";
import type { RecordTree } from "@/types/records";
import { listPartChildren } from "@/utils/recordTree";

const BUTTON_PROPS = {
  variant: "secondary",
  size: "compact",
  className: "grow",
} as const;

interface AnswerEvidenceProps {
  tree: RecordTree<"audit_5s">;
  answer: { id: string; note?: string };
  isEditable: boolean;
  onSaveNote(note: string): Promise<boolean>;
}

/** The photos, note and actions of one answer. Signing does not lock the actions. */
export function AnswerEvidence({
  tree,
  answer: { id, note = "" },
  isEditable,
  onSaveNote,
}: AnswerEvidenceProps) {
  const { canEdit } = useSite();
  const { takePhoto } = useAttachmentCapture();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const [isAddingAction, setIsAddingAction] = useState(false);
  const part = { parentId: tree.root.id, fieldKey: id };
  const hasPhotos = listPartChildren(tree, "attachment", part).length > 0;
  const hasActions = listPartChildren(tree, "action", part).length > 0;
  const isNoteShown = isNoteOpen || note !== "";

  return (
    <View className="gap-3">
      {canEdit && (
        <View className="flex-row flex-wrap gap-2">
          {isEditable && (
            <Button
              label="Photo"
              icon={Camera}
              onPress={() => takePhoto(part)}
              {...BUTTON_PROPS}
            />
          )}
          {isEditable && !isNoteShown && (
            <Button
              label="Note"
              icon={MessageSquare}
              onPress={() => setIsNoteOpen(true)}
              {...BUTTON_PROPS}
            />
          )}
          <Button
            label="Action"
            icon={Flag}
            onPress={() => setIsAddingAction(true)}
            {...BUTTON_PROPS}
          />
        </View>
      )}
      {hasPhotos && <AttachmentStrip {...part} isEditable={isEditable} />}
      {isNoteShown && (
        <AutosaveTextField
          label="What you saw"
          value={note}
          multiline
          autoFocus={isNoteOpen}
          isEditable={isEditable}
          onFocus={() => setIsNoteOpen(true)}
          onSave={onSaveNote}
        />
      )}
      {hasActions && <ActionList tree={tree} fieldKey={id} />}
      {isAddingAction && (
        <ActionSheet part={part} onClose={() => setIsAddingAction(false)} />
      )}
    </View>
  );
}
