import { Mutex } from "async-mutex";

import { createRecordReader } from "@/services/database/createRecordReader";
import type { Database } from "@/services/database/openDatabase";
import { createSummaryReader } from "@/services/database/summaries/createSummaryReader";
import { listTrashEntries } from "@/services/database/trash";
import type { OnProgress, RecordEdit } from "@/services/database/writeRecords";
import type { MediaFiles } from "@/services/media/createMediaFiles";
import type { MediaReader } from "@/services/media/createMediaReader";
import { storeAttachmentFiles } from "@/services/media/storeAttachmentFiles";
import { selectRecordSyncStates } from "@/services/sync/syncQueries";
import type { Hashing } from "@/services/types";
import type { Site } from "@/types/sites";

import type { SiteStore } from "./types";

const DEFAULT_TRASH_LIMIT = 500;

interface SiteOpenerOptions {
  database: Database;
  files: MediaFiles;
  media: MediaReader;
  hashing: Hashing;
  writeRecords(
    site: Site,
    edits: RecordEdit[],
    onProgress?: OnProgress,
  ): Promise<void>;
}

/** Returns a workspace's `openSite`. Workspaces differ only in how they write. */
export function createSiteOpener(options: SiteOpenerOptions) {
  const { database, media, writeRecords } = options;
  const refreshMutex = new Mutex();

  return function openSite(site: Site): SiteStore {
    const reader = { site, records: createRecordReader(database, site.id) };
    return {
      ...reader,
      summaries: createSummaryReader(database, reader, refreshMutex),
      media,
      writeRecords: (edits, onProgress) =>
        writeRecords(site, edits, onProgress),

      addAttachments: (target, pickedFiles) =>
        storeAttachmentFiles(options, target, pickedFiles, (records) =>
          writeRecords(
            site,
            records.map((record) => ({ kind: "create", record })),
          ),
        ),

      listTrash: (limit = DEFAULT_TRASH_LIMIT) =>
        database.read((sql) => listTrashEntries(sql, site.id, limit)),

      getSyncStates: async (ids) =>
        site.isShared
          ? database.read((sql) => selectRecordSyncStates(sql, site.id, ids))
          : Object.fromEntries(ids.map((id) => [id, "confirmed"])),
    };
  };
}
