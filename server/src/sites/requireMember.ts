import { canEditRecords, canManageSite } from "@taktwell/domain";
import { and, eq, isNull } from "drizzle-orm";

import type { Queryable } from "../database/connectDatabase";
import { members, type MemberRow } from "../database/tables/members";
import { ApiError } from "../http/ApiError";

/** A non-member gets the same `not_found` as for a site that does not exist. */
export async function requireMember(
  database: Queryable,
  siteId: string,
  userId: string,
): Promise<MemberRow> {
  const [member] = await database
    .select()
    .from(members)
    .where(
      and(
        eq(members.siteId, siteId),
        eq(members.userId, userId),
        isNull(members.removedAt),
      ),
    );
  if (!member) {
    throw new ApiError("not_found", `site ${siteId} was not found`);
  }
  return member;
}

export async function requireEditor(
  database: Queryable,
  siteId: string,
  userId: string,
): Promise<MemberRow> {
  const member = await requireMember(database, siteId, userId);
  if (!canEditRecords(member.role)) {
    throw new ApiError(
      "forbidden",
      `role must be owner or editor: received ${member.role}`,
    );
  }
  return member;
}

export async function requireOwner(
  database: Queryable,
  siteId: string,
  userId: string,
): Promise<MemberRow> {
  const member = await requireMember(database, siteId, userId);
  if (!canManageSite(member.role)) {
    throw new ApiError(
      "forbidden",
      `role must be owner: received ${member.role}`,
    );
  }
  return member;
}
