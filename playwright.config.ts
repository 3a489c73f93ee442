import { tmpdir } from "node:os";
import { join } from "node:path";

import { defineConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  APP_URL,
  DATABASE_URL,
  findChromium,
  IS_APP_EXTERNAL,
} from "./e2e/support/settings";

const apiServer = {
  command: "npm run -s dev:reset && npm run -s dev",
  cwd: "server",
  url: `${API_URL}/health`,
  timeout: 120_000,
  env: {
    HOST: "127.0.0.1",
    PORT: String(API_PORT),
    DATABASE_URL,
    MEDIA_DIRECTORY: join(tmpdir(), `taktwell-e2e-media-${API_PORT}`),
  },
};

const appServer = {
  command: `npx serve dev/dist --single --no-clipboard --no-request-logging --listen ${APP_URL.replace("http", "tcp")}`,
  url: APP_URL,
  env: { NO_UPDATE_CHECK: "1" },
};

export default defineConfig({
  testDir: "e2e",
  outputDir: `test-results/${API_PORT}`,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: IS_APP_EXTERNAL ? 1 : "100%",
  forbidOnly: true,
  reporter: "list",
  webServer: IS_APP_EXTERNAL ? [apiServer] : [apiServer, appServer],
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    reducedMotion: "reduce",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
});
