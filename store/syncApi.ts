import type { RecordSyncState } from "@/services/sync/syncQueries";

import { createSiteQuery, localApi } from "./localApi";

/** The `Sync` tag is invalidated whenever a site's sync status is reported. */
export const syncApi = localApi
  .enhanceEndpoints({ addTagTypes: ["Sync"] })
  .injectEndpoints({
    endpoints: (build) => ({
      getSyncStates: build.query<Record<string, RecordSyncState>, string[]>({
        queryFn: createSiteQuery((siteStore, ids) =>
          siteStore.getSyncStates(ids),
        ),
        providesTags: ["Sync"],
      }),
    }),
  });

export const { useGetSyncStatesQuery } = syncApi;
