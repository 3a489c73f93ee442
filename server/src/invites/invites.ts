import { randomInt } from "node:crypto";

import {
  buildInviteLink,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  MS_PER_DAY,
} from "@taktwell/domain";
import { and, eq, gt, lte } from "drizzle-orm";
import type { z } from "zod";

import { requireRow } from "../database/requireRow";
import { invites, type InviteRow } from "../database/tables/invites";
import type { MemberRow } from "../database/tables/members";
import type { Dependencies } from "../dependencies";
import { enqueueInviteMail } from "./inviteMailJob";
import type { createInviteSchema, inviteSchema } from "./inviteSchemas";
import { ApiError } from "../http/ApiError";
import { listAccountMembers } from "../sites/memberRows";

/** Omits 0, O, 1, I and L, which are easy to confuse when typed. */
const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * MS_PER_DAY;

type Invite = z.infer<typeof inviteSchema>;

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join("");
}

function toInvite(invite: InviteRow): Invite {
  return {
    id: invite.id,
    email: invite.email,
    role: invite.role,
    code: invite.code,
    link: buildInviteLink(invite.code),
    createdAt: invite.createdAt.toISOString(),
    expiresAt: invite.expiresAt.toISOString(),
  };
}

/** Inviting an address again keeps its code, renews the invite and resends the mail. */
export async function createInvite(
  { database, clock, jobQueue }: Dependencies,
  inviter: MemberRow,
  { email, role }: z.infer<typeof createInviteSchema>,
): Promise<Invite> {
  const { siteId } = inviter;
  const accountMembers = await listAccountMembers(database, siteId);
  if (accountMembers.some((member) => member.email === email)) {
    throw new ApiError("already_member", "email already belongs to a member");
  }
  const createdAt = clock.getTime();
  const values = {
    role,
    inviterName: inviter.name,
    createdAt,
    expiresAt: new Date(createdAt.getTime() + INVITE_LIFETIME_MS),
  };
  const invite = requireRow(
    await database
      .insert(invites)
      .values({ siteId, email, code: generateInviteCode(), ...values })
      .onConflictDoUpdate({
        target: [invites.siteId, invites.email],
        set: values,
      })
      .returning(),
  );
  await enqueueInviteMail(jobQueue, invite.id);
  return toInvite(invite);
}

export async function listPendingInvites(
  { database, clock }: Dependencies,
  siteId: string,
): Promise<Invite[]> {
  const rows = await database
    .select()
    .from(invites)
    .where(
      and(eq(invites.siteId, siteId), gt(invites.expiresAt, clock.getTime())),
    )
    .orderBy(invites.email);
  return rows.map(toInvite);
}

export async function revokeInvite(
  { database }: Dependencies,
  siteId: string,
  inviteId: string,
): Promise<void> {
  const { rowCount } = await database
    .delete(invites)
    .where(and(eq(invites.siteId, siteId), eq(invites.id, inviteId)));
  if (rowCount === 0) {
    throw new ApiError("not_found", `invite ${inviteId} was not found`);
  }
}

export async function deleteExpiredInvites({
  database,
  clock,
}: Dependencies): Promise<void> {
  await database.delete(invites).where(lte(invites.expiresAt, clock.getTime()));
}
