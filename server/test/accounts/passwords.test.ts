import { MS_PER_MINUTE } from "@taktwell/domain";
import { eq } from "drizzle-orm";
import { expect } from "vitest";

import { users } from "../../src/database/tables/users";
import { buildEmail, signInAsNewUser } from "../support/builders";
import { expectError } from "../support/expectError";
import { it } from "../support/fixtures";
import { signInByMail } from "../support/signInByMail";
import type { TestServer } from "../support/startTestServer";

const PASSWORD = "torque wrench 42";
const NEW_PASSWORD = "feeler gauge 17";

function postLogin(server: TestServer, email: string, password: string) {
  return server.anonymous.post("/auth/login").send({ email, password });
}

/** Returns a user whose sign-in by code is too old for password recovery. */
async function buildUserWithPassword(server: TestServer, password = PASSWORD) {
  const user = await signInAsNewUser(server);
  await user.client.put("/me/password").send({ password }).expect(204);
  server.clock.advanceTime(15 * MS_PER_MINUTE);
  return user;
}

it("signs in with a password", async ({ server }) => {
  const { email } = await buildUserWithPassword(server);

  const { body } = await postLogin(server, email, PASSWORD).expect(200);

  const response = await server.createClient(body.token).get("/me");
  expect(response.body.user).toMatchObject({ email, hasPassword: true });
});

it("stores an argon2id hash", async ({ server }) => {
  const { userId } = await buildUserWithPassword(server);

  const [user] = await server.database
    .select()
    .from(users)
    .where(eq(users.id, userId));

  expect(user?.passwordHash).toMatch(/^\$argon2id\$/);
});

it("accepts an accented letter in either Unicode composition", async ({
  server,
}) => {
  const { email } = await buildUserWithPassword(server, "caf\u00e9 au lait");

  await postLogin(server, email, "cafe\u0301 au lait").expect(200);
});

it("answers alike for a wrong password, no password and no account", async ({
  server,
}) => {
  const withPassword = await buildUserWithPassword(server);
  const withoutPassword = await signInAsNewUser(server);

  const response = await postLogin(server, withPassword.email, NEW_PASSWORD);

  expectError(response, 401, "invalid_credentials");
  await postLogin(server, withoutPassword.email, "").expect(401, response.body);
  await postLogin(server, buildEmail(), PASSWORD).expect(401, response.body);
});

it("refuses a password of seven characters", async ({ server }) => {
  const { client } = await signInAsNewUser(server);

  const response = await client
    .put("/me/password")
    .send({ password: "1234567" });

  expectError(response, 400, "invalid_request");
});

it("replaces the password when the current one is given", async ({
  server,
}) => {
  const { client, email } = await buildUserWithPassword(server);

  await client
    .put("/me/password")
    .send({ password: NEW_PASSWORD, currentPassword: PASSWORD })
    .expect(204);

  await postLogin(server, email, NEW_PASSWORD).expect(200);
  await postLogin(server, email, PASSWORD).expect(401);
});

it.for([undefined, "", "not the password"])(
  "keeps the password when currentPassword is %j",
  async (currentPassword, { server }) => {
    const { client, email } = await buildUserWithPassword(server);

    const response = await client
      .put("/me/password")
      .send({ password: NEW_PASSWORD, currentPassword });

    expectError(response, 403, "wrong_password");
    await postLogin(server, email, PASSWORD).expect(200);
  },
);

it("replaces a forgotten password after a sign-in by code", async ({
  server,
}) => {
  const { email } = await buildUserWithPassword(server);
  const { client } = await signInByMail(server, email);

  await client.put("/me/password").send({ password: NEW_PASSWORD }).expect(204);

  await postLogin(server, email, NEW_PASSWORD).expect(200);
});

it("revokes the other sessions on a password change, and keeps the caller's", async ({
  server,
}) => {
  const firstPhone = await buildUserWithPassword(server);
  const secondPhone = await signInByMail(server, firstPhone.email);

  await secondPhone.client.put("/me/password").send({ password: NEW_PASSWORD });

  await firstPhone.client.get("/me").expect(401);
  await secondPhone.client.get("/me").expect(200);
});

it("refuses even the right password after ten attempts", async ({ server }) => {
  const { email } = await buildUserWithPassword(server);
  await Promise.all(
    Array.from({ length: 10 }, () => postLogin(server, email, "wrong")),
  );

  expectError(await postLogin(server, email, PASSWORD), 429, "rate_limited");
});
