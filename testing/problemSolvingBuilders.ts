import {
  EIGHT_D_STEP_KEYS,
  type EightDStepKey,
  FISHBONE_CATEGORIES,
} from "@taktwell/domain";

import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import type { RecordData } from "@/types/records";

export function getTestId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;
}

export function buildDoneSteps(
  doneStepKeys: readonly EightDStepKey[] = EIGHT_D_STEP_KEYS,
): RecordData<"report_8d">["steps"] {
  const { steps } = buildEightD({});
  for (const key of doneStepKeys)
    steps[key] = { text: `Result of ${key}`, done: true };
  return steps;
}

/** Returns `countPerCategory` causes of about 80 characters in each of the six categories. */
export function buildLongCauses(
  countPerCategory: number,
): RecordData<"rca">["causes"] {
  return FISHBONE_CATEGORIES.flatMap((category, categoryIndex) =>
    Array.from({ length: countPerCategory }, (_, index) => {
      const position = categoryIndex * countPerCategory + index + 1;
      return {
        id: getTestId(100 + position),
        category,
        text: `Cause ${position}: the fixture clamp loses pressure when the hydraulic oil is still cold`,
      };
    }),
  );
}
