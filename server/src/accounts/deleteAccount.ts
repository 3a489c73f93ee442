import { eq } from "drizzle-orm";

import { signInCodes } from "../database/tables/signInCodes";
import { sites } from "../database/tables/sites";
import { users, type UserRow } from "../database/tables/users";
import type { Dependencies } from "../dependencies";
import { listMemberships } from "./users";
import { incrementSettingsVersion } from "../sites/changeSite";
import {
  listAccountMembers,
  requireRemainingOwner,
  updateMemberRow,
} from "../sites/memberRows";

/** Replaces the name in member lists and history. A signature holds its own copy. */
const DELETED_MEMBER_NAME = "Former member";

/**
 * Deletes the account, and each site in which it is the only account. Throws
 * `last_owner`, and changes nothing, if any other site would have no owner.
 */
export async function deleteAccount(
  { database, clock }: Dependencies,
  user: UserRow,
): Promise<void> {
  await database.transaction(async (transaction) => {
    for (const member of await listMemberships(transaction, user.id)) {
      const { siteId } = member;
      await updateMemberRow(transaction, member, {
        version: await incrementSettingsVersion(transaction, siteId),
        userId: null,
        email: null,
        name: DELETED_MEMBER_NAME,
        removedAt: member.removedAt ?? clock.getTime(),
      });
      if ((await listAccountMembers(transaction, siteId)).length === 0) {
        await transaction.delete(sites).where(eq(sites.id, siteId));
      } else {
        await requireRemainingOwner(transaction, siteId);
      }
    }
    await transaction
      .delete(signInCodes)
      .where(eq(signInCodes.email, user.email));
    await transaction.delete(users).where(eq(users.id, user.id));
  });
}
