import {
  deriveLockoutState,
  isLockoutActive,
  listMissingEventFields,
  type LotoEventData,
  type LotoPhoto,
  type LotoRunFields,
  type LotoSignature,
} from "../loto";
import { canManageSite, isJsonEqual } from "../records";
import type {
  RecordChange,
  StoredRecord,
  TypeRules,
  WriteContext,
} from "./types";
import { WriteRejection } from "./WriteRejection";

interface DataByType {
  loto_run: LotoRunFields;
  loto_event: LotoEventData;
  attachment: LotoPhoto["data"];
  signature: LotoSignature["data"];
}

/** The type decides the shape of `data`, because every write passes that type's schema. */
function hasDataOfType<Type extends keyof DataByType>(
  record: StoredRecord,
  type: Type,
): record is StoredRecord & { data: DataByType[Type] } {
  return record.type === type && record.data !== null;
}

async function isRunActive(
  run: StoredRecord,
  { reader }: WriteContext,
): Promise<boolean> {
  if (!hasDataOfType(run, "loto_run")) return false;
  const listChildren = async <Type extends keyof DataByType>(type: Type) =>
    (await reader.getChildren(run.id, type)).filter((child) =>
      hasDataOfType(child, type),
    );
  const { state } = deriveLockoutState(
    run.data,
    await listChildren("loto_event"),
    await listChildren("attachment"),
    await listChildren("signature"),
  );
  return isLockoutActive(state);
}

/** Unlike `isDeletion`, includes a record that arrives deleted, possibly after its children. */
function isMovedToTrash({ stored, merged }: RecordChange): boolean {
  return merged.deletedAt !== null && !stored?.deletedAt;
}

async function checkRunsEnded(runs: StoredRecord[], context: WriteContext) {
  for (const run of runs) {
    if (!(await isRunActive(run, context))) continue;
    throw new WriteRejection(
      422,
      "lockout_active",
      `loto_run ${run.id} must be released or cancelled before it or its procedure is deleted`,
    );
  }
}

function checkActor(field: string, value: unknown, { member }: WriteContext) {
  if (value === member.id) return;
  throw new WriteRejection(
    403,
    "lock_owner_mismatch",
    `${field} must be the caller's member id: expected ${member.id}, received ${String(value)}`,
  );
}

async function checkEventWrite(
  { merged }: RecordChange,
  context: WriteContext,
): Promise<void> {
  if (!hasDataOfType(merged, "loto_event")) {
    throw new Error(`merged.type must be loto_event, received ${merged.type}`);
  }
  const { data } = merged;
  const { role } = context.member;
  checkActor("memberId", data.memberId, context);
  const missingFields = listMissingEventFields(data);
  if (missingFields.length > 0) {
    throw new WriteRejection(
      422,
      "invalid_record",
      `an event of kind ${data.kind} requires ${missingFields.join(", ")}`,
    );
  }
  if (data.kind === "lock_force_removed" && !canManageSite(role)) {
    throw new WriteRejection(
      403,
      "lock_owner_mismatch",
      `kind lock_force_removed requires role owner, received ${role}`,
    );
  }
  if (data.kind === "lock_removed" && data.lockId) {
    // If the lock has not arrived, `deriveLockoutState` compares the members instead.
    const lock = await context.reader.getRecord(data.lockId);
    if (lock?.data) {
      checkActor("the lock's memberId", lock.data.memberId, context);
    }
  }
}

async function checkRunWrite(change: RecordChange, context: WriteContext) {
  const { stored, merged } = change;
  if (!stored) checkActor("performerId", merged.data.performerId, context);
  if (stored && !isJsonEqual(stored.data, merged.data)) {
    throw new WriteRejection(
      422,
      "record_immutable",
      `the data of loto_run ${merged.id}, including its procedure copy, cannot change`,
    );
  }
  if (isMovedToTrash(change)) await checkRunsEnded([merged], context);
}

async function checkProcedureWrite(
  change: RecordChange,
  context: WriteContext,
) {
  if (!isMovedToTrash(change)) return;
  const runs = await context.reader.getChildren(change.merged.id, "loto_run");
  await checkRunsEnded(runs, context);
}

async function checkEvidenceWrite(
  { stored, merged }: RecordChange,
  { reader }: WriteContext,
) {
  if (!stored || !merged.parentId) return;
  const parent = await reader.getRecord(merged.parentId);
  if (parent?.type !== "loto_run") return;
  throw new WriteRejection(
    422,
    "record_immutable",
    `attachment ${merged.id} is evidence of loto_run ${parent.id} and can be neither changed nor deleted`,
  );
}

export const LOTO_RULES: [string, TypeRules][] = [
  ["attachment", { checkChange: checkEvidenceWrite }],
  ["loto_procedure", { checkChange: checkProcedureWrite }],
  [
    "loto_run",
    {
      checkChange: checkRunWrite,
      shouldRestoreAncestors: ({ deletedAt }) => deletedAt === null,
    },
  ],
  [
    "loto_event",
    {
      isImmutable: true,
      checkChange: checkEventWrite,
      shouldRestoreAncestors: () => true,
    },
  ],
];
