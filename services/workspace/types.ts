import type { ApiClient } from "@/services/api/createApiClient";
import type { Database } from "@/services/database/openDatabase";
import type { StoredSite } from "@/services/database/siteRows";
import type { SummaryReader } from "@/services/database/summaries/createSummaryReader";
import type { TrashEntry } from "@/services/database/trash";
import type { OnProgress, RecordEdit } from "@/services/database/writeRecords";
import type { MediaFiles } from "@/services/media/createMediaFiles";
import type { MediaReader } from "@/services/media/createMediaReader";
import type {
  AttachmentTarget,
  PickedFile,
} from "@/services/media/storeAttachmentFiles";
import type { SyncEngine } from "@/services/sync/createSyncEngine";
import type { RecordSyncState } from "@/services/sync/syncQueries";
import type { SyncListeners } from "@/services/sync/types";
import type { SiteReader } from "@/services/tools/types";
import type { Services } from "@/services/types";
import type { Site } from "@/types/sites";

export type WorkspaceServices = Pick<
  Services,
  | "clock"
  | "connectivity"
  | "fileStore"
  | "hashing"
  | "httpAdapter"
  | "keyValueStore"
  | "openDatabase"
  | "uploader"
>;

export interface SiteStore extends SiteReader {
  summaries: SummaryReader;
  media: MediaReader;
  /** Stores all of `edits` or none. It never waits for the network. */
  writeRecords(edits: RecordEdit[], onProgress?: OnProgress): Promise<void>;
  /** Stores the files and their attachment records. Resolves to the new ids. */
  addAttachments(
    target: AttachmentTarget,
    files: PickedFile[],
  ): Promise<string[]>;
  /** Newest first. */
  listTrash(limit?: number): Promise<TrashEntry[]>;
  /** Every record of a local-only site is `confirmed`. */
  getSyncStates(ids: string[]): Promise<Record<string, RecordSyncState>>;
}

/** One database file: either the phone's local-only sites or one account's sites. */
export interface Workspace {
  database: Database;
  files: MediaFiles;
  listSites(): Promise<StoredSite[]>;
  saveSite(storedSite: StoredSite): Promise<void>;
  /** Erases the site from this phone. A shared site's unsent work stays shareable. */
  removeSite(siteId: string): Promise<void>;
  openSite(site: Site): SiteStore;
}

export interface AccountCredentials {
  serverUrl: string;
  userId: string;
  /** Null when the phone has the account's data but no token; sync then asks for sign-in. */
  token: string | null;
}

export interface AccountWorkspace extends Workspace {
  /** Sends the account's token. A 401 pauses sync until `replaceToken`. */
  client: ApiClient;
  engine: SyncEngine;
  replaceToken(token: string): void;
  /** Adds the sites that the server lists, and starts a sync of all. Rejects when offline. */
  refreshSites(): Promise<void>;
  close(): Promise<void>;
}

export type WorkspaceListeners = Pick<
  SyncListeners,
  "onRecordsChanged" | "onSitesChanged"
> &
  Partial<SyncListeners>;
