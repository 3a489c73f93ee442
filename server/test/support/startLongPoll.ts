import { vi } from "vitest";

import type { TestServer } from "./startTestServer";
import { pullChanges, type SiteCaller } from "./syncRequests";
import { WAIT_TIMEOUT_MS } from "./waitTimeout";

/** Resolves once the server has subscribed, with `response` still pending. */
export async function startLongPoll(server: TestServer, caller: SiteCaller) {
  const { cursor } = await pullChanges(caller);
  const subscribeToSite = vi.spyOn(
    server.dependencies.changeListener,
    "subscribeToSite",
  );
  const response = Promise.resolve(
    caller.client
      .get(`/sites/${caller.siteId}/changes`)
      .query({ since: cursor, timeoutSec: 60 }),
  );
  await vi.waitUntil(
    () => subscribeToSite.mock.calls.length > 0,
    WAIT_TIMEOUT_MS,
  );
  subscribeToSite.mockRestore();
  return { response };
}
