import {
  acceptInvite,
  createSite,
  deleteMember,
  deleteSite,
  type SiteSettingsPatch,
  updateSite,
} from "@/services/api/siteCalls";
import {
  selectSite,
  type StoredSite,
  upsertSite,
} from "@/services/database/siteRows";
import type { ApiSchemas } from "@/types/records";
import type { Site } from "@/types/sites";

import { loadSites, savePreferences } from "./sessionThunks";
import type { AppThunk } from "./types";

/** Reads and writes in one transaction, so that a concurrent pull is not overwritten. */
export function changeStoredSite(
  site: Site,
  applyChange: (stored: StoredSite) => StoredSite,
): AppThunk {
  return async (dispatch, _getState, { workspaces }) => {
    const { database } = await workspaces.getWorkspace(site);
    await database.transact(async (sql) => {
      const stored = await selectSite(sql, site.id);
      if (stored) await upsertSite(sql, applyChange(stored));
    });
    await dispatch(loadSites());
  };
}

export function refreshSites(): AppThunk {
  return async (dispatch, _getState, { workspaces }) => {
    await workspaces.refreshSites();
    await dispatch(loadSites());
  };
}

/** The members arrive with the first pull. */
function openSharedSite(site: ApiSchemas["Site"]): AppThunk {
  return async (dispatch, getState, { workspaces }) => {
    const { sites } = getState().session;
    if (!sites.some((stored) => stored.site.id === site.id)) {
      await workspaces
        .getAccount()
        .saveSite({ site: { ...site, isShared: true }, members: [] });
    }
    await dispatch(loadSites());
    await dispatch(savePreferences({ activeSiteId: site.id }));
  };
}

/** Repeating `request.id` after a timeout does not create a second site. */
export function createSharedSite(
  request: ApiSchemas["CreateSiteRequest"],
): AppThunk {
  return async (dispatch, _getState, { workspaces }) => {
    const site = await createSite(workspaces.getAccount().client, request);
    await dispatch(openSharedSite(site));
  };
}

export function joinSite(code: string): AppThunk {
  return async (dispatch, _getState, { workspaces }) => {
    const site = await acceptInvite(workspaces.getAccount().client, code);
    await dispatch(openSharedSite(site));
  };
}

export function shareLocalSite(siteId: string): AppThunk {
  return async (dispatch, _getState, { workspaces }) => {
    await workspaces.publishSite(siteId);
    await dispatch(loadSites());
  };
}

export function saveSiteSettings(
  site: Site,
  patch: SiteSettingsPatch,
): AppThunk {
  return async (dispatch, _getState, { workspaces }) => {
    if (site.isShared) {
      await updateSite(workspaces.getAccount().client, site.id, patch);
    }
    await dispatch(
      changeStoredSite(site, (stored) => ({
        ...stored,
        site: { ...stored.site, ...patch },
      })),
    );
  };
}

export function leaveSite(site: Site): AppThunk {
  return async (_dispatch, _getState, { workspaces }) => {
    const account = workspaces.getAccount();
    await workspaces.syncNow(site.id);
    await deleteMember(account.client, site.id, site.memberId);
    await account.removeSite(site.id);
  };
}

export function eraseSite(site: Site): AppThunk {
  return async (_dispatch, _getState, { workspaces }) => {
    if (site.isShared) {
      await deleteSite(workspaces.getAccount().client, site.id);
    }
    await (await workspaces.getWorkspace(site)).removeSite(site.id);
  };
}
