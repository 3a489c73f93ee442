import {
  BASELINE_SUBGROUP_COUNT,
  type EvaluatedPhase,
  type LimitsEstimate,
} from "@taktwell/domain";
import LockOpen from "lucide-react-native/icons/lock-open";
import Snowflake from "lucide-react-native/icons/snowflake";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Sheet } from "@/components/ui/Sheet";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useSite } from "@/hooks/useSite";
import { createPointFormatter } from "@/services/tools/spc/createSpcFormatter";
import { listLimitOptions } from "@/services/tools/spc/listLimitOptions";
import {
  describeBaselineProgress,
  describePhaseState,
  describeSpan,
  getChartConfig,
} from "@/services/tools/spc/spcText";
import type { Characteristic, SubgroupPoint } from "@/services/tools/spc/types";
import { formatDateTime } from "@/utils/dates";

import { useLimitChanger } from "./useLimitChanger";

interface LimitsSheetProps {
  characteristic: Characteristic;
  phases: EvaluatedPhase[];
  recentPoints: SubgroupPoint[];
  isEditable: boolean;
  onClose(): void;
}

/** The phases of the limits, newest first, and the ways to change the current one. */
export function LimitsSheet({
  characteristic,
  phases,
  recentPoints,
  isEditable,
  onClose,
}: LimitsSheetProps) {
  const { timezone } = useSite().site;
  const requestConfirmation = useConfirmation();
  const changeLimits = useLimitChanger(characteristic, recentPoints);
  const formatter = createPointFormatter(characteristic.data, recentPoints);
  const currentPhase = phases.at(-1);
  const options = currentPhase
    ? listLimitOptions(characteristic, currentPhase, recentPoints)
    : [];

  const describeEstimate = ({ limits, baseline }: LimitsEstimate) =>
    `${formatter.describeLimits(limits)}\nBased on ${describeSpan(characteristic.data, baseline, timezone)}`;

  function describePhase({
    startsAt,
    estimate,
    baselineCount,
  }: EvaluatedPhase): string {
    const limitsText = estimate
      ? describeEstimate(estimate)
      : describeBaselineProgress(baselineCount);
    return `${limitsText}\nApplies from ${startsAt ? formatDateTime(startsAt, timezone) : "the start"}`;
  }

  async function applyEstimate(estimate: LimitsEstimate | null) {
    const isConfirmed = await requestConfirmation({
      title: estimate ? "Freeze these limits?" : "Unfreeze the limits?",
      message: currentPhase?.frozen
        ? "A new phase starts now. Earlier points keep their limits."
        : "They replace the trial limits and no longer follow the data.",
      confirmLabel: estimate ? "Freeze" : "Unfreeze",
    });
    if (isConfirmed && (await changeLimits(estimate))) onClose();
  }

  return (
    <Sheet title="Control limits" onClose={onClose}>
      <RowGroup>
        {[...phases].reverse().map((phase) => (
          <ListRow
            key={phase.id}
            title={describePhaseState(phase, timezone)}
            subtitle={describePhase(phase)}
          />
        ))}
      </RowGroup>
      {isEditable && currentPhase?.estimate && (
        <>
          <SectionLabel>Change</SectionLabel>
          <RowGroup>
            {options.map(({ label, estimate }) => (
              <ListRow
                key={label}
                icon={Snowflake}
                title={label}
                subtitle={formatter.describeLimits(estimate.limits)}
                onPress={() => applyEstimate(estimate)}
              />
            ))}
            {currentPhase.frozen && (
              <ListRow
                icon={LockOpen}
                tone="neutral"
                title="Unfreeze limits"
                subtitle={`Collect a new baseline of ${BASELINE_SUBGROUP_COUNT} ${getChartConfig(characteristic.data).entryNoun}s`}
                onPress={() => applyEstimate(null)}
              />
            )}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
