import { skipToken } from "@reduxjs/toolkit/query";
import { isMeasurementComplete } from "@taktwell/domain";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Ruler from "lucide-react-native/icons/ruler";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type Control, useWatch } from "react-hook-form";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { useNow } from "@/hooks/useNow";
import { getEntryFeedback } from "@/services/tools/spc/getEntryFeedback";
import type { Characteristic, Subgroup } from "@/services/tools/spc/types";
import { useEvaluateSubgroupDraftQuery } from "@/store/spcApi";
import { parseDecimal } from "@/utils/numbers";

import { type SubgroupValues, toMeasurement } from "./subgroupForm";

const CLOCK_INTERVAL_MS = 30_000;
/** Sorts after every UUID, so that a draft follows subgroups with the same time. */
const DRAFT_ID = "new";

interface EntryFeedbackProps {
  characteristic: Characteristic;
  /** The subgroup being corrected. */
  subgroup?: Subgroup;
  control: Control<SubgroupValues>;
}

/** Evaluates the entry as it is typed. */
export function EntryFeedback({
  characteristic,
  subgroup,
  control,
}: EntryFeedbackProps) {
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const [readings, defectCount, sampleSize, takenAt] = useWatch({
    control,
    name: ["readings", "defectCount", "sampleSize", "takenAt"],
  });
  const data = {
    ...toMeasurement({ readings, defectCount, sampleSize }),
    takenAt: takenAt ?? new Date(nowMs).toISOString(),
    exclusionReason: subgroup?.data.exclusionReason,
  };
  const isComplete = isMeasurementComplete(characteristic.data, data);
  const { data: point = null } = useEvaluateSubgroupDraftQuery(
    isComplete
      ? { characteristic, draft: { id: subgroup?.id ?? DRAFT_ID, data } }
      : skipToken,
  );
  const feedback = getEntryFeedback(
    characteristic.data,
    readings.map(parseDecimal),
    isComplete ? point : null,
  );
  const nonAlertIcon = feedback.tone === "success" ? CircleCheck : Ruler;
  return (
    <View
      aria-live="polite"
      className="w-full max-w-[720px] self-center px-4 pt-3"
    >
      <Banner
        {...feedback}
        icon={feedback.tone === "danger" ? TriangleAlert : nonAlertIcon}
      />
    </View>
  );
}
