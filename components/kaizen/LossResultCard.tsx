import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ErrorState } from "@/components/ui/ErrorState";
import { DateField } from "@/components/ui/fields/DateField";
import { Text } from "@/components/ui/Text";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import {
  describeLossResult,
  type KaizenLoss,
  LOSS_UNIT,
} from "@/services/proof/loadLossResult";
import { useGetLossResultQuery } from "@/store/proofApi";
import type { SiteRecord } from "@/types/records";
import { formatCount, formatNumber } from "@/utils/numbers";

interface LossResultCardProps {
  kaizen: SiteRecord<"kaizen">;
  loss: KaizenLoss;
  isEditable: boolean;
}

/** Offers the after value of a Kaizen that was started from a loss. */
export function LossResultCard({
  kaizen,
  loss,
  isEditable,
}: LossResultCardProps) {
  const { updateRecord } = useRecordWriter();
  const { data: result, isError, refetch } = useGetLossResultQuery(loss);
  const { unit, afterValue } = kaizen.data;
  const canUseResult =
    isEditable && unit === LOSS_UNIT && afterValue !== result?.minPerShift;
  return (
    <Card title="From the shift logs">
      {isError && <ErrorState onRetry={refetch} />}
      {result !== undefined && (
        <Text weight="semibold">{describeLossResult(result)}</Text>
      )}
      <Text variant="caption">{`The before value came from ${formatCount(loss.beforeShiftCount, "shift")}.`}</Text>
      <DateField
        mode="datetime"
        label="Change made"
        value={loss.changedAt}
        isEditable={isEditable}
        onChange={(changedAt) =>
          updateRecord(kaizen, { loss: { ...loss, changedAt } })
        }
      />
      {result && canUseResult && (
        <Button
          label={`Use ${formatNumber(result.minPerShift)} as the after value`}
          variant="secondary"
          onPress={() =>
            updateRecord(kaizen, { afterValue: result.minPerShift })
          }
        />
      )}
    </Card>
  );
}
