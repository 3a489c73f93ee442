import { createHash, randomBytes } from "node:crypto";

import { MS_PER_DAY, MS_PER_HOUR } from "@taktwell/domain";
import { and, eq, gt, lte, sql } from "drizzle-orm";

import { cachePerDatabase } from "../database/cachePerDatabase";
import { sessions } from "../database/tables/sessions";
import { users, type UserRow } from "../database/tables/users";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/ApiError";

const TOKEN_BYTES = 32;
const SESSION_IDLE_TIMEOUT_MS = 90 * MS_PER_DAY;
/** Saves a write on nearly every request. */
const LAST_USED_PRECISION_MS = MS_PER_HOUR;

export interface Session {
  tokenHash: string;
  codeVerifiedAt: Date | null;
  userId: string;
  user: UserRow;
}

function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

function getIdleCutoff(now: Date): Date {
  return new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
}

/** Returns the token; only its hash is stored. */
export async function createSession(
  { database, clock }: Dependencies,
  userId: string,
  method: "code" | "password",
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  const now = clock.getTime();
  await database.insert(sessions).values({
    tokenHash: hashToken(token),
    userId,
    codeVerifiedAt: method === "code" ? now : null,
    lastUsedAt: now,
  });
  return token;
}

const getSessionStatement = cachePerDatabase((database) =>
  database
    .select({ session: sessions, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder("tokenHash")),
        gt(sessions.lastUsedAt, sql.placeholder("idleCutoff")),
      ),
    )
    .prepare("session"),
);

export async function authenticateToken(
  { database, clock }: Dependencies,
  authorizationHeader = "",
): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  if (!token) {
    throw new ApiError("unauthenticated", "a bearer token is required");
  }
  const now = clock.getTime();
  const tokenHash = hashToken(token);
  const [row] = await getSessionStatement(database).execute({
    tokenHash,
    idleCutoff: getIdleCutoff(now),
  });
  if (!row) {
    throw new ApiError("unauthenticated", "the token is unknown or expired");
  }
  const idleMs = now.getTime() - row.session.lastUsedAt.getTime();
  if (idleMs > LAST_USED_PRECISION_MS) {
    await database
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { ...row.session, user: row.user };
}

export async function revokeSession(
  { database }: Dependencies,
  { tokenHash }: Session,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteExpiredSessions({
  database,
  clock,
}: Dependencies): Promise<void> {
  await database
    .delete(sessions)
    .where(lte(sessions.lastUsedAt, getIdleCutoff(clock.getTime())));
}
