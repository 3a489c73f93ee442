import { measureShift, MS_PER_MINUTE, type OeeShift } from "@taktwell/domain";

import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useNow";

import { ShiftStateCard } from "./ShiftStateCard";

/** A machine's shift in progress. It opens the live screen. */
export function LiveShiftCard({ shift }: { shift: OeeShift }) {
  const openRecord = useOpenRecord();
  const nowMs = useNow(MS_PER_MINUTE / 2);
  return (
    <ShiftStateCard
      measuredShift={measureShift(shift, nowMs)}
      nowMs={nowMs}
      onPress={() => openRecord({ type: "shift_log", id: shift.id })}
    />
  );
}
