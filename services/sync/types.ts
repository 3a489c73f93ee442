import type { ApiClient } from "@/services/api/createApiClient";
import type { Database } from "@/services/database/openDatabase";
import type { RecordsChange } from "@/services/database/summaries/staleSummaries";
import type { MediaFiles } from "@/services/media/createMediaFiles";
import type { Services } from "@/services/types";

import type { ServerClock } from "./openServerClock";
import type { WriteQueue } from "./openWriteQueue";

/**
 * `failing`: the server answers, but the pull cannot be completed. `site_missing`:
 * it does not know the site or the membership, as after restoring an older backup.
 */
export type ConnectionState =
  "connecting" | "online" | "offline" | "failing" | "site_missing";

export interface PullProgress {
  loadedCount: number;
  totalCount: number;
}

export interface SyncCounts {
  /** Waiting records and files; a photo counts once, although it is both. */
  unsentCount: number;
  waitingCount: number;
  /** Waiting writes on which the server keeps failing. */
  stalledCount: number;
  rejectedCount: number;
  waitingUploadCount: number;
  failedUploadCount: number;
  /** Open conflicts in which a colleague deleted what this member had edited. */
  deletedEditCount: number;
}

export interface SiteSyncStatus extends SyncCounts {
  siteId: string;
  connection: ConnectionState;
  /** Null unless a pull of several pages is running. */
  progress: PullProgress | null;
  /** In server time. Null until the first sync is complete. */
  lastPullStartedAt: string | null;
}

export type SyncNotice =
  | { kind: "conflict"; siteId: string }
  | { kind: "rejection"; siteId: string; code: string }
  | { kind: "site_removed"; siteName: string; unsentCount: number };

export interface SyncListeners {
  onRecordsChanged(change: RecordsChange): void;
  /** A site or its members were added, changed or removed. */
  onSitesChanged(): void;
  onStatusChange(status: SiteSyncStatus): void;
  /** True while sync is paused because the server refused the token. */
  onSignInRequiredChange(isSignInRequired: boolean): void;
  onNotice(notice: SyncNotice): void;
}

/** What the sites of one account share. */
export interface AccountContext {
  services: Pick<
    Services,
    "connectivity" | "hashing" | "keyValueStore" | "uploader"
  >;
  /** Identifies the server address and account in storage keys. */
  accountKey: string;
  database: Database;
  client: ApiClient;
  clock: ServerClock;
  files: MediaFiles;
  listeners: SyncListeners;
}

export interface SiteContext extends AccountContext {
  siteId: string;
  queue: WriteQueue;
  /** Recounts what is waiting and reports the status. */
  reportStatus(): void;
}
