import { a3Schemas } from "./a3";
import { actionSchemas } from "./actions";
import { assistantSchemas } from "./assistant";
import { attachmentSchemas } from "./attachments";
import { auditScheduleSchemas } from "./auditSchedules";
import { conflictSchemas } from "./conflicts";
import { eightDSchemas } from "./eightD";
import { fiveSSchemas } from "./fiveS";
import { fmeaSchemas } from "./fmea";
import { importSchemas } from "./imports";
import { kaizenSchemas } from "./kaizen";
import { linkSchemas } from "./links";
import { lotoSchemas } from "./loto";
import { machineSchemas } from "./machines";
import { msaSchemas } from "./msa";
import { oeeSchemas } from "./oee";
import { rcaSchemas } from "./rca";
import { signatureSchemas } from "./signatures";
import { spcSchemas } from "./spc";
import { vsmSchemas } from "./vsm";

/**
 * The `data` schema of each record type. Every object is loose, so that fields
 * from a later release survive a write.
 */
export const recordDataSchemas = {
  ...a3Schemas,
  ...actionSchemas,
  ...assistantSchemas,
  ...attachmentSchemas,
  ...auditScheduleSchemas,
  ...conflictSchemas,
  ...eightDSchemas,
  ...fiveSSchemas,
  ...fmeaSchemas,
  ...importSchemas,
  ...kaizenSchemas,
  ...linkSchemas,
  ...lotoSchemas,
  ...machineSchemas,
  ...oeeSchemas,
  ...rcaSchemas,
  ...msaSchemas,
  ...signatureSchemas,
  ...spcSchemas,
  ...vsmSchemas,
};

export type RecordType = keyof typeof recordDataSchemas;
