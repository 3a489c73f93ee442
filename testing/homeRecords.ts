import type { NewRecord, RecordData } from "@/types/records";

import {
  buildCharacteristic,
  buildSubgroups,
  HIGH_READINGS,
} from "./spcBuilders";

export function buildMachine(id: string, name: string): NewRecord<"machine"> {
  return { type: "machine", id, data: { name, idealCycleSec: 30 } };
}

export function buildOpenAction(
  parentId: string,
  data: Partial<RecordData<"action">>,
): NewRecord<"action"> {
  return {
    type: "action",
    parentId,
    data: { text: "Replace the reamer", status: "open", ...data },
  };
}

/** A characteristic whose 21st subgroup is above the upper control limit. */
export function buildAlertingChart(
  id: string,
  data: Partial<RecordData<"characteristic">> = {},
): NewRecord[] {
  return [
    buildCharacteristic(data, id),
    ...buildSubgroups(
      21,
      (hour) => (hour === 20 ? { values: HIGH_READINGS } : {}),
      id,
    ),
  ];
}
