import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { TOOL_ICONS } from "@/config/toolIcons";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useSite } from "@/hooks/useSite";
import type { ReportProof } from "@/services/proof/loadFixProof";
import {
  describeProofProgress,
  explainProof,
  PROOF_STATUSES,
} from "@/services/proof/proofText";
import { formatDateTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

const BAR_COLORS = {
  pending: "accent",
  proved: "success",
  failed: "danger",
  recurred: "danger",
} as const;
const BUTTON_PROPS = {
  variant: "secondary",
  size: "compact",
  className: "grow",
} as const;

export function ProofVerdictCard({
  proof,
  onEdit,
}: {
  proof: ReportProof;
  onEdit?(): void;
}) {
  const openRecord = useOpenRecord();
  const { timezone } = useSite().site;
  const { status, plan, cleanCount, characteristic, violatingPoint } = proof;
  return (
    <Card title="Proof" accessory={<Pill {...PROOF_STATUSES[status]} />}>
      <View className="gap-0.5">
        <Text variant="heading">{describeProofProgress(proof)}</Text>
        <Text variant="caption">
          {joinDetails(
            characteristic.data.name,
            `fixed ${formatDateTime(plan.fixedAt, timezone)}`,
          )}
        </Text>
      </View>
      <ProgressBar
        ratio={cleanCount / plan.targetCount}
        color={BAR_COLORS[status]}
      />
      <Text>{explainProof(proof, timezone)}</Text>
      {status === "recurred" && (
        <Text variant="caption">
          If this alert had another cause, open it and exclude it with that
          reason.
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={violatingPoint ? "Open alert" : "Open chart"}
          icon={TOOL_ICONS.characteristic}
          onPress={() =>
            openRecord(characteristic, violatingPoint?.subgroup.id)
          }
          {...BUTTON_PROPS}
        />
        {onEdit && (
          <Button
            label="Change"
            accessibilityLabel="Change proof"
            icon={Pencil}
            onPress={onEdit}
            {...BUTTON_PROPS}
          />
        )}
      </View>
    </Card>
  );
}
