import { Mutex } from "async-mutex";

import { createRecordReader } from "@/services/database/createRecordReader";
import type { Database } from "@/services/database/openDatabase";
import { selectSites, upsertSite } from "@/services/database/siteRows";
import { createSummaryReader } from "@/services/database/summaries/createSummaryReader";
import { writeRecords } from "@/services/database/writeRecords";
import type { Services } from "@/services/types";

import type { Workspace, WorkspaceListeners } from "./types";

export function createWorkspace(
  database: Database,
  services: Services,
  listeners: WorkspaceListeners,
): Workspace {
  const refreshMutex = new Mutex();
  return {
    database,

    listSites: () => database.read(selectSites),

    async saveSite(storedSite) {
      await database.transact((sql) => upsertSite(sql, storedSite));
      listeners.onSitesChanged();
    },

    openSite(site) {
      const reader = { site, records: createRecordReader(database, site.id) };
      return {
        ...reader,
        summaries: createSummaryReader(database, reader, refreshMutex),
        async writeRecords(edits) {
          listeners.onRecordsChanged(
            await writeRecords(database, services, site, edits),
          );
        },
      };
    },
  };
}
