import { execFile, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { cp, mkdir, mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

const runCommand = promisify(execFile);
const SERVER_DIRECTORY = join(__dirname, "../../server");
const PRINT_DATABASE_URL = `console.log(require("./dev/databaseAdministration").getDevelopmentDatabaseUrl())`;

function runServerScript(scriptArguments: string[], env = process.env) {
  return runCommand(process.execPath, ["--import", "tsx", ...scriptArguments], {
    cwd: SERVER_DIRECTORY,
    env,
  });
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const address = server.address();
  await once(server.close(), "close");
  if (!address || typeof address === "string")
    throw new Error(`address must be a TCP address, received ${address}`);
  return address.port;
}

async function spawnServer(env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ["--import", "tsx", "dev/main.ts"], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on(
      "line",
      (line) => line.startsWith("Taktwell API") && resolve(),
    );
    child.once("exit", (code) =>
      reject(new Error(`the server exited with code ${code}`)),
    );
  });
  return async function killServer(): Promise<void> {
    child.kill("SIGKILL");
    await exit;
  };
}

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;

/** Runs the development server in its own process, on a new PostgreSQL database. */
export async function startRealServer() {
  const directory = await mkdtemp(join(tmpdir(), "taktwell-sync-"));
  const dumpPath = join(directory, "taktwell.dump");
  const mediaDirectory = join(directory, "media");
  const mediaBackupDirectory = join(directory, "media-backup");
  await mkdir(mediaDirectory);

  const { stdout } = await runServerScript(["--eval", PRINT_DATABASE_URL]);
  const databaseUrl = new URL(stdout.trim());
  const databaseName = `taktwell_sync_${randomUUID().slice(0, 8)}`;
  const maintenanceOption = `--maintenance-db=${Object.assign(new URL(databaseUrl), { pathname: "/postgres" })}`;
  databaseUrl.pathname = `/${databaseName}`;
  const dropDatabase = () =>
    runCommand("dropdb", [maintenanceOption, databaseName]);

  const port = await findFreePort();
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    MEDIA_DIRECTORY: mediaDirectory,
    HOST: "127.0.0.1",
    PORT: String(port),
    // Required by reset-cursors, which sends no mail.
    SMTP_URL: "smtp://mail.invalid",
    MAIL_FROM: "mail@example.test",
  };
  let killServer = await spawnServer(env);

  return {
    serverUrl: `http://127.0.0.1:${port}`,
    killProcess: () => killServer(),

    async startProcess(): Promise<void> {
      killServer = await spawnServer(env);
    },

    /** The steps of docs/deployment.md. */
    async createBackup(): Promise<void> {
      await runCommand("pg_dump", [
        "--format=custom",
        `--file=${dumpPath}`,
        databaseUrl.href,
      ]);
      await cp(mediaDirectory, mediaBackupDirectory, { recursive: true });
    },

    /** The steps of docs/deployment.md, after losing the database and the files. */
    async restoreBackup(): Promise<void> {
      await killServer();
      await dropDatabase();
      await rm(mediaDirectory, { recursive: true });
      await runCommand("createdb", [maintenanceOption, databaseName]);
      await runCommand("pg_restore", [
        "--no-owner",
        `--dbname=${databaseUrl.href}`,
        dumpPath,
      ]);
      await cp(mediaBackupDirectory, mediaDirectory, { recursive: true });
      await runServerScript(["src/resetCursorsCommand.ts"], env);
      killServer = await spawnServer(env);
    },

    async close(): Promise<void> {
      await killServer();
      await dropDatabase();
      await rm(directory, { recursive: true });
    },
  };
}
