import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";
import { promisify } from "node:util";

import supertest from "supertest";
import { afterAll, beforeAll, expect, it, vi } from "vitest";

import { TEST_LOGINS, TEST_SIGN_IN_CODE } from "../../dev/testLogins";
import { dropDatabase } from "../dev/databaseAdministration";
import { startMailSink, type MailSink } from "../dev/startMailSink";
import { createTestDatabase } from "./support/createTestDatabase";
import { expectError } from "./support/expectError";
import { readSignInCode } from "./support/signInByMail";
import { WAIT_TIMEOUT_MS } from "./support/waitTimeout";

const ENTRY_FILE = "dist/main.js";

let databaseUrl: string;
let mediaDirectory: string;
let mailSink: MailSink;
let server: Awaited<ReturnType<typeof startProductionServer>>;

function spawnProductionServer(overrides: NodeJS.ProcessEnv = {}) {
  return spawn(process.execPath, [ENTRY_FILE], {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailSink.smtpUrl,
      MAIL_FROM: "Taktwell <mail@plant.test>",
      MEDIA_DIRECTORY: mediaDirectory,
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
      ...overrides,
    },
  });
}

async function startProductionServer() {
  const child = spawnProductionServer();
  const exit = once(child, "exit");
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  const port = await vi.waitUntil(
    () => /"port":(\d+)},"msg":"listening"/.exec(output)?.[1],
    WAIT_TIMEOUT_MS,
  );
  return {
    client: supertest(`http://127.0.0.1:${port}`),
    async stop() {
      child.kill("SIGTERM");
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}

async function requestCode(email: string): Promise<string> {
  await server.client.post("/auth/code/request").send({ email }).expect(204);
  return readSignInCode(mailSink.listMails(email)[0]?.text);
}

function verifyCode(email: string, code: string) {
  return server.client.post("/auth/code/verify").send({ email, code });
}

beforeAll(async () => {
  await promisify(execFile)("npm", ["run", "build"]);
  databaseUrl = await createTestDatabase();
  mediaDirectory = await mkdtemp(path.join(tmpdir(), "taktwell-media-"));
  mailSink = await startMailSink();
  server = await startProductionServer();
});

afterAll(async () => {
  await server.stop();
  await mailSink.stop();
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true });
});

it("signs in with a code received over SMTP", async () => {
  const code = await requestCode("dana@plant.test");

  const { body } = await verifyCode("dana@plant.test", code).expect(200);

  await server.client
    .get("/me")
    .auth(body.token, { type: "bearer" })
    .expect(200, { user: body.user });
});

it.each(Object.values(TEST_LOGINS))(
  "refuses the fixed code for $email",
  async ({ email }) => {
    await requestCode(email);

    expectError(
      await verifyCode(email, TEST_SIGN_IN_CODE),
      401,
      "invalid_code",
    );
  },
);

it("bundles no test login", async () => {
  expect(await readFile(ENTRY_FILE, "utf8")).not.toContain("taktwell.test");
});

it("serves no development inbox", async () => {
  await server.client.get("/dev/mail.json").expect(404);
});

it("allows no cross-origin browser access", async () => {
  const response = await server.client
    .get("/health")
    .set("Origin", "http://localhost:8081");

  expect(response.get("Access-Control-Allow-Origin")).toBeUndefined();
});

it("exits with code 0 on SIGTERM, while another process keeps serving", async () => {
  const secondServer = await startProductionServer();

  expect(await secondServer.stop()).toBe(0);

  await server.client.get("/health").expect(200);
});

it("fails start-up with the name of an invalid variable, and not its value", async () => {
  const child = spawnProductionServer({ SMTP_URL: "mail:secret-password" });

  const [output, [exitCode]] = await Promise.all([
    text(child.stdout),
    once(child, "exit"),
  ]);

  expect(exitCode).toBe(1);
  expect(output).toContain("SMTP_URL");
  expect(output).not.toContain("secret-password");
});
