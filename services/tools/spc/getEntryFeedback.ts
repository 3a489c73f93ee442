import {
  getSpcChartType,
  getSpecificationBreach,
  type SpcPoint,
} from "@taktwell/domain";

import type { Tone } from "@/config/theme";
import type { RecordData } from "@/types/records";

import { createPointFormatter } from "./createSpcFormatter";
import {
  describeSpecification,
  describeViolations,
  getChartConfig,
} from "./spcText";

interface EntryFeedback {
  tone: Tone;
  title: string;
  message: string;
}

function describeBreaches(
  characteristic: RecordData<"characteristic">,
  readings: (number | null)[],
): string | null {
  const readingNumbers = readings.flatMap((value, index) =>
    value !== null && getSpecificationBreach(value, characteristic)
      ? index + 1
      : [],
  );
  if (readingNumbers.length === 0) return null;
  return readingNumbers.length === 1
    ? `Reading ${readingNumbers[0]} is outside specification`
    : `Readings ${readingNumbers.join(", ")} are outside specification`;
}

/** `readings` holds null for each blank field; `point` is null until the entry is complete. */
export function getEntryFeedback(
  characteristic: RecordData<"characteristic">,
  readings: (number | null)[],
  point: SpcPoint | null,
): EntryFeedback {
  const breaches = describeBreaches(characteristic, readings);
  if (point && point.violations.length > 0) {
    const rules = describeViolations(
      getSpcChartType(characteristic),
      point.violations,
    );
    return {
      tone: "danger",
      title: "Out of control",
      message: breaches ? `${rules} ${breaches}.` : rules,
    };
  }
  const specification = describeSpecification(characteristic);
  if (breaches)
    return {
      tone: "danger",
      title: breaches,
      message: `Specification ${specification}`,
    };
  if (point) {
    const message = createPointFormatter(characteristic, [
      point,
    ]).describeStatistics(point);
    return point.location.limits
      ? { tone: "success", title: "In control", message }
      : { tone: "info", title: "Adds to the baseline", message };
  }
  const enteredCount = readings.filter((value) => value !== null).length;
  const prompt =
    readings.length === 1 ? "Enter the reading" : "Enter the count";
  return {
    tone: "neutral",
    title:
      readings.length > 1
        ? `${enteredCount} of ${readings.length} readings`
        : prompt,
    message: specification
      ? `Specification ${specification}`
      : getChartConfig(characteristic).description,
  };
}
