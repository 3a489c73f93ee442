import { ROOT_TYPES } from "@/config/tools";
import {
  type HomeOverview,
  loadHomeOverview,
} from "@/services/home/loadHomeOverview";
import type { Site } from "@/types/sites";

import { createSiteQuery, getTypeTags, localApi } from "./localApi";
import { syncSiteNow } from "./syncThunks";
import type { AppThunk } from "./types";

const homeApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    getHomeOverview: build.query<HomeOverview, void>({
      queryFn: createSiteQuery(loadHomeOverview),
      providesTags: getTypeTags(ROOT_TYPES),
    }),
  }),
});

export const { useGetHomeOverviewQuery } = homeApi;

/** Syncs a shared site and repeats the active queries. Resolves to false if the sync is incomplete. */
export function refreshSite({ id, isShared }: Site): AppThunk<boolean> {
  return async (dispatch) => {
    const isSynced = !isShared || (await dispatch(syncSiteNow(id)));
    dispatch(localApi.util.invalidateTags(["Type"]));
    return isSynced;
  };
}
