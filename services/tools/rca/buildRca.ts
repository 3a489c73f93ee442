import type { RecordData } from "@/types/records";

/** Returns the data of an empty analysis, with `fields` set. */
export function buildRca(
  fields: Partial<RecordData<"rca">>,
): RecordData<"rca"> {
  return { mode: "five_whys", problem: "", whys: [], causes: [], ...fields };
}
