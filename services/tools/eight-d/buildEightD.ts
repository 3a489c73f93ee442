import type { RecordData } from "@/types/records";

const EMPTY_STEP = { text: "", done: false };

/** Returns the data of an empty internal 8D, with `fields` set. */
export function buildEightD(
  fields: Partial<RecordData<"report_8d">>,
): RecordData<"report_8d"> {
  return {
    title: "",
    status: "draft",
    source: "internal",
    steps: {
      D0: EMPTY_STEP,
      D1: EMPTY_STEP,
      D2: EMPTY_STEP,
      D3: EMPTY_STEP,
      D4: EMPTY_STEP,
      D5: EMPTY_STEP,
      D6: EMPTY_STEP,
      D7: EMPTY_STEP,
      D8: EMPTY_STEP,
    },
    team: [],
    problem: {},
    stock: [],
    ...fields,
  };
}
