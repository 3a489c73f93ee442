import {
  type Account,
  loadAccount,
  loadToken,
} from "@/services/session/accountStorage";
import {
  buildLocalSite,
  type NewSite,
} from "@/services/workspace/buildLocalSite";

import { localApi } from "./localApi";
import {
  type SessionPreferences,
  setAccount,
  setPreferences,
  setSessionStatus,
  setSites,
  setTokenUnread,
} from "./sessionSlice";
import type { AppThunk } from "./types";

export const PREFERENCES_KEY = "session.preferences";

export function loadSites(): AppThunk {
  return async (dispatch, _getState, { workspaces }) => {
    dispatch(setSites(await workspaces.listSites()));
    dispatch(localApi.util.invalidateTags(["Type", "Root"]));
  };
}

/** A read error resolves to null, so that the account's sites still open. */
export function readToken(account: Account): AppThunk<string | null> {
  return async (dispatch, _getState, { services }) => {
    try {
      const token = await loadToken(services, account);
      dispatch(setTokenUnread(false));
      return token;
    } catch (error) {
      console.warn("reading the session token failed", error);
      dispatch(setTokenUnread(true));
      return null;
    }
  };
}

export function retryTokenRead(): AppThunk {
  return async (dispatch, getState, { workspaces }) => {
    const { account, isTokenUnread, status } = getState().session;
    if (!account || !isTokenUnread || status !== "ready") return;
    const token = await dispatch(readToken(account));
    if (token) workspaces.replaceToken(token);
  };
}

/** Reads the phone's own storage only; it never waits for the network. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { services, workspaces }) => {
    try {
      const storedText = await services.keyValueStore.getItem(PREFERENCES_KEY);
      if (storedText) {
        dispatch(setPreferences(JSON.parse(storedText) as SessionPreferences));
      }
      const account = await loadAccount(services);
      if (account) {
        await workspaces.openAccount({
          serverUrl: account.serverUrl,
          userId: account.user.id,
          token: await dispatch(readToken(account)),
        });
        dispatch(setAccount(account));
      }
      await dispatch(loadSites());
      dispatch(setSessionStatus("ready"));
    } catch (error) {
      console.error("restoreSession failed", error);
      dispatch(setSessionStatus("failed"));
    }
  };
}

/** Stops sync and the query cache's timers, and releases the account's database. The account stays signed in. */
export function closeSession(): AppThunk {
  return (dispatch, _getState, { workspaces }) => {
    dispatch(localApi.util.resetApiState());
    return workspaces.closeAccount();
  };
}

export function savePreferences(patch: Partial<SessionPreferences>): AppThunk {
  return async (dispatch, getState, { services }) => {
    dispatch(setPreferences(patch));
    await services.keyValueStore.setItem(
      PREFERENCES_KEY,
      JSON.stringify(getState().session.preferences),
    );
  };
}

export function createLocalSite(newSite: NewSite): AppThunk {
  return async (dispatch, _getState, { services, workspaces }) => {
    const storedSite = buildLocalSite(services, newSite);
    const workspace = await workspaces.getWorkspace(storedSite.site);
    await workspace.saveSite(storedSite);
    await dispatch(loadSites());
    await dispatch(savePreferences({ activeSiteId: storedSite.site.id }));
  };
}
