import { MS_PER_HOUR } from "@taktwell/domain";

import type { NewRecord, RecordData } from "@/types/records";

export const CHARACTERISTIC_ID = "00000000-0000-4000-8000-000000000501";
/** Twenty of these give a centre line of 10 and X-bar limits of 8.846 and 11.154. */
export const STABLE_READINGS = [9, 10, 11, 10, 10];
export const HIGH_READINGS = [11, 12, 13, 12, 12];

const START_MS = Date.parse("2024-03-01T06:00:00.000Z");

export function getHourInstant(hour: number): string {
  return new Date(START_MS + hour * MS_PER_HOUR).toISOString();
}

export function buildCharacteristic(
  data: Partial<RecordData<"characteristic">> = {},
  id = CHARACTERISTIC_ID,
): NewRecord<"characteristic"> {
  return {
    type: "characteristic",
    id,
    data: {
      name: "Bore diameter",
      unit: "mm",
      lsl: 7,
      usl: 13,
      subgroupSize: 5,
      ...data,
    },
  };
}

/** One subgroup an hour, each with the data that `getData` gives for its hour. */
export function buildSubgroups(
  count: number,
  getData: (hour: number) => Partial<RecordData<"subgroup">> = () => ({}),
  parentId = CHARACTERISTIC_ID,
): NewRecord<"subgroup">[] {
  return Array.from({ length: count }, (_, hour) => ({
    type: "subgroup",
    parentId,
    data: {
      takenAt: getHourInstant(hour),
      values: STABLE_READINGS,
      ...getData(hour),
    },
  }));
}
