import type { RecordData } from "@/types/records";

export const EMPTY_FMEA_ROW: RecordData<"fmea_row"> = {
  item: "",
  failureMode: "",
  effect: "",
  severity: null,
  cause: "",
  occurrence: null,
  control: "",
  detection: null,
};
