import { useState } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useSite } from "@/hooks/useSite";
import { useListRecordsQuery } from "@/store/recordsApi";
import { useListUploadsQuery } from "@/store/syncApi";
import { isRecordOfType } from "@/utils/recordTree";

import { AddAttachmentTile } from "./AddAttachmentTile";
import { AttachmentTile } from "./AttachmentTile";
import { AttachmentViewer } from "./AttachmentViewer";
import { UploadFailure } from "./UploadFailure";

interface AttachmentStripProps {
  parentId: string;
  /** The part of the parent, such as `before` or a step id. */
  fieldKey?: string | null;
  isEditable: boolean;
  label?: string;
  /** For evidence that must be photographed on the spot. */
  isCameraOnly?: boolean;
}

/** The photos and files of one record, or of one part of it. Empty and read-only, it shows nothing. */
export function AttachmentStrip({
  parentId,
  fieldKey = null,
  isEditable,
  label,
  isCameraOnly = false,
}: AttachmentStripProps) {
  const { site } = useSite();
  const [openId, setOpenId] = useState<string | null>(null);
  const { currentData: records = [] } = useListRecordsQuery({
    type: "attachment",
    parentIds: [parentId],
    dataEquals: { fieldKey },
  });
  const attachments = records.filter((record) =>
    isRecordOfType(record, "attachment"),
  );
  const { currentData: siteUploads = [] } = useListUploadsQuery(site.id, {
    skip: !site.isShared || attachments.length === 0,
  });
  if (!isEditable && attachments.length === 0) return null;

  const uploads = attachments.map(({ id }) =>
    siteUploads.find(({ attachment }) => attachment.id === id),
  );
  return (
    <View
      role="group"
      aria-label={label ?? "Photos and files"}
      className="gap-2"
    >
      {!!label && <Text variant="label">{label}</Text>}
      <View className="flex-row flex-wrap gap-2">
        {attachments.map((attachment, index) => (
          <AttachmentTile
            key={attachment.id}
            attachment={attachment}
            position={index + 1}
            upload={uploads[index]}
            onPress={() => setOpenId(attachment.id)}
          />
        ))}
        {isEditable && (
          <AddAttachmentTile
            target={{ parentId, fieldKey }}
            isCameraOnly={isCameraOnly}
            isCompact={attachments.length === 0}
          />
        )}
      </View>
      {uploads.map((upload, index) =>
        upload?.errorCode ? (
          <UploadFailure
            key={upload.attachment.id}
            title={`${upload.attachment.data.fileName ?? `Photo ${index + 1}`} was not uploaded`}
            upload={upload}
          />
        ) : null,
      )}
      <AttachmentViewer
        attachments={attachments}
        openId={openId}
        isEditable={isEditable}
        onOpenIdChange={setOpenId}
      />
    </View>
  );
}
