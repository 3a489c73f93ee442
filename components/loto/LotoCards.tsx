import { isLockoutActive } from "@taktwell/domain";
import Lock from "lucide-react-native/icons/lock";
import OctagonAlert from "lucide-react-native/icons/octagon-alert";
import { View } from "react-native";

import { SummaryCard } from "@/components/records/list/SummaryCard";
import { Banner } from "@/components/ui/Banner";
import { Pill } from "@/components/ui/Pill";
import { useActiveLockouts } from "@/hooks/useActiveLockouts";
import { useSite } from "@/hooks/useSite";
import type { ProcedureDetail } from "@/services/tools/loto/lotoProcedureDefinition";
import type { LockoutDetail } from "@/services/tools/loto/lotoRunDefinition";
import type { RecordSummary } from "@/types/records";
import { formatDateTime } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";

import { EnergyPills } from "./EnergyPills";
import { ReviewPill } from "./ReviewPill";

export function LockoutCard(props: { summary: RecordSummary<LockoutDetail> }) {
  const { summary } = props;
  const { site } = useSite();
  const { state, lockCount, since, revision, hasLockConflict } = summary.detail;
  const isUnconfirmed =
    useActiveLockouts().lockouts.some(({ runId }) => runId === summary.id) &&
    !isLockoutActive(state);
  return (
    <SummaryCard summary={summary} footnote={`Procedure revision ${revision}`}>
      {hasLockConflict && (
        <Banner
          tone="danger"
          icon={OctagonAlert}
          title="Stop. Energy may be back on"
        />
      )}
      {isUnconfirmed && (
        <Banner
          tone="warning"
          icon={OctagonAlert}
          title="Not yet confirmed"
          message="Treat the equipment as locked out."
        />
      )}
      {lockCount > 0 && (
        <View className="flex-row">
          <Pill
            tone="danger"
            icon={Lock}
            label={`${formatCount(lockCount, "lock")} on since ${formatDateTime(since, site.timezone)}`}
          />
        </View>
      )}
    </SummaryCard>
  );
}

export function ProcedureCard(props: {
  summary: RecordSummary<ProcedureDetail>;
}) {
  const { energySources, stepCount, revision, reviewDate } =
    props.summary.detail;
  return (
    <SummaryCard
      summary={props.summary}
      context={`Revision ${revision}`}
      footnote={formatCount(stepCount, "step")}
    >
      <EnergyPills sources={energySources} />
      <View className="flex-row">
        <ReviewPill reviewDate={reviewDate} />
      </View>
    </SummaryCard>
  );
}
