import type { RecordData } from "@/types/records";

/** Returns the data of an empty A3, with `fields` set. */
export function buildA3(
  fields: Partial<RecordData<"report_a3">>,
): RecordData<"report_a3"> {
  return {
    title: "",
    status: "draft",
    sections: {
      background: "",
      currentState: "",
      goal: "",
      rootCause: "",
      countermeasures: "",
      plan: "",
      followUp: "",
    },
    ...fields,
  };
}
