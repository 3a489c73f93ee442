import {
  BASELINE_SUBGROUP_COUNT,
  type EvaluatedPhase,
  hasZeroWidthLimits,
} from "@taktwell/domain";
import Hourglass from "lucide-react-native/icons/hourglass";
import Snowflake from "lucide-react-native/icons/snowflake";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import {
  describeBaselineProgress,
  explainZeroWidthLimits,
  getChartConfig,
} from "@/services/tools/spc/spcText";
import type { Characteristic, SubgroupPoint } from "@/services/tools/spc/types";
import { formatCount } from "@/utils/numbers";

import { useLimitChanger } from "./useLimitChanger";

interface BaselineNoticeProps {
  characteristic: Characteristic;
  phase: EvaluatedPhase;
  recentPoints: SubgroupPoint[];
  isEditable: boolean;
}

/** What the current limits still need: more data, a finer gauge, or freezing. */
export function BaselineNotice({
  characteristic,
  phase,
  recentPoints,
  isEditable,
}: BaselineNoticeProps) {
  const changeLimits = useLimitChanger(characteristic, recentPoints);
  const { entryNoun } = getChartConfig(characteristic.data);
  const { estimate, baselineCount } = phase;

  if (!estimate) {
    const missingCount = BASELINE_SUBGROUP_COUNT - baselineCount;
    return (
      <Banner
        tone="info"
        icon={Hourglass}
        title={describeBaselineProgress(baselineCount)}
        message={`Limits appear after ${formatCount(missingCount, `more ${entryNoun}`)}.`}
      >
        {baselineCount > 0 && (
          <ProgressBar ratio={baselineCount / BASELINE_SUBGROUP_COUNT} />
        )}
      </Banner>
    );
  }
  if (hasZeroWidthLimits(estimate.limits)) {
    return (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title="No variation"
        message={explainZeroWidthLimits(characteristic.data)}
      />
    );
  }
  if (phase.frozen || !isEditable) return null;
  return (
    <Banner
      tone="info"
      icon={Snowflake}
      title="Baseline complete"
      message={`Freeze the limits if the first ${BASELINE_SUBGROUP_COUNT} ${entryNoun}s show the normal process.`}
    >
      <Button
        label="Freeze limits"
        variant="secondary"
        size="compact"
        onPress={() => changeLimits(estimate)}
      />
    </Banner>
  );
}
