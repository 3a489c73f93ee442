import { DEFAULT_KAIZEN_DIRECTION } from "@taktwell/domain";

import type { RecordData } from "@/types/records";

/** Returns the data of a new Kaizen, which starts as an idea. */
export function buildKaizen(
  fields: Partial<RecordData<"kaizen">> & { title: string },
): RecordData<"kaizen"> {
  return {
    problem: "",
    metricName: "",
    unit: "",
    betterDirection: DEFAULT_KAIZEN_DIRECTION,
    beforeValue: null,
    targetValue: null,
    afterValue: null,
    yearlySaving: null,
    status: "idea",
    ...fields,
  };
}
