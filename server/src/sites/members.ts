import { randomUUID } from "node:crypto";

import { canManageSite, type Role } from "@taktwell/domain";

import type { SiteChange } from "./changeSite";
import {
  findMemberRow,
  requireRemainingOwner,
  updateMemberRow,
} from "./memberRows";
import { insertSiteRemovals } from "./siteRemovals";
import { requireRow } from "../database/requireRow";
import { members, type MemberRow } from "../database/tables/members";
import { ApiError } from "../http/ApiError";

/** Adds a person without an account. Repeating an `id` returns that person unchanged. */
export async function addNamedMember(
  { transaction, version, caller: { siteId } }: SiteChange,
  { id = randomUUID(), name }: { id?: string; name: string },
): Promise<MemberRow> {
  const existing = await findMemberRow(transaction, siteId, id);
  if (existing?.userId) {
    throw new ApiError("id_in_use", `id ${id} belongs to an account's member`);
  }
  return (
    existing ??
    requireRow(
      await transaction
        .insert(members)
        .values({ siteId, id, name, role: "viewer", version })
        .returning(),
    )
  );
}

export async function updateMember(
  { transaction, version, caller: { siteId } }: SiteChange,
  memberId: string,
  { role, name }: { role?: Role; name?: string },
): Promise<MemberRow> {
  const member = await findMemberRow(transaction, siteId, memberId);
  if (!member || member.removedAt) {
    throw new ApiError("not_found", `member ${memberId} was not found`);
  }
  if (role && !member.userId) {
    throw new ApiError(
      "account_required",
      `role needs an account: member ${memberId} has none`,
    );
  }
  if (name && member.userId) {
    throw new ApiError(
      "forbidden",
      `name of member ${memberId} can be changed only by that account`,
    );
  }
  const updated = await updateMemberRow(transaction, member, {
    role,
    name,
    version,
  });
  await requireRemainingOwner(transaction, siteId);
  return updated;
}

/** An owner removes anyone; any other member can only leave. */
export async function removeMember(
  { transaction, version, caller }: SiteChange,
  memberId: string,
  now: Date,
): Promise<void> {
  const member = await findMemberRow(transaction, caller.siteId, memberId);
  if (member?.id !== caller.id && !canManageSite(caller.role)) {
    throw new ApiError(
      "forbidden",
      `role must be owner to remove another member: received ${caller.role}`,
    );
  }
  if (!member) {
    throw new ApiError("not_found", `member ${memberId} was not found`);
  }
  await updateMemberRow(transaction, member, {
    removedAt: member.removedAt ?? now,
    version,
  });
  await insertSiteRemovals(transaction, [member]);
  await requireRemainingOwner(transaction, caller.siteId);
}
