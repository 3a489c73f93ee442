import type { SqlConnection } from "@/services/types";

export interface Recovery {
  /** The account's member id in the lost history. A new invite gives it another. */
  memberId: string;
  /** The last version that the lost history and the server's have in common. */
  restoredVersion: number;
}

export interface PullState {
  cursor: string | null;
  /** The highest record version that a pull has delivered. */
  pulledVersion: number;
  /** `pulledVersion` at the end of the last complete pull. */
  confirmedVersion: number;
  /** When the last complete pull started, in server time. */
  lastPullStartedAt: string | null;
  /** Set from a `cursor_reset` until the following pull is complete. */
  recovery: Recovery | null;
}

export const INITIAL_PULL_STATE: PullState = {
  cursor: null,
  pulledVersion: 0,
  confirmedVersion: 0,
  lastPullStartedAt: null,
  recovery: null,
};

export async function selectPullState(
  sql: SqlConnection,
  siteId: string,
): Promise<PullState> {
  const [row] = await sql.getAllAsync<{ state: string }>(
    "SELECT state FROM pull_states WHERE site_id = ?",
    [siteId],
  );
  return row ? (JSON.parse(row.state) as PullState) : INITIAL_PULL_STATE;
}

export async function upsertPullState(
  sql: SqlConnection,
  siteId: string,
  state: PullState,
): Promise<void> {
  await sql.runAsync(
    "INSERT OR REPLACE INTO pull_states (site_id, state) VALUES (?, ?)",
    [siteId, JSON.stringify(state)],
  );
}
