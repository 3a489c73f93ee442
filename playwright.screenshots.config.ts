import { defineConfig } from "@playwright/test";

import baseConfig from "./playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: "e2e/screenshots",
  testMatch: "*.capture.ts",
  timeout: 900_000,
  // The captures share the test logins, whose sign-in codes are single use.
  workers: 1,
});
