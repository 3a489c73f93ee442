import { listFieldChanges } from "@taktwell/domain";
import { View } from "react-native";

import { AttachmentImage } from "@/components/records/attachments/AttachmentImage";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useSite } from "@/hooks/useSite";
import type { RejectedWrite } from "@/services/sync/rejectedWriteRows";
import type { WithRoot } from "@/services/sync/syncOverview";
import { formatDateTime } from "@/utils/dates";
import { isRecordOfType } from "@/utils/recordTree";
import { getRejectionMessage } from "@/utils/syncMessages";
import { joinDetails } from "@/utils/text";

import { FieldChanges } from "./FieldChanges";
import { getRecordLabel } from "./getRecordLabel";
import { RejectionButtons } from "./RejectionButtons";

function describeWrite({ record, base }: RejectedWrite): string {
  if (!base) return "Added";
  if (record.deletedAt) return base.deletedAt ? "Edited" : "Deleted";
  return base.deletedAt ? "Restored" : "Edited";
}

export function RejectedWriteCard({
  write,
}: {
  write: WithRoot<RejectedWrite>;
}) {
  const { site, canEdit } = useSite();
  const { record, base, root, code } = write;
  const isPhoto =
    isRecordOfType(record, "attachment") &&
    record.data.mimeType !== "application/pdf";
  return (
    <Card>
      <View className="gap-0.5">
        <Text role="heading" variant="title">
          {getRecordLabel(record, root)}
        </Text>
        <Text variant="caption">
          {joinDetails(
            describeWrite(write),
            formatDateTime(record.updatedAt, site.timezone),
          )}
        </Text>
      </View>
      <Text variant="label" color="dangerText">
        {getRejectionMessage(code)}
      </Text>
      {isPhoto && (
        <AttachmentImage attachment={record} className="h-40 rounded-xl" />
      )}
      <FieldChanges
        changes={listFieldChanges(base?.data ?? {}, record.data)}
        rootType={root?.type}
      />
      <RejectionButtons
        selection={{ siteId: site.id, writes: [write] }}
        canResend={canEdit && code !== "record_erased"}
      />
    </Card>
  );
}
