import { openDatabase } from "@/services/database/openDatabase";
import type { StoredSite } from "@/services/database/siteRows";
import type { Services } from "@/services/types";
import type { Site } from "@/types/sites";

import { createWorkspace } from "./createWorkspace";
import type { Workspace, WorkspaceListeners } from "./types";

/** The open workspaces: the local one, and that of the signed-in account. */
export interface Workspaces {
  /** The account's sites, then the local-only ones. */
  listSites(): Promise<StoredSite[]>;
  getWorkspace(site: Pick<Site, "isShared">): Promise<Workspace>;
}

export function createWorkspaces(
  services: Services,
  listeners: WorkspaceListeners,
): Workspaces {
  const localWorkspace = openDatabase(services, "local.db").then((database) =>
    createWorkspace(database, services, listeners),
  );
  return {
    listSites: async () => (await localWorkspace).listSites(),
    getWorkspace: () => localWorkspace,
  };
}
