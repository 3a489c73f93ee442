import { MAX_NAME_LENGTH } from "@taktwell/domain";
import { eq } from "drizzle-orm";
import type { z } from "zod";

import type { userSchema } from "./accountSchemas";
import type { Transaction } from "../database/connectDatabase";
import { requireRow } from "../database/requireRow";
import { members } from "../database/tables/members";
import { users, type UserRow } from "../database/tables/users";
import type { Dependencies } from "../dependencies";
import { incrementSettingsVersion } from "../sites/changeSite";
import { updateMemberRow } from "../sites/memberRows";

export function toUser(user: UserRow): z.infer<typeof userSchema> {
  const { id, email, name, passwordHash } = user;
  return { id, email, name, hasPassword: passwordHash !== null };
}

/** A new account's default name is the local part of its e-mail address. */
export async function findOrCreateUser(
  { database, clock }: Dependencies,
  email: string,
  name = email.slice(0, Math.min(email.indexOf("@"), MAX_NAME_LENGTH)),
): Promise<UserRow> {
  return requireRow(
    await database
      .insert(users)
      .values({ email, name, createdAt: clock.getTime() })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
}

/** Sorted by site id, so that transactions that lock several sites cannot deadlock. */
export function listMemberships(transaction: Transaction, userId: string) {
  return transaction
    .select()
    .from(members)
    .where(eq(members.userId, userId))
    .orderBy(members.siteId);
}

export function renameUser(
  { database }: Dependencies,
  userId: string,
  name: string,
): Promise<UserRow> {
  return database.transaction(async (transaction) => {
    const rows = await transaction
      .update(users)
      .set({ name })
      .where(eq(users.id, userId))
      .returning();
    for (const member of await listMemberships(transaction, userId)) {
      if (member.removedAt) continue;
      const version = await incrementSettingsVersion(
        transaction,
        member.siteId,
      );
      await updateMemberRow(transaction, member, { name, version });
    }
    return requireRow(rows);
  });
}
