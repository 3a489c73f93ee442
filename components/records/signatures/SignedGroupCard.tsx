import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { ReadOnlyField } from "@/components/ui/fields/FieldFrame";
import { Text } from "@/components/ui/Text";
import { useIsStackedLayout } from "@/hooks/useFontScale";
import type { SignedGroup } from "@/services/signatures/describeSignedContent";
import { useListSignedAttachmentsQuery } from "@/store/signaturesApi";
import { formatCount } from "@/utils/numbers";

import { AttachmentImage } from "../attachments/AttachmentImage";

const MAX_HALF_WIDTH_LENGTH = 32;

function SignedAttachments({ ids }: { ids: string[] }) {
  const { data: attachments } = useListSignedAttachmentsQuery(ids);
  if (!attachments) return null;
  const missingCount = ids.length - attachments.length;
  return (
    <View className="flex-row flex-wrap gap-2">
      {attachments.map((attachment) =>
        attachment.data.mimeType === "application/pdf" ? (
          <ReadOnlyField
            key={attachment.id}
            label="Attached PDF"
            text={attachment.data.fileName ?? ""}
            className="w-full"
          />
        ) : (
          <AttachmentImage
            key={attachment.id}
            attachment={attachment}
            className="h-24 w-24 rounded-xl"
          />
        ),
      )}
      {missingCount > 0 && (
        <Text variant="caption" className="w-full">
          {`${formatCount(missingCount, "file")} not on this phone`}
        </Text>
      )}
    </View>
  );
}

export function SignedGroupCard({ group }: { group: SignedGroup }) {
  const isStacked = useIsStackedLayout();
  return (
    <Card title={group.title}>
      <View className="flex-row flex-wrap gap-y-3">
        {group.fields.map(({ label, text }) => (
          <ReadOnlyField
            key={label}
            label={label}
            text={text}
            className={
              isStacked || text.length > MAX_HALF_WIDTH_LENGTH
                ? "w-full"
                : "w-1/2 pr-3"
            }
          />
        ))}
      </View>
      {group.attachmentIds.length > 0 && (
        <SignedAttachments ids={group.attachmentIds} />
      )}
    </Card>
  );
}
