import { MS_PER_DAY } from "@taktwell/domain";
import { expect } from "vitest";

import { deleteExpiredSessions } from "../../src/accounts/sessions";
import { sessions } from "../../src/database/tables/sessions";
import { signInAsNewUser } from "../support/builders";
import { expectError } from "../support/expectError";
import { it } from "../support/fixtures";
import { signInByMail } from "../support/signInByMail";

it("refuses an unknown token", async ({ server }) => {
  const response = await server.createClient("unknown").get("/me");

  expectError(response, 401, "unauthenticated");
});

it("does not store the token", async ({ server }) => {
  const { token, userId } = await signInAsNewUser(server);

  const storedText = JSON.stringify(
    await server.database.select().from(sessions),
  );

  expect(storedText).toContain(userId);
  expect(storedText).not.toContain(token);
});

it("revokes only the caller's session on logout", async ({ server }) => {
  const firstPhone = await signInAsNewUser(server);
  const secondPhone = await signInByMail(server, firstPhone.email);

  await firstPhone.client.post("/auth/logout").expect(204);

  await firstPhone.client.get("/me").expect(401);
  await secondPhone.client.get("/me").expect(200);
});

it("expires a session that was unused for 90 days", async ({ server }) => {
  const { client } = await signInAsNewUser(server);

  server.clock.advanceTime(90 * MS_PER_DAY);

  expectError(await client.get("/me"), 401, "unauthenticated");
});

it("extends a session each time it is used", async ({ server }) => {
  const { client } = await signInAsNewUser(server);
  server.clock.advanceTime(89 * MS_PER_DAY);
  await client.get("/me").expect(200);

  server.clock.advanceTime(89 * MS_PER_DAY);

  await client.get("/me").expect(200);
});

it("deletes expired sessions and keeps the others", async ({ server }) => {
  await signInAsNewUser(server);
  server.clock.advanceTime(90 * MS_PER_DAY);
  const { userId } = await signInAsNewUser(server);

  await deleteExpiredSessions(server.dependencies);

  expect(await server.database.select().from(sessions)).toMatchObject([
    { userId },
  ]);
});
