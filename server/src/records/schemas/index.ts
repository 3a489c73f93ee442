import { actionSchemas } from "./actions";
import { attachmentSchemas } from "./attachments";
import { conflictSchemas } from "./conflicts";
import { fmeaSchemas } from "./fmea";
import { machineSchemas } from "./machines";
import { signatureSchemas } from "./signatures";

/**
 * The `data` schema of each record type. Every object is loose, so that fields
 * from a later release survive a write.
 */
export const recordDataSchemas = {
  ...actionSchemas,
  ...attachmentSchemas,
  ...conflictSchemas,
  ...fmeaSchemas,
  ...machineSchemas,
  ...signatureSchemas,
};

export type RecordType = keyof typeof recordDataSchemas;
