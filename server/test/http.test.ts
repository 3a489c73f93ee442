import { randomUUID } from "node:crypto";

import { MAX_BATCH_BYTES } from "@taktwell/domain";
import { sql } from "drizzle-orm";
import { expect, onTestFinished, vi } from "vitest";

import { createLogger } from "../src/createLogger";
import { buildEmail, signInAsNewUser } from "./support/builders";
import { expectError } from "./support/expectError";
import { it } from "./support/fixtures";
import { signInByMail } from "./support/signInByMail";
import { WAIT_TIMEOUT_MS } from "./support/waitTimeout";
import { connectDatabase } from "../src/database/connectDatabase";
import { createRateLimiter } from "../src/http/createRateLimiter";

const logLines: string[] = [];
const logger = createLogger("info", { write: (line) => logLines.push(line) });

it.override("dependencyOverrides", { logger });

function buildNestedArray(depth: number): unknown {
  return JSON.parse("[".repeat(depth) + "]".repeat(depth));
}

it("answers an unknown path with not_found", async ({ server }) => {
  expectError(await server.anonymous.get("/unknown"), 404, "not_found");
});

it("sets security headers", async ({ server }) => {
  const { headers } = await server.anonymous.get("/health");

  expect(headers).toMatchObject({
    "x-content-type-options": "nosniff",
    "cache-control": "no-store",
  });
  expect(headers).not.toHaveProperty("x-powered-by");
});

it("names the invalid field", async ({ server }) => {
  const response = await server.anonymous
    .post("/auth/login")
    .send({ email: buildEmail() });

  expect(response.body.message).toContain("body.password");
});

it("refuses malformed JSON", async ({ server }) => {
  const response = await server.anonymous
    .post("/auth/login")
    .type("json")
    .send("{");

  expectError(response, 400, "invalid_request");
});

it("refuses a malformed path parameter", async ({ server }) => {
  const { client } = await signInAsNewUser(server);

  expectError(await client.get("/sites/%E0/members"), 400, "invalid_request");
});

it("refuses a body that is not JSON", async ({ server }) => {
  const response = await server.anonymous.post("/auth/login").send("email=a");

  expectError(response, 415, "unsupported_media_type");
});

it("refuses a body past the size limit, and names the limit", async ({
  server,
}) => {
  const { client } = await signInAsNewUser(server);

  const response = await client
    .patch("/me")
    .send({ name: "x".repeat(MAX_BATCH_BYTES) });

  expectError(response, 413, "payload_too_large");
  expect(response.body.message).toContain("8388608 bytes");
});

it.for([
  { depth: 20, expectedStatus: 200 },
  { depth: 21, expectedStatus: 400 },
])(
  "answers $expectedStatus to JSON nested $depth levels",
  async ({ depth, expectedStatus }, { server }) => {
    const { client } = await signInAsNewUser(server);

    await client
      .patch("/me")
      .send({ name: "Dana", extra: buildNestedArray(depth - 1) })
      .expect(expectedStatus);
  },
);

it("answers 422 for a value that PostgreSQL cannot store", async ({
  server,
}) => {
  const { client } = await signInAsNewUser(server);
  const site = { id: randomUUID(), name: "Riverside", timezone: "UTC" };

  const response = await client
    .post("/sites")
    .send({ ...site, createdAt: "0000-01-01T00:00:00Z" });

  expectError(response, 422, "invalid_record");
});

it("shares a rate limit between two connection pools", async ({ server }) => {
  const otherDatabase = connectDatabase(server.databaseUrl, logger);
  onTestFinished(() => otherDatabase.$client.end());
  const otherLimiter = createRateLimiter(otherDatabase);
  const email = buildEmail();
  await Promise.all(
    Array.from({ length: 5 }, () =>
      otherLimiter.countRequest("codeRequestsPerEmail", email),
    ),
  );

  await server.anonymous.post("/auth/code/request").send({ email }).expect(429);
});

it("logs a request without its token or body", async ({ server }) => {
  const { client, token } = await signInByMail(server, buildEmail());

  await client.put("/me/password").send({ password: "torque wrench 42" });

  await vi.waitFor(
    () => expect(logLines.join()).toContain("/me/password"),
    WAIT_TIMEOUT_MS,
  );
  expect(logLines.join()).not.toContain(token);
  expect(logLines.join()).not.toContain("torque wrench 42");
});

it("logs a failed query without its parameters", async ({ server }) => {
  await server.database
    .execute(sql`select ${"secret parameter"} from missing_table`)
    .catch((error: unknown) => logger.error({ err: error }, "query failed"));

  expect(logLines.join()).toContain("missing_table");
  expect(logLines.join()).not.toContain("secret parameter");
});
