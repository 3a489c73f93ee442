import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import {
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from "../../server/dev/databaseAdministration";

export const API_PORT = Number(process.env.E2E_API_PORT ?? 4100);
export const API_URL = `http://127.0.0.1:${API_PORT}`;

/** E2E_APP_URL points the tests at a running preview instead of the web export. */
export const IS_APP_EXTERNAL = process.env.E2E_APP_URL !== undefined;
export const APP_URL = process.env.E2E_APP_URL ?? "http://127.0.0.1:4180";

/** Dropped and seeded again at the start of each run. */
export const DATABASE_URL = replaceDatabaseName(
  getDevelopmentDatabaseUrl(),
  `taktwell_e2e_${API_PORT}`,
);

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromium(): string {
  const candidates = String(process.env.PATH)
    .split(delimiter)
    .flatMap((directory) =>
      CHROMIUM_NAMES.map((name) => join(directory, name)),
    );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath) {
    throw new Error(
      `PATH contains none of ${CHROMIUM_NAMES.join(", ")}; set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}
