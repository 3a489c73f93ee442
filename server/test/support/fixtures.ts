import { it as baseIt } from "vitest";

import { buildSite } from "./builders";
import { startTestServer } from "./startTestServer";
import type { Dependencies } from "../../src/dependencies";

/**
 * Gives each file one `server` and each test a new `site` on it. A file replaces
 * dependencies of its server with `it.override("dependencyOverrides", ...)`.
 */
export const it = baseIt
  .extend(
    "dependencyOverrides",
    { scope: "file" },
    (): Partial<Dependencies> => ({}),
  )
  .extend(
    "server",
    { scope: "file" },
    async ({ dependencyOverrides }, { onCleanup }) => {
      const server = await startTestServer(dependencyOverrides);
      onCleanup(() => server.stop());
      return server;
    },
  )
  .extend("site", ({ server }) => buildSite(server));
