import type { DowntimeLoss, OeeAnalysis } from "@taktwell/domain";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useState } from "react";

import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { formatCount, formatNumber } from "@/utils/numbers";
import { formatPeriod } from "@/utils/oee/formatOee";
import { joinDetails } from "@/utils/text";

import { LossParetoCard } from "./LossParetoCard";
import { LossStopsSheet } from "./LossStopsSheet";
import { MachineComparisonCard } from "./MachineComparisonCard";
import { OeeGaugeCard } from "./OeeGaugeCard";
import { OeeWarnings } from "./OeeWarnings";
import { TimeSplitCard } from "./TimeSplitCard";
import { TrendCard } from "./TrendCard";

function TargetPill({
  oee,
  target,
}: {
  oee: number | null;
  target: number | null;
}) {
  if (oee === null || target === null) return null;
  return oee >= target ? (
    <Pill label="On target" tone="success" icon={TrendingUp} />
  ) : (
    <Pill
      label={`${formatNumber((target - oee) * 100, 1)} points below target`}
      tone="warning"
      icon={TrendingDown}
    />
  );
}

export function OeeAnalysisCards({ analysis }: { analysis: OeeAnalysis }) {
  const { result, target, shifts, machines } = analysis;
  const [openLoss, setOpenLoss] = useState<DowntimeLoss | null>(null);
  return (
    <>
      <OeeGaugeCard
        title="OEE"
        result={result}
        target={target}
        accessory={<TargetPill oee={result.oee} target={target} />}
      >
        <Text variant="caption">
          {joinDetails(
            formatPeriod(analysis.period),
            formatCount(shifts.length, "shift"),
          )}
        </Text>
      </OeeGaugeCard>
      <OeeWarnings
        result={result}
        hasOverlap={shifts.some(({ isOverlapped }) => isOverlapped)}
      />
      <TrendCard analysis={analysis} />
      <TimeSplitCard result={result} />
      <LossParetoCard losses={analysis.losses} onOpenLoss={setOpenLoss} />
      <MachineComparisonCard machines={machines} />
      {openLoss && (
        <LossStopsSheet
          loss={openLoss}
          analysis={analysis}
          onClose={() => setOpenLoss(null)}
        />
      )}
    </>
  );
}
