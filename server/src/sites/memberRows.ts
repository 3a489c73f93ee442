import { and, eq, isNotNull, isNull } from "drizzle-orm";

import type { Queryable, Transaction } from "../database/connectDatabase";
import { requireRow } from "../database/requireRow";
import { members, type MemberRow } from "../database/tables/members";
import { ApiError } from "../http/ApiError";

export async function findMemberRow(
  transaction: Transaction,
  siteId: string,
  memberId: string,
): Promise<MemberRow | undefined> {
  const [member] = await transaction
    .select()
    .from(members)
    .where(and(eq(members.siteId, siteId), eq(members.id, memberId)));
  return member;
}

export async function updateMemberRow(
  transaction: Transaction,
  { siteId, id }: MemberRow,
  changes: Partial<MemberRow> & { version: number },
): Promise<MemberRow> {
  return requireRow(
    await transaction
      .update(members)
      .set(changes)
      .where(and(eq(members.siteId, siteId), eq(members.id, id)))
      .returning(),
  );
}

/** Lists the members who can sign in to the site. */
export function listAccountMembers(database: Queryable, siteId: string) {
  return database
    .select()
    .from(members)
    .where(
      and(
        eq(members.siteId, siteId),
        isNotNull(members.userId),
        isNull(members.removedAt),
      ),
    );
}

/** Call it after changing a member; throwing rolls the change back. */
export async function requireRemainingOwner(
  transaction: Transaction,
  siteId: string,
): Promise<void> {
  const accountMembers = await listAccountMembers(transaction, siteId);
  if (!accountMembers.some((member) => member.role === "owner")) {
    throw new ApiError("last_owner", `site ${siteId} must keep an owner`);
  }
}
