import type { SqlConnection } from "@/services/types";

import { runInTransaction } from "./runInTransaction";

/** Entry n upgrades `user_version` n to n + 1. A released entry never changes. */
const MIGRATIONS = [
  `
  CREATE TABLE sites (
    id TEXT PRIMARY KEY,
    site TEXT NOT NULL,
    members TEXT NOT NULL
  );

  CREATE TABLE records (
    site_id TEXT NOT NULL,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    parent_id TEXT,
    sort_key TEXT NOT NULL,
    version INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    created_by TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    updated_by TEXT NOT NULL,
    deleted_at TEXT,
    data TEXT NOT NULL,
    PRIMARY KEY (id, site_id)
  );
  CREATE INDEX records_by_parent ON records (parent_id, type, sort_key);
  CREATE INDEX records_by_type ON records (site_id, type, sort_key);
  CREATE INDEX records_in_trash ON records (site_id, deleted_at)
    WHERE deleted_at IS NOT NULL;
  CREATE INDEX live_shift_logs ON records (site_id, sort_key)
    WHERE type = 'shift_log' AND data ->> '$.state' != 'closed';
  CREATE INDEX links_by_source ON records (data ->> '$.source.id') WHERE type = 'link';
  CREATE INDEX links_by_target ON records (data ->> '$.target.id') WHERE type = 'link';

  CREATE TABLE summaries (
    site_id TEXT NOT NULL,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    parent_id TEXT,
    status TEXT NOT NULL,
    owner_id TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    search_text TEXT NOT NULL,
    summary TEXT NOT NULL,
    PRIMARY KEY (id, site_id)
  );
  CREATE INDEX summaries_by_update
    ON summaries (site_id, type, updated_at, parent_id, search_text);
  CREATE INDEX summaries_by_parent ON summaries (site_id, type, parent_id, updated_at)
    WHERE parent_id IS NOT NULL;
  CREATE INDEX summaries_by_status ON summaries (site_id, type, status, updated_at);

  CREATE TABLE summary_links (
    linked_id TEXT NOT NULL,
    site_id TEXT NOT NULL,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    PRIMARY KEY (linked_id, site_id, id)
  ) WITHOUT ROWID;

  CREATE TABLE stale_summaries (
    mark INTEGER PRIMARY KEY AUTOINCREMENT,
    site_id TEXT NOT NULL,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    change_count INTEGER NOT NULL DEFAULT 0,
    changed_from TEXT,
    UNIQUE (site_id, type, id)
  );

  CREATE TABLE pending_writes (
    site_id TEXT NOT NULL,
    id TEXT NOT NULL,
    base TEXT,
    server_copy TEXT,
    sent_write TEXT,
    seen_cursor TEXT,
    failure_count INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (id, site_id)
  );
  CREATE INDEX pending_writes_by_site ON pending_writes (site_id, failure_count);

  CREATE TABLE rejected_writes (
    rejection_id INTEGER PRIMARY KEY AUTOINCREMENT,
    site_id TEXT NOT NULL,
    id TEXT NOT NULL,
    rejection TEXT NOT NULL
  );
  CREATE INDEX rejected_writes_by_record ON rejected_writes (site_id, id);

  CREATE TABLE pending_uploads (
    site_id TEXT NOT NULL,
    id TEXT NOT NULL,
    is_resend INTEGER NOT NULL DEFAULT 0,
    failure_count INTEGER NOT NULL DEFAULT 0,
    error_code TEXT,
    PRIMARY KEY (site_id, id)
  );

  CREATE TABLE pull_states (
    site_id TEXT PRIMARY KEY,
    state TEXT NOT NULL
  );
  `,
];

export async function applyMigrations(sql: SqlConnection): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`,
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(sql, () =>
      sql.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
