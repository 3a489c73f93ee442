import type { CapabilityStudy } from "@taktwell/domain";

import { formatCount, formatNumber } from "@/utils/numbers";

export const UNSTABLE_PROCESS_WARNING =
  "Not reliable: the process was out of control during this period.";

/** With one specification limit, the one-sided indices replace Cp, Cpk, Pp and Ppk. */
export function listCapabilityIndices({ indices }: CapabilityStudy) {
  const { cp, cpk, pp, ppk, cpl, cpu, ppl, ppu } = indices;
  if (cpk === null && cpl === null && cpu === null) return [];
  const valuesByLabel =
    cpk === null
      ? { Cpl: cpl, Cpu: cpu, Ppl: ppl, Ppu: ppu }
      : { Cp: cp, Cpk: cpk, Pp: pp, Ppk: ppk };
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value === null
      ? []
      : { label, index: value, value: formatNumber(value, 2) },
  );
}

export function explainMissingIndices({ sigma }: CapabilityStudy): string {
  return sigma === 0
    ? "Every range is 0, so capability cannot be worked out. The gauge is probably too coarse."
    : "Add a specification limit to see capability.";
}

export function describeHistogram(study: CapabilityStudy): string {
  return `Histogram of ${formatCount(study.values.length, "reading")}, ${study.outOfSpecificationCount} outside specification`;
}
