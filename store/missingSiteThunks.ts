import { hasErrorCode } from "@/services/api/ApiError";
import { republishSite } from "@/services/workspace/siteList";

import type { AppThunk } from "./types";

/** Resolves to false if the server has the site and has lost only the membership. */
export function resendSite(siteId: string): AppThunk<boolean> {
  return async (_dispatch, _getState, { workspaces }) => {
    try {
      await republishSite(workspaces.getAccount(), siteId);
      return true;
    } catch (error) {
      if (hasErrorCode(error, "id_in_use")) return false;
      throw error;
    }
  };
}

export function removeMissingSite(siteId: string): AppThunk {
  return async (_dispatch, _getState, { workspaces }) =>
    workspaces.getAccount().removeSite(siteId);
}
