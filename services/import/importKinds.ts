import type { RecordData } from "@/types/records";

import { fmeaImport } from "./fmea/fmeaImport";
import { msaImport } from "./msa/msaImport";
import { spcImport } from "./spc/spcImport";
import type { ImportKind } from "./types";

export type ImportType = RecordData<"import_batch">["rootType"];

export const IMPORT_KINDS: Record<ImportType, ImportKind> = {
  fmea: fmeaImport,
  characteristic: spcImport,
  msa_study: msaImport,
};
