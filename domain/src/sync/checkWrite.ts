import { canEditRecords } from "../records";
import { hasSameContent } from "./mergeWrite";
import { checkSignedDeletion } from "./signatureRules";
import { getTypeRules } from "./typeRules";
import type {
  IncomingWrite,
  RecordChange,
  RecordWithData,
  StoredRecord,
  WriteContext,
} from "./types";
import { WriteRejection } from "./WriteRejection";

export function checkRole({ member }: WriteContext): void {
  if (canEditRecords(member.role)) return;
  throw new WriteRejection(
    403,
    "forbidden",
    `writing a record requires role owner or editor, received ${member.role}`,
  );
}

export function requireData(record: StoredRecord): RecordWithData {
  if (record.data) return { ...record, data: record.data };
  throw new WriteRejection(
    410,
    "record_erased",
    `record ${record.id} was erased from the trash`,
  );
}

export function checkIdentity(
  write: IncomingWrite,
  stored: StoredRecord,
): void {
  for (const field of ["type", "parentId"] as const) {
    if (write[field] === stored[field]) continue;
    throw new WriteRejection(
      422,
      "immutable_field",
      `${field} cannot change: expected ${stored[field]}, received ${write[field]}`,
    );
  }
}

export function checkMutability(
  write: IncomingWrite,
  stored: RecordWithData | undefined,
): void {
  if (!getTypeRules(write.type).isImmutable) return;
  if (stored ? hasSameContent(write, stored) : write.deletedAt === null) return;
  throw new WriteRejection(
    422,
    "record_immutable",
    `a record of type ${write.type} can be neither changed nor deleted`,
  );
}

/**
 * Returns the ancestors that have arrived, nearest first. Refuses a write below
 * a tombstone, which nobody could ever see, and one that would close a cycle.
 */
export async function requireAncestors(
  write: IncomingWrite,
  { reader }: WriteContext,
): Promise<RecordWithData[]> {
  const ancestors: RecordWithData[] = [];
  let ancestorId = write.parentId;
  while (ancestorId !== null) {
    if (ancestorId === write.id) {
      throw new WriteRejection(
        422,
        "invalid_record",
        `parentId ${write.parentId} would make record ${write.id} its own ancestor`,
      );
    }
    const ancestor = await reader.getRecord(ancestorId);
    if (!ancestor) break;
    ancestors.push(requireData(ancestor));
    ancestorId = ancestor.parentId;
  }
  return ancestors;
}

export async function checkChange(
  change: RecordChange,
  descendants: StoredRecord[],
  context: WriteContext,
): Promise<void> {
  await getTypeRules(change.merged.type).checkChange?.(change, context);
  if (change.isDeletion) checkSignedDeletion(descendants, context);
}
