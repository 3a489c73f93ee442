import { hash, verify } from "@node-rs/argon2";
import { MS_PER_MINUTE, SIGN_IN_CODE_LIFETIME_MIN } from "@taktwell/domain";
import { and, eq, gt, lt, lte, sql } from "drizzle-orm";

import { signInCodes } from "../database/tables/signInCodes";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/ApiError";
import { buildSignInCodeMail } from "../mail/mailTemplates";

const MAX_ATTEMPT_COUNT = 5;
const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MIN * MS_PER_MINUTE;

/** Behaves the same whether or not `email` has an account. */
export async function sendSignInCode(
  { database, clock, mailer, generateSignInCode }: Dependencies,
  email: string,
): Promise<void> {
  const code = generateSignInCode();
  const values = {
    // A fast hash of six digits could be reversed at once.
    codeHash: await hash(code),
    attemptCount: 0,
    expiresAt: new Date(clock.getTime().getTime() + CODE_LIFETIME_MS),
  };
  await database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
  try {
    await mailer.sendMail(buildSignInCodeMail(email, code));
  } catch (cause) {
    throw new ApiError("mail_unavailable", "the sign-in mail was not sent", {
      cause,
    });
  }
}

/** Returns true at most once for a code. */
export async function consumeSignInCode(
  { database, clock }: Dependencies,
  email: string,
  code: string,
): Promise<boolean> {
  const hasEmail = eq(signInCodes.email, email);
  // The attempt is counted before the comparison, so parallel guesses share the limit.
  const [stored] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        hasEmail,
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, clock.getTime()),
      ),
    )
    .returning();
  if (!stored || !(await verify(stored.codeHash, code))) return false;

  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(hasEmail, eq(signInCodes.codeHash, stored.codeHash)));
  return rowCount === 1;
}

export async function deleteExpiredSignInCodes({
  database,
  clock,
}: Dependencies): Promise<void> {
  await database
    .delete(signInCodes)
    .where(lte(signInCodes.expiresAt, clock.getTime()));
}
