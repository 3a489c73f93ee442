import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import supertest from "supertest";
import { onTestFinished } from "vitest";

import type { TestMember } from "./builders";
import type { TestServer } from "./startTestServer";
import { startMailSink } from "../../dev/startMailSink";

/** Runs the production entry point on the database of `server`, until the test ends. */
export async function startServerProcess({
  databaseUrl,
  mediaDirectory,
}: TestServer) {
  const mailSink = await startMailSink();
  const child = spawn(process.execPath, ["--import", "tsx", "src/main.ts"], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      SMTP_URL: mailSink.smtpUrl,
      MAIL_FROM: "mail@taktwell.test",
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  async function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }
  onTestFinished(async () => {
    await stopProcess("SIGKILL");
    await mailSink.stop();
  });

  const port = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const match = /"port":(\d+).*"listening"/.exec(line);
      if (match?.[1]) resolve(match[1]);
    });
    child.once("exit", (code) =>
      reject(new Error(`the server exited with code ${code}`)),
    );
  });
  return {
    stopProcess,
    connectAs: ({ token, siteId }: TestMember) => ({
      siteId,
      client: supertest
        .agent(`http://127.0.0.1:${port}`)
        .auth(token, { type: "bearer" }),
    }),
  };
}
