import { Mutex } from "async-mutex";

import { openDatabase } from "@/services/database/openDatabase";
import {
  eraseSite,
  selectSites,
  upsertSite,
} from "@/services/database/siteRows";
import { purgeTrash } from "@/services/database/trash";
import { writeRecords } from "@/services/database/writeRecords";
import { createMediaFiles } from "@/services/media/createMediaFiles";
import { createMediaReader } from "@/services/media/createMediaReader";
import { selectAttachments } from "@/services/media/uploadRows";

import { copySite } from "./copySite";
import { createSiteOpener } from "./createSiteOpener";
import type {
  SiteStore,
  Workspace,
  WorkspaceListeners,
  WorkspaceServices,
} from "./types";

export interface LocalWorkspace extends Workspace {
  /** Moves a site, with every record and file, to an account's workspace. It can be repeated. */
  moveSite(siteId: string, account: Workspace): Promise<void>;
}

/** Opens the sites that exist on this phone alone, and purges their trash. */
export async function openLocalWorkspace(
  services: WorkspaceServices,
  listeners: WorkspaceListeners,
): Promise<LocalWorkspace> {
  const { hashing, clock } = services;
  const database = await openDatabase(services, "local.db");
  const files = createMediaFiles(services.fileStore, "local");
  for (const { site } of await database.read(selectSites)) {
    await files.deleteFiles(
      await database.transact((sql) =>
        purgeTrash(sql, site.id, clock.getTimeMs()),
      ),
    );
  }

  const openSite = createSiteOpener({
    database,
    files,
    hashing,
    media: createMediaReader(files, hashing, null),
    async writeRecords(site, edits, onProgress) {
      listeners.onRecordsChanged(
        await writeRecords(
          database,
          { clock, hashing, onProgress },
          site,
          edits,
        ),
      );
    },
  });

  // A write that arrives during a move waits for it, and then goes to the account.
  const moveMutex = new Mutex();
  const movedStores = new Map<string, SiteStore>();

  async function removeSite(siteId: string): Promise<void> {
    const attachments = await database.transact(async (sql) => {
      const records = await selectAttachments(sql, siteId);
      await eraseSite(sql, siteId);
      return records;
    });
    listeners.onSitesChanged();
    await files.deleteFiles(attachments);
  }

  return {
    database,
    files,
    removeSite,
    listSites: () => database.read(selectSites),

    async saveSite(storedSite) {
      await database.transact((sql) => upsertSite(sql, storedSite));
      listeners.onSitesChanged();
    },

    openSite(site) {
      const store = openSite(site);
      const getStore = () => movedStores.get(site.id) ?? store;
      return {
        ...getStore(),
        writeRecords: (edits, onProgress) =>
          moveMutex.runExclusive(() =>
            getStore().writeRecords(edits, onProgress),
          ),
        addAttachments: (target, pickedFiles) =>
          moveMutex.runExclusive(() =>
            getStore().addAttachments(target, pickedFiles),
          ),
      };
    },

    moveSite: (siteId, account) =>
      moveMutex.runExclusive(async () => {
        const sharedSite = await copySite(siteId, { database, files }, account);
        if (!sharedSite) return;
        movedStores.set(siteId, account.openSite(sharedSite));
        await removeSite(siteId);
      }),
  };
}
