import { randomUUID } from "node:crypto";

import { IMPORT_KINDS, type ImportType } from "@/services/import/importKinds";
import { parseSheets } from "@/services/import/parseSheets";
import { type ImportPlan, planImport } from "@/services/import/planImport";
import { readSourceFile } from "@/services/import/readSourceFile";
import { suggestSettings } from "@/services/import/suggestSettings";
import type {
  ImportContext,
  ImportSettings,
  SourceFile,
} from "@/services/import/types";
import type { NewRecord, RecordData, RecordType } from "@/types/records";

import { createNodeHashing } from "./fakes/fakeEnvironment";

export function readTestFile(
  type: ImportType,
  name: string,
  bytes: Uint8Array,
): Promise<SourceFile> {
  return readSourceFile(
    { uri: name, name, byteCount: bytes.length, readBytes: async () => bytes },
    {
      fields: IMPORT_KINDS[type].fields,
      hashing: createNodeHashing(),
      parseLargeFile: async ({ format }) => parseSheets(bytes, format),
    },
  );
}

export function createImportContext(): ImportContext {
  return {
    importId: randomUUID(),
    createId: randomUUID,
    nowMs: Date.parse("2027-01-10T12:00:00Z"),
    timeZone: "Europe/London",
    members: [],
  };
}

/** Runs the import of one file up to its preview, accepting the suggested settings. Text is a CSV file. */
export async function planFileImport(
  type: ImportType,
  content: string | Uint8Array,
  settings: Partial<ImportSettings> = {},
  name = typeof content === "string" ? "sample.csv" : "sample.xlsx",
): Promise<ImportPlan> {
  const kind = IMPORT_KINDS[type];
  const bytes =
    typeof content === "string" ? new TextEncoder().encode(content) : content;
  const file = await readTestFile(type, name, bytes);
  return planImport(
    file,
    kind,
    { ...suggestSettings(file, kind), ...settings },
    createImportContext(),
  );
}

/** Throws unless the plan is ready to import. */
export function listPlannedData<Type extends RecordType>(
  plan: ImportPlan,
  type: Type,
): RecordData<Type>[] {
  if (plan.status !== "ready")
    throw new Error(
      `plan.status must be ready, received ${JSON.stringify(plan)}`,
    );
  return plan.records
    .filter(
      (record): record is NewRecord & NewRecord<Type> => record.type === type,
    )
    .map(({ data }) => data as RecordData<Type>);
}
