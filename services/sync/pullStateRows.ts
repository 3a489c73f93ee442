import type { SqlConnection } from "@/services/types";

export interface PullState {
  cursor: string | null;
  /** The highest record version that a pull has delivered. */
  pulledVersion: number;
  /** `pulledVersion` at the end of the last complete pull. */
  confirmedVersion: number;
  /** When the last complete pull started, in server time. */
  lastPullStartedAt: string | null;
  /** True from a `cursor_reset` until the following pull is complete. */
  isRecovering: boolean;
}

export const INITIAL_PULL_STATE: PullState = {
  cursor: null,
  pulledVersion: 0,
  confirmedVersion: 0,
  lastPullStartedAt: null,
  isRecovering: false,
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
