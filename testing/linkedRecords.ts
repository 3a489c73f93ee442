import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import { buildRca } from "@/services/tools/rca/buildRca";
import type { NewRecord } from "@/types/records";

import { buildDoneSteps, getTestId } from "./problemSolvingBuilders";
import {
  buildCharacteristic,
  buildSubgroups,
  CHARACTERISTIC_ID,
  getHourInstant,
} from "./spcBuilders";

export const REPORT_ID = getTestId(11);
export const FMEA_ID = getTestId(12);
const RCA_ID = getTestId(13);
const WHY_ID = getTestId(14);
const FIX_HOUR = 20;

export const ANALYSIS: NewRecord = {
  type: "rca",
  id: RCA_ID,
  data: buildRca({
    problem: "Oversize bore",
    whys: [{ id: WHY_ID, text: "Worn reamer" }],
    rootWhyId: WHY_ID,
  }),
};
export const FMEA: NewRecord = {
  type: "fmea",
  id: FMEA_ID,
  data: { title: "Gearbox", scope: "" },
};
export const LINK: NewRecord = {
  type: "link",
  data: { kind: "related", source: { id: RCA_ID }, target: { id: FMEA_ID } },
};

/** An unsigned 8D with every step done, and `cleanCount` subgroups since its fix. */
export function buildProofRecords(cleanCount: number): NewRecord[] {
  const proof = {
    characteristicId: CHARACTERISTIC_ID,
    fixedAt: getHourInstant(FIX_HOUR),
    targetCount: 25,
  };
  return [
    buildCharacteristic(),
    ...buildSubgroups(FIX_HOUR + cleanCount),
    {
      type: "report_8d",
      id: REPORT_ID,
      data: buildEightD({
        title: "Bore drift",
        status: "closed",
        steps: buildDoneSteps(),
        proof,
      }),
    },
  ];
}
