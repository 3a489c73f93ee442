import { changeLimitPhases, type LimitsEstimate } from "@taktwell/domain";

import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import type { Characteristic, SubgroupPoint } from "@/services/tools/spc/types";

/** Returns a function that freezes the limits at an estimate, or unfreezes them given null. */
export function useLimitChanger(
  characteristic: Characteristic,
  recentPoints: SubgroupPoint[],
) {
  const { clock, hashing } = useServices();
  const { updateRecord } = useRecordWriter();
  const showToast = useToast();
  return async (estimate: LimitsEstimate | null): Promise<boolean> => {
    const frozenLimits = changeLimitPhases(characteristic.data, {
      id: hashing.createUuid(),
      nowMs: clock.getTimeMs(),
      lastTakenAt: recentPoints.at(-1)?.subgroup.data.takenAt ?? null,
      estimate,
    });
    const isSaved = await updateRecord(characteristic, { frozenLimits });
    if (isSaved)
      showToast({
        message: estimate ? "Limits frozen" : "New baseline started",
      });
    return isSaved;
  };
}
