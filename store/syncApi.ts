import type { BaseQueryApi } from "@reduxjs/toolkit/query";

import { type PendingUpload, selectUploads } from "@/services/media/uploadRows";
import {
  listOpenConflicts,
  loadSyncOverview,
  type OpenConflict,
  type RemovedSite,
  type SyncOverview,
} from "@/services/sync/syncOverview";
import type { RecordSyncState } from "@/services/sync/syncQueries";
import type { SqlConnection } from "@/services/types";

import {
  createSiteQuery,
  getRootTags,
  getTypeTags,
  localApi,
} from "./localApi";
import type { AppDispatch } from "./types";

/** Adapts a read of the signed-in account's database to an endpoint's `queryFn`. */
function createAccountQuery<Argument, Result>(
  readAccount: (sql: SqlConnection, argument: Argument) => Promise<Result>,
) {
  return async (argument: Argument, api: BaseQueryApi) => {
    const dispatch: AppDispatch = api.dispatch;
    const { database } = dispatch((_dispatch, _getState, { workspaces }) =>
      workspaces.getAccount(),
    );
    return { data: await database.read((sql) => readAccount(sql, argument)) };
  };
}

/**
 * The `Sync` tag is invalidated whenever a site's sync status is reported. A
 * query that takes a site id must be skipped for a local-only site.
 */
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

      listUploads: build.query<PendingUpload[], string>({
        queryFn: createAccountQuery(selectUploads),
        providesTags: ["Sync"],
      }),

      getSyncOverview: build.query<SyncOverview, string>({
        queryFn: createAccountQuery(loadSyncOverview),
        providesTags: ["Sync"],
      }),

      listOpenConflicts: build.query<OpenConflict[], string>({
        queryFn: createAccountQuery(listOpenConflicts),
        providesTags: (conflicts = []) => [
          ...getTypeTags([
            "conflict",
            ...conflicts.map(({ record }) => record.type),
          ]),
          ...getRootTags(conflicts.flatMap(({ root }) => root?.id ?? [])),
        ],
      }),

      listRemovedSites: build.query<RemovedSite[], void>({
        queryFn: async (_argument, api) => {
          const dispatch: AppDispatch = api.dispatch;
          const data = await dispatch((_dispatch, _getState, { workspaces }) =>
            workspaces.listRemovedSites(),
          );
          return { data };
        },
        // A change to the site list invalidates every `Type` tag.
        providesTags: ["Sync", "Type"],
      }),
    }),
  });

export const {
  useGetSyncStatesQuery,
  useListUploadsQuery,
  useGetSyncOverviewQuery,
  useListOpenConflictsQuery,
  useListRemovedSitesQuery,
} = syncApi;
