import { defineConfig } from "@playwright/test";

import baseConfig from "./playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: "benchmarks/screens",
  testMatch: "*.bench.ts",
  timeout: 1_800_000,
  // The first pull of 50,000 records is awaited like any other screen state.
  expect: { timeout: 300_000 },
});
