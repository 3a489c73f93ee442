import { AttachmentStrip } from "../attachments/AttachmentStrip";

interface FindingPhotosProps {
  parentId: string | null;
  fieldKey?: string | null;
}

/** The photos of the finding that a record or an action was raised from. Shows nothing without any. */
export function FindingPhotos({ parentId, fieldKey }: FindingPhotosProps) {
  if (!parentId) return null;
  return (
    <AttachmentStrip
      parentId={parentId}
      fieldKey={fieldKey}
      label="Photos of the finding"
      isEditable={false}
    />
  );
}
