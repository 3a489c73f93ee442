import { eq } from "drizzle-orm";

import { users } from "../database/tables/users";
import type { Dependencies } from "../dependencies";
import { isPasswordCorrect } from "./passwords";
import { createSession } from "./sessions";
import { consumeSignInCode } from "./signInCodes";
import { findOrCreateUser, toUser } from "./users";
import { ApiError } from "../http/ApiError";

/** The first sign-in of an e-mail address creates its account. */
export async function signInWithCode(
  dependencies: Dependencies,
  { email, code }: { email: string; code: string },
) {
  if (!(await consumeSignInCode(dependencies, email, code))) {
    throw new ApiError("invalid_code", "code is wrong, used or expired");
  }
  const user = await findOrCreateUser(dependencies, email);
  const token = await createSession(dependencies, user.id, "code");
  return { token, user: toUser(user) };
}

export async function signInWithPassword(
  dependencies: Dependencies,
  { email, password }: { email: string; password: string },
) {
  const [user] = await dependencies.database
    .select()
    .from(users)
    .where(eq(users.email, email));
  const isCorrect = await isPasswordCorrect(user?.passwordHash, password);
  if (!user || !isCorrect) {
    throw new ApiError("invalid_credentials", "email or password is wrong");
  }
  const token = await createSession(dependencies, user.id, "password");
  return { token, user: toUser(user) };
}
