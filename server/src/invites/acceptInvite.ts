import { and, eq, gt, isNotNull } from "drizzle-orm";

import { invites } from "../database/tables/invites";
import { members } from "../database/tables/members";
import type { UserRow } from "../database/tables/users";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/ApiError";
import { incrementSettingsVersion } from "../sites/changeSite";
import type { Site } from "../sites/siteResponses";
import { findSite } from "../sites/sites";

function createInvalidInviteError(): ApiError {
  return new ApiError("invalid_invite", "code matches no pending invite");
}

/** A member who was removed gets the same member id back, and so keeps their records. */
export function acceptInvite(
  { database, clock }: Dependencies,
  { id: userId, email, name }: UserRow,
  code: string,
): Promise<Site> {
  const isPending = and(
    eq(invites.code, code),
    gt(invites.expiresAt, clock.getTime()),
  );
  return database.transaction(async (transaction) => {
    const [invite] = await transaction.select().from(invites).where(isPending);
    if (!invite) throw createInvalidInviteError();
    if (invite.email !== email) {
      throw new ApiError(
        "invite_email_mismatch",
        "the invite was sent to another e-mail address",
      );
    }

    const { siteId } = invite;
    const version = await incrementSettingsVersion(transaction, siteId);
    // The invite may have been revoked or changed while the lock was awaited.
    const [consumed] = await transaction
      .delete(invites)
      .where(isPending)
      .returning();
    if (!consumed) throw createInvalidInviteError();

    const values = { name, role: consumed.role, removedAt: null, version };
    await transaction
      .insert(members)
      .values({ siteId, userId, email, ...values })
      .onConflictDoUpdate({
        target: [members.userId, members.siteId],
        set: values,
        setWhere: isNotNull(members.removedAt),
      });
    const site = await findSite(transaction, userId, siteId);
    if (!site) throw createInvalidInviteError();
    return site;
  });
}
