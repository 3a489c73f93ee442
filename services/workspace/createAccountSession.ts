import { hasErrorCode } from "@/services/api/ApiError";
import { createApiClient } from "@/services/api/createApiClient";
import type { SyncListeners } from "@/services/sync/types";
import type { Services } from "@/services/types";

import type { AccountCredentials } from "./types";

/** The API client of one account, and whether the server still accepts its token. */
export function createAccountSession(
  services: Pick<Services, "httpAdapter">,
  { serverUrl, token: initialToken }: AccountCredentials,
  { onSignInRequiredChange }: Pick<SyncListeners, "onSignInRequiredChange">,
) {
  let token = initialToken;
  // Each token has its own signal, so that a late 401 for an old one pauses nothing.
  let controller = new AbortController();

  const client = createApiClient(services, {
    serverUrl,
    getToken: () => token,
  });
  client.interceptors.request.use((config) => {
    config.signal ??= controller.signal;
    return config;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (token !== null && hasErrorCode(error, "unauthenticated")) {
      token = null;
      onSignInRequiredChange(true);
    }
    throw error;
  });
  onSignInRequiredChange(token === null);

  return {
    client,
    isSignedIn: () => token !== null,

    replaceToken(newToken: string): void {
      controller.abort();
      controller = new AbortController();
      token = newToken;
      onSignInRequiredChange(false);
    },

    close(): void {
      controller.abort();
      token = null;
      onSignInRequiredChange(false);
    },
  };
}
