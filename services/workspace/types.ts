import type { Database } from "@/services/database/openDatabase";
import type { StoredSite } from "@/services/database/siteRows";
import type { SummaryReader } from "@/services/database/summaries/createSummaryReader";
import type { RecordsChange } from "@/services/database/summaries/staleSummaries";
import type { RecordEdit } from "@/services/database/writeRecords";
import type { SiteReader } from "@/services/tools/types";
import type { Site } from "@/types/sites";

export interface SiteStore extends SiteReader {
  summaries: SummaryReader;
  /** Stores all of `edits` or none. It never waits for the network. */
  writeRecords(edits: RecordEdit[]): Promise<void>;
}

/** One database file: either the phone's local-only sites or one account's sites. */
export interface Workspace {
  database: Database;
  listSites(): Promise<StoredSite[]>;
  saveSite(storedSite: StoredSite): Promise<void>;
  openSite(site: Site): SiteStore;
}

export interface WorkspaceListeners {
  onRecordsChanged(change: RecordsChange): void;
  /** A site or its members were added, changed or removed. */
  onSitesChanged(): void;
}
