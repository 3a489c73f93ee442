import { MS_PER_MINUTE } from "@taktwell/domain";
import { expect } from "vitest";

import { signInCodes } from "../../src/database/tables/signInCodes";
import { buildEmail, signInAsNewUser } from "../support/builders";
import { expectError } from "../support/expectError";
import { silentLogger } from "../support/fakes";
import { it } from "../support/fixtures";
import { requestCode, signInByMail, verifyCode } from "../support/signInByMail";
import type { TestServer } from "../support/startTestServer";

it.override("dependencyOverrides", { logger: silentLogger });

function buildWrongCode(code: string): string {
  return code === "000000" ? "000001" : "000000";
}

function sendWrongCodes(
  server: TestServer,
  email: string,
  code: string,
  attemptCount: number,
) {
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      verifyCode(server, email, buildWrongCode(code)).expect(401),
    ),
  );
}

function postCodeRequest(server: TestServer, email: string) {
  return server.anonymous.post("/auth/code/request").send({ email });
}

it("creates an account at the first sign-in", async ({ server }) => {
  const { client } = await signInByMail(server, "dana@plant.test");

  const response = await client.get("/me");

  expect(response.body.user).toEqual({
    id: expect.any(String),
    email: "dana@plant.test",
    name: "dana",
    hasPassword: false,
  });
});

it("ignores the case and surrounding spaces of an e-mail address", async ({
  server,
}) => {
  const { email, userId } = await signInAsNewUser(server);
  const code = await requestCode(server, email);

  const response = await verifyCode(server, ` ${email.toUpperCase()} `, code);

  expect(response.body.user.id).toBe(userId);
});

it("refuses a wrong code", async ({ server }) => {
  const email = buildEmail();
  const code = await requestCode(server, email);

  const response = await verifyCode(server, email, buildWrongCode(code));

  expectError(response, 401, "invalid_code");
});

it("refuses a code that was sent to another address", async ({ server }) => {
  const code = await requestCode(server, buildEmail());

  expectError(
    await verifyCode(server, buildEmail(), code),
    401,
    "invalid_code",
  );
});

it("accepts a code once, even when it is sent twice at the same time", async ({
  server,
}) => {
  const email = buildEmail();
  const code = await requestCode(server, email);

  const responses = await Promise.all([
    verifyCode(server, email, code),
    verifyCode(server, email, code),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
});

it.for([
  { ageMs: 10 * MS_PER_MINUTE - 1, expectedStatus: 200 },
  { ageMs: 10 * MS_PER_MINUTE, expectedStatus: 401 },
])(
  "answers $expectedStatus to a code aged $ageMs ms",
  async ({ ageMs, expectedStatus }, { server }) => {
    const email = buildEmail();
    const code = await requestCode(server, email);

    server.clock.advanceTime(ageMs);

    await verifyCode(server, email, code).expect(expectedStatus);
  },
);

it.for([
  { attemptCount: 4, expectedStatus: 200 },
  { attemptCount: 5, expectedStatus: 401 },
])(
  "answers $expectedStatus to the right code after $attemptCount wrong ones",
  async ({ attemptCount, expectedStatus }, { server }) => {
    const email = buildEmail();
    const code = await requestCode(server, email);

    await sendWrongCodes(server, email, code, attemptCount);

    await verifyCode(server, email, code).expect(expectedStatus);
  },
);

it("accepts a resent code after the first was voided", async ({ server }) => {
  const email = buildEmail();
  await sendWrongCodes(server, email, await requestCode(server, email), 5);

  const resentCode = await requestCode(server, email);

  await verifyCode(server, email, resentCode).expect(200);
});

it("voids the first code on resend", async ({ server }) => {
  const email = buildEmail();
  const firstCode = await requestCode(server, email);

  await requestCode(server, email);

  await verifyCode(server, email, firstCode).expect(401);
});

it("stores only the hash of a code", async ({ server }) => {
  const email = buildEmail();
  await requestCode(server, email);

  expect(await server.database.select().from(signInCodes)).toContainEqual({
    email,
    codeHash: expect.stringMatching(/^\$argon2id\$/),
    attemptCount: 0,
    expiresAt: expect.any(Date),
  });
});

it("answers a code request alike with and without an account", async ({
  server,
}) => {
  const { email } = await signInAsNewUser(server);

  await postCodeRequest(server, email).expect(204, "");
  await postCodeRequest(server, buildEmail()).expect(204, "");
});

it.for([
  "",
  "dana",
  "a@plant.test, b@plant.test",
  "a@plant.test\r\nBcc: b@plant.test",
])("refuses the e-mail address %j", async (email, { server }) => {
  expectError(await postCodeRequest(server, email), 400, "invalid_request");
});

it("reports that the mail could not be sent", async ({ server }) => {
  const email = buildEmail();
  server.mailer.failNextMailTo(email);

  expectError(await postCodeRequest(server, email), 503, "mail_unavailable");
});

it("refuses a sixth code request for one address, and says when to retry", async ({
  server,
}) => {
  const email = buildEmail();
  await Promise.all(
    Array.from({ length: 5 }, () => postCodeRequest(server, email)),
  );

  const response = await postCodeRequest(server, email);

  expectError(response, 429, "rate_limited");
  expect(Number(response.get("Retry-After"))).toBeGreaterThan(0);
  expect(server.mailer.listMailsTo(email)).toHaveLength(5);
});

it("refuses a 21st code request for one address in a day", async ({
  server,
}) => {
  const email = buildEmail();
  const { rateLimiter } = server.dependencies;
  await Promise.all(
    Array.from({ length: 20 }, () =>
      rateLimiter.countRequest("dailyCodeRequestsPerEmail", email),
    ),
  );

  expectError(await postCodeRequest(server, email), 429, "rate_limited");
});
