import {
  buildLocalSite,
  type NewSite,
} from "@/services/workspace/buildLocalSite";

import { localApi } from "./localApi";
import {
  type SessionPreferences,
  setPreferences,
  setSessionStatus,
  setSites,
} from "./sessionSlice";
import type { AppThunk } from "./types";

export const PREFERENCES_KEY = "session.preferences";

export function loadSites(): AppThunk {
  return async (dispatch, _getState, { workspaces }) => {
    dispatch(setSites(await workspaces.listSites()));
    dispatch(localApi.util.invalidateTags(["Type", "Root"]));
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    try {
      const storedText = await services.keyValueStore.getItem(PREFERENCES_KEY);
      if (storedText) {
        dispatch(setPreferences(JSON.parse(storedText) as SessionPreferences));
      }
      await dispatch(loadSites());
      dispatch(setSessionStatus("ready"));
    } catch (error) {
      console.error("restoreSession failed", error);
      dispatch(setSessionStatus("failed"));
    }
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
