import { hash, verify } from "@node-rs/argon2";
import { MS_PER_MINUTE } from "@taktwell/domain";
import { and, eq, ne } from "drizzle-orm";

import { sessions } from "../database/tables/sessions";
import { users } from "../database/tables/users";
import type { Dependencies } from "../dependencies";
import type { Session } from "./sessions";
import { ApiError } from "../http/ApiError";

/** How long after a sign-in by code a forgotten password can be replaced. */
const RECOVERY_WINDOW_MS = 15 * MS_PER_MINUTE;

/** Keyboards differ in how they compose accented letters. */
function normalizePassword(password: string): string {
  return password.normalize("NFKC");
}

export async function isPasswordCorrect(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  // Equal work, so that the response time does not tell whether an account exists.
  await hash(password);
  return false;
}

function isRecoveryAllowed({ codeVerifiedAt }: Session, now: Date): boolean {
  return (
    codeVerifiedAt !== null &&
    now.getTime() - codeVerifiedAt.getTime() < RECOVERY_WINDOW_MS
  );
}

/** Sets the password and revokes the user's other sessions. */
export async function setPassword(
  { database, clock }: Dependencies,
  session: Session,
  input: { password: string; currentPassword?: string },
): Promise<void> {
  const { userId, user, tokenHash } = session;
  const isAllowed =
    input.currentPassword && user.passwordHash
      ? await isPasswordCorrect(user.passwordHash, input.currentPassword)
      : !user.passwordHash || isRecoveryAllowed(session, clock.getTime());
  if (!isAllowed) {
    throw new ApiError("wrong_password", "currentPassword is missing or wrong");
  }

  const passwordHash = await hash(normalizePassword(input.password));
  await database.transaction(async (transaction) => {
    await transaction
      .update(users)
      .set({ passwordHash })
      .where(eq(users.id, userId));
    await transaction
      .delete(sessions)
      .where(
        and(eq(sessions.userId, userId), ne(sessions.tokenHash, tokenHash)),
      );
  });
}
