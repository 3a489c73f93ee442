import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { EMPTY_FMEA_ROW } from "@/services/tools/fmea/emptyFmeaRow";
import type { NewRecord, RecordData } from "@/types/records";

import { getButton, getField, openTool, pressButton } from "./screen";
import { expect } from "./test";

/** Returns the FMEA "Gearbox assembly" with one row. */
export function buildFmeaRecords(
  row: Partial<RecordData<"fmea_row">>,
): NewRecord[] {
  const id = randomUUID();
  return [
    { type: "fmea", id, data: { title: "Gearbox assembly", scope: "" } },
    { type: "fmea_row", parentId: id, data: { ...EMPTY_FMEA_ROW, ...row } },
  ];
}

/** Goes from Home to a new, empty FMEA. */
export async function createFmea(
  phone: Page,
  title = "Gearbox assembly",
): Promise<void> {
  await openTool(phone, "FMEA");
  await pressButton(phone, "New FMEA");
  await getField(phone, "Title").fill(title);
  await pressButton(phone, "Create FMEA");
  await expect(getButton(phone, "Add failure mode")).toBeVisible();
}
