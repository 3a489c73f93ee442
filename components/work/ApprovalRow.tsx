import { Pressable, View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { TOOL_ICONS } from "@/config/toolIcons";
import { TOOLS } from "@/config/tools";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useSite } from "@/hooks/useSite";
import { useToday } from "@/hooks/useToday";
import type { ApprovalEntry } from "@/services/signatures/listApprovalEntries";
import { formatRelativeDate, getInstantDate } from "@/utils/dates";
import { formatSections } from "@/utils/formatSections";
import { joinDetails } from "@/utils/text";

export function ApprovalRow({ approval, source }: ApprovalEntry) {
  const openRecord = useOpenRecord();
  const { site, getMemberName } = useSite();
  const today = useToday();
  const { approverId, status, message, reason, decidedAt, signedSections } =
    approval.data;
  const { tone } = TOOLS[source.type];
  const icon = TOOL_ICONS[source.type];
  const approverName = getMemberName(approverId);
  const date = getInstantDate(decidedAt ?? approval.createdAt, site.timezone);
  const note = status === "sent_back" ? reason : message;

  function renderStatus() {
    if (status === "signed")
      return <Pill tone="success" label={`Signed by ${approverName}`} />;
    if (status === "sent_back")
      return <Pill tone="danger" label={`Sent back by ${approverName}`} />;
    return approverId === site.memberId ? (
      <Pill tone="info" label={`From ${getMemberName(approval.createdBy)}`} />
    ) : (
      <Pill tone="warning" label={`With ${approverName}`} />
    );
  }

  return (
    <Pressable
      role="button"
      onPress={() => openRecord(source)}
      className="flex-row gap-3 px-4 py-3 active:bg-surface-muted"
    >
      <IconTile icon={icon} tone={tone} size="small" />
      <View className="flex-1 items-start gap-1">
        <Text weight="semibold">{source.title}</Text>
        <Text variant="caption">
          {joinDetails(
            source.number,
            formatSections(signedSections),
            formatRelativeDate(date, today),
          )}
        </Text>
        {!!note && (
          <Text variant="label" weight="regular" numberOfLines={3}>
            {note}
          </Text>
        )}
        {renderStatus()}
      </View>
    </Pressable>
  );
}
