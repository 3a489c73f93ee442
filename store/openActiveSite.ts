import { DomainError } from "@taktwell/domain";

import type { SiteStore } from "@/services/workspace/types";

import { selectActiveSite } from "./sessionSlice";
import type { AppThunk } from "./types";

export function openActiveSite(): AppThunk<SiteStore> {
  return async (_dispatch, getState, { workspaces }) => {
    const activeSite = selectActiveSite(getState());
    if (!activeSite) {
      throw new DomainError("no_active_site", "activeSiteId matches no site");
    }
    const workspace = await workspaces.getWorkspace(activeSite.site);
    return workspace.openSite(activeSite.site);
  };
}
