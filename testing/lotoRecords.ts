import type { NewRecord } from "@/types/records";

export const LOTO_PROCEDURE_ID = "00000000-0000-4000-8000-0000000010a0";

/** A draft procedure with one energy source and two photo steps. */
export const LOTO_PROCEDURE: NewRecord<"loto_procedure"> = {
  type: "loto_procedure",
  id: LOTO_PROCEDURE_ID,
  data: {
    equipment: "Press 3",
    energySources: [
      {
        id: "electric",
        type: "electric",
        magnitude: "400 V",
        isolationPoint: "Isolator Q1",
      },
    ],
    steps: [
      { id: "isolator", text: "Lock isolator Q1", requiresPhoto: true },
      { id: "ram", text: "Fit the ram block", requiresPhoto: true },
    ],
  },
};
