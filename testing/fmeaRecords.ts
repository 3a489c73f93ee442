import { EMPTY_FMEA_ROW } from "@/services/tools/fmea/emptyFmeaRow";
import type { NewRecord, RecordData } from "@/types/records";

export const FMEA_ID = "00000000-0000-4000-8000-0000000000f1";
export const FMEA_ROW_ID = "00000000-0000-4000-8000-0000000000f2";

/** An RPN of 120, which the default threshold flags. */
export const FLAGGED_RATINGS = { severity: 8, occurrence: 5, detection: 3 };

/** Returns the FMEA "Gearbox assembly" with the row "Torque too low". */
export function buildFmeaRecords(
  rowFields: Partial<RecordData<"fmea_row">> = {},
): NewRecord[] {
  return [
    {
      type: "fmea",
      id: FMEA_ID,
      data: { title: "Gearbox assembly", scope: "" },
    },
    {
      type: "fmea_row",
      id: FMEA_ROW_ID,
      parentId: FMEA_ID,
      data: { ...EMPTY_FMEA_ROW, failureMode: "Torque too low", ...rowFields },
    },
  ];
}
