import { useCallback, useEffect, useState } from "react";

import { useAppDispatch } from "@/hooks/useStore";
import { hasErrorCode } from "@/services/api/ApiError";
import type { HistoryEntry } from "@/services/sync/groupHistory";
import { loadHistoryPage, syncSiteNow } from "@/store/syncThunks";
import type { SiteRecord } from "@/types/records";

interface HistoryState {
  /** `unsent`: the server does not have the record yet. */
  status: "loading" | "loaded" | "unsent" | "unreachable";
  entries: HistoryEntry[];
  nextCursor: string | null;
}

/** Loads the history of a shared record from the server, a page at a time. */
export function useHistory({ type, id, siteId }: SiteRecord) {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<HistoryState>({
    status: "loading",
    entries: [],
    nextCursor: null,
  });

  const loadPage = useCallback(
    (cursor: string | null) =>
      dispatch(loadHistoryPage({ type, id, siteId }, cursor)).then(
        ({ entries, nextCursor }) =>
          setState((previous) => ({
            status: "loaded",
            entries: cursor ? [...previous.entries, ...entries] : entries,
            nextCursor,
          })),
        (error: unknown) => {
          const status = hasErrorCode(error, "not_found")
            ? "unsent"
            : "unreachable";
          setState((previous) => ({ ...previous, status }));
        },
      ),
    [dispatch, type, id, siteId],
  );

  useEffect(() => {
    void loadPage(null);
  }, [loadPage]);

  return {
    ...state,
    /** Loads the next page, or repeats the request that failed. */
    async loadMore(): Promise<void> {
      setState((previous) => ({ ...previous, status: "loading" }));
      if (state.status === "unsent") await dispatch(syncSiteNow(siteId));
      await loadPage(state.nextCursor);
    },
  };
}
