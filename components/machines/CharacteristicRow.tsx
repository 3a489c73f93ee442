import Plus from "lucide-react-native/icons/plus";
import { Pressable, View } from "react-native";

import { StatusPill } from "@/components/records/StatusPill";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { SPC_CHARTS } from "@/config/tools/spc";
import { useAppNavigation, useOpenRecord } from "@/hooks/useAppNavigation";
import { useSite } from "@/hooks/useSite";
import type { SpcSummaryDetail } from "@/services/tools/spc/spcDefinition";
import type { RecordSummary } from "@/types/records";

export function CharacteristicRow({
  summary,
}: {
  summary: RecordSummary<SpcSummaryDetail>;
}) {
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const { canEdit } = useSite();
  const { id, type, title, status, detail } = summary;
  const { capabilityIndex, chartType } = detail;
  return (
    <View className="flex-row items-center pr-4">
      <Pressable
        role="button"
        onPress={() => openRecord(summary)}
        className="flex-1 gap-1.5 px-4 py-3 active:bg-surface-muted"
      >
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <StatusPill type={type} status={status} />
          {capabilityIndex && (
            <Text variant="caption">
              {`${capabilityIndex.label} ${capabilityIndex.value}`}
            </Text>
          )}
        </View>
      </Pressable>
      {canEdit && (
        <Button
          label="Add"
          accessibilityLabel={`Add ${SPC_CHARTS[chartType].entryNoun} to ${title}`}
          icon={Plus}
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate("SubgroupEntry", { id })}
        />
      )}
    </View>
  );
}
