import {
  checkHealth,
  createSession,
  type Credentials,
  renameUser,
  requestCode,
  revokeSession,
} from "@/services/api/accountCalls";
import { ApiError } from "@/services/api/ApiError";
import { createApiClient } from "@/services/api/createApiClient";
import {
  type Account,
  removeAccount,
  removeToken,
  saveAccount,
  saveToken,
} from "@/services/session/accountStorage";
import type { Services } from "@/services/types";
import { getCurrentInstant } from "@/utils/dates";

import { selectActiveSite, setAccount, setTokenUnread } from "./sessionSlice";
import { loadSites, readToken, savePreferences } from "./sessionThunks";
import type { AppThunk } from "./types";

/** A session that the server has issued and the phone has not stored yet. */
export interface NewSession {
  account: Account;
  token: string;
}

function createClient(services: Services, serverUrl: string, token?: string) {
  return createApiClient(services, {
    serverUrl,
    getToken: () => token ?? null,
  });
}

/** For a request that the user's action must not depend on. */
function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
}

export function changeServer(serverUrl: string): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await checkHealth(createClient(services, serverUrl));
    await dispatch(savePreferences({ serverUrl }));
  };
}

export function sendSignInCode(serverUrl: string, email: string): AppThunk {
  return (_dispatch, _getState, { services }) =>
    requestCode(createClient(services, serverUrl), email);
}

export function verifyCredentials(
  serverUrl: string,
  credentials: Credentials,
): AppThunk<NewSession> {
  return async (_dispatch, _getState, { services }) => {
    const client = createClient(services, serverUrl);
    const { token, user } = await createSession(client, credentials);
    const signedInAt = getCurrentInstant(services.clock);
    return { token, account: { serverUrl, user, signedInAt } };
  };
}

export function nameNewAccount(
  { account, token }: NewSession,
  name: string,
): AppThunk<NewSession> {
  return async (_dispatch, _getState, { services }) => {
    const client = createClient(services, account.serverUrl, token);
    const user = await renameUser(client, name);
    return { token, account: { ...account, user } };
  };
}

/** Deletes the stored token. Offline, the server's session is left to expire. */
function discardToken(account: Account): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const token = await dispatch(readToken(account));
    await removeToken(services, account);
    if (!token) return;
    const client = createClient(services, account.serverUrl, token);
    void revokeSession(client).catch(ignoreApiError);
  };
}

export function startSession(
  { account, token }: NewSession,
  { shouldOpenOnlySite }: { shouldOpenOnlySite: boolean },
): AppThunk {
  return async (dispatch, getState, { services, workspaces }) => {
    const { serverUrl, user } = account;
    const previousAccount = getState().session.account;
    if (previousAccount) await dispatch(discardToken(previousAccount));
    await saveToken(services, account, token);
    await saveAccount(services, account);
    dispatch(setTokenUnread(false));
    if (
      previousAccount?.serverUrl === serverUrl &&
      previousAccount.user.id === user.id
    ) {
      workspaces.replaceToken(token);
    } else {
      await workspaces.openAccount({ serverUrl, userId: user.id, token });
    }
    await workspaces.refreshSites().catch(ignoreApiError);
    await dispatch(loadSites());

    const [firstSite, secondSite] = getState().session.sites.filter(
      ({ site }) => site.isShared,
    );
    const onlySite = shouldOpenOnlySite && !secondSite ? firstSite : undefined;
    const activeSite = selectActiveSite(getState()) ?? onlySite;
    dispatch(setAccount(account));
    await dispatch(
      savePreferences({
        activeSiteId: activeSite?.site.id ?? null,
        isOfflineMode: false,
      }),
    );
  };
}

/** The account's records and unsent work stay on the phone, unless `shouldErase` is set. */
export function endSession(options?: { shouldErase: boolean }): AppThunk {
  return async (dispatch, getState, { services, workspaces }) => {
    const { account } = getState().session;
    if (!account) return;
    await dispatch(discardToken(account));
    await removeAccount(services);
    const closing = workspaces.closeAccount(options);
    dispatch(setAccount(null));
    await dispatch(savePreferences({ activeSiteId: null }));
    await closing;
  };
}
