import { listIndices } from "@taktwell/domain";

import { type DemoBuilder, getDemoId } from "./createDemoBuilder";

const BORE_OFFSETS_UM = [4, -9, 18, 7, -13, 0, 11, -5, 24, -20];
const OPERATOR_BIASES_UM = [2.5, 0.5, -2.5];
const NOISE_UM = [0, 2, -1, 1, -2, 0, 3, -1, -2, 1, 0];
const SIZE = { parts: 10, operators: 3, trials: 3 };

/** Only the first `trialCount` trials are measured. */
function buildReadings(nominalMm: number, trialCount: number) {
  return BORE_OFFSETS_UM.map((offsetUm, partIndex) =>
    OPERATOR_BIASES_UM.map((biasUm, operatorIndex) =>
      listIndices(SIZE.trials).map((trialIndex) => {
        if (trialIndex >= trialCount) return null;
        const noiseUm =
          NOISE_UM[
            (partIndex * 9 + operatorIndex * 3 + trialIndex) % NOISE_UM.length
          ] ?? 0;
        return (
          Math.round(nominalMm * 1000 + offsetUm + biasUm + noiseUm) / 1000
        );
      }),
    ),
  );
}

export function addDemoGageStudies(demo: DemoBuilder): void {
  const commonFields = {
    ...SIZE,
    unit: "mm",
    operatorNames: ["Marek", "Tom", "Priya"],
  };
  demo.addRecord(
    {
      type: "msa_study",
      id: getDemoId("msa-bore"),
      data: {
        ...commonFields,
        gauge: "Bore gauge BG-07",
        feature: "Housing bore",
        tolerance: 0.08,
        readings: buildReadings(42, 3),
      },
    },
    { daysAgo: 12 },
  );
  demo.addRecord(
    {
      type: "msa_study",
      id: getDemoId("msa-shaft"),
      data: {
        ...commonFields,
        gauge: "Micrometer MC-12",
        feature: "Output shaft",
        tolerance: 0.2,
        readings: buildReadings(25, 1),
      },
    },
    { daysAgo: 1, author: "editor" },
  );
}
