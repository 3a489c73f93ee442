import type { JsonObject } from "@taktwell/domain";

import type { RecordReader } from "@/services/database/createRecordReader";
import type { RecordTree, RecordType, SiteRecord } from "@/types/records";
import type { Site } from "@/types/sites";

export interface SiteReader {
  site: Site;
  records: RecordReader;
}

/** Cached until a record of the tree changes, so it must not depend on the current time. */
interface SummaryFields<Detail> {
  /** A key of the tool's `statuses`. */
  status: string;
  /** Searched in addition to the title and the report number. */
  searchTexts: string[];
  /** What the tool's list card shows. */
  detail: Detail;
  /** Overrides the tree's latest change, for a root with a series of children. */
  updatedAt?: string;
}

/** The stale summary that a new one replaces. */
export interface PreviousSummary<Detail = unknown> {
  detail: Detail;
  /** The earliest sort key at which a subgroup has changed since; null if none has. */
  changedFrom: string | null;
}

/** What the shared list, signature and action code needs to know of a root type. */
export interface ToolDefinition<Type extends RecordType, Detail = unknown> {
  getTitle(tree: RecordTree<Type>): string;
  summarize(
    tree: RecordTree<Type>,
    reader: SiteReader,
    previous?: PreviousSummary<Detail>,
  ): SummaryFields<Detail> | Promise<SummaryFields<Detail>>;
  /** Other roots to load as `linkedTrees`. Their changes refresh this root too. */
  getLinkedIds?(root: SiteRecord<Type>): (string | null | undefined)[];
  /** What a signature covers; null `sections` is the whole record. Omit it if the type is never signed. */
  getSignedContent?(
    tree: RecordTree<Type>,
    sections: string[] | null,
  ): JsonObject;
  /** Says why `sections` cannot be signed yet, in the user's words; null when they can. */
  getSigningBlocker?(
    tree: RecordTree<Type>,
    sections: string[] | null,
  ): string | null;
  /** True when only the tool's own screens add and show signatures. These are never unlocked. */
  hasOwnSigningFlow?: boolean;
  /** Names a part, given a descendant's id or a `fieldKey`: "D3 Contain". */
  getPartLabel?(tree: RecordTree<Type>, partId: string): string | null;
}
