import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { TOOL_ICONS } from "@/config/toolIcons";
import type { Subgroup } from "@/services/tools/spc/types";

import { useAlertFollowUps } from "./useAlertFollowUps";

const BUTTON_PROPS = {
  variant: "secondary",
  size: "compact",
  className: "grow",
} as const;

interface AlertFollowUpButtonsProps {
  characteristicId: string;
  subgroup: Subgroup;
  onOpen(): void;
}

export function AlertFollowUpButtons({
  characteristicId,
  subgroup,
  onOpen,
}: AlertFollowUpButtonsProps) {
  const alert = { subgroupId: subgroup.id, takenAt: subgroup.data.takenAt };
  const { eightD, analysis } = useAlertFollowUps(
    characteristicId,
    alert,
    onOpen,
  );
  if (!eightD && !analysis) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {eightD && (
        <Button {...eightD} {...BUTTON_PROPS} icon={TOOL_ICONS.report_8d} />
      )}
      {analysis && (
        <Button {...analysis} {...BUTTON_PROPS} icon={TOOL_ICONS.rca} />
      )}
    </View>
  );
}
