import type { DowntimeLoss, OeeAnalysis } from "@taktwell/domain";

import { getReasonLabel } from "@/config/tools/oee";
import { useFollowUp } from "@/hooks/useFollowUp";
import { useServices } from "@/hooks/useServices";
import { buildLossKaizen } from "@/services/links/findingFollowUps";
import { getCurrentInstant } from "@/utils/dates";

/** Starts or opens the Kaizen of one Pareto bar, linked to each machine that had the loss. */
export function useLossFollowUp(
  analysis: OeeAnalysis,
  loss: DowntimeLoss,
  onOpen: () => void,
) {
  const { clock } = useServices();
  const machineIds = new Set(loss.stops.map(({ shift }) => shift.machineId));
  // The scope is part of the key, so that a site-wide Kaizen does not stand in for one machine's.
  const scope = analysis.machines.length === 1 ? "machine" : "site";
  return useFollowUp({
    type: "kaizen",
    sources: [...machineIds].map((id) => ({
      id,
      partId: `${scope}:${loss.reason ?? "none"}`,
      partLabel: `${getReasonLabel(loss.reason)} downtime`,
    })),
    buildRoot: () => buildLossKaizen(analysis, loss, getCurrentInstant(clock)),
    isRepeatable: true,
    onOpen,
  });
}
