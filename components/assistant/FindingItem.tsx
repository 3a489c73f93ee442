import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { FINDING_SEVERITY_CONFIGS } from "@/config/assistant";
import { useSite } from "@/hooks/useSite";
import { buildFindingAction } from "@/services/assistant/buildFindingAction";
import type { AssistantFinding } from "@/types/assistant";

import { FindingActionButton } from "./FindingActionButton";

interface FindingItemProps {
  finding: AssistantFinding;
  canAddAction: boolean;
  onOpen(): void;
}

export function FindingItem({
  finding,
  canAddAction,
  onOpen,
}: FindingItemProps) {
  const { site } = useSite();
  const { record, severity, text, nextStep } = finding;
  const action = canAddAction && buildFindingAction(finding, site.memberId);
  return (
    <View className="gap-2 border-t border-border">
      <Pressable
        role="button"
        onPress={() => onOpen()}
        className="gap-2 pt-3 active:opacity-60"
      >
        <View className="flex-row items-center gap-2">
          <Pill {...FINDING_SEVERITY_CONFIGS[severity]} />
          <Text
            variant="label"
            color="accent"
            numberOfLines={1}
            className="flex-1"
          >
            {record.title}
          </Text>
          <Icon icon={ChevronRight} size={18} />
        </View>
        <Text>{text}</Text>
      </Pressable>
      {!!nextStep && (
        <View className="gap-0.5 rounded-xl bg-surface-muted px-3 py-2">
          <Text variant="overline" color="textLabel">
            Next step
          </Text>
          <Text variant="label" color="textPrimary">
            {nextStep}
          </Text>
        </View>
      )}
      {action && (
        <View className="min-h-12 flex-row items-center">
          <FindingActionButton action={action} />
        </View>
      )}
    </View>
  );
}
