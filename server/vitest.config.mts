import path from "node:path";

import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": path.resolve(import.meta.dirname, "..") } },
  test: {
    include: ["{src,test,dev}/**/*.test.ts"],
    // The first test of a file also starts that file's server.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
