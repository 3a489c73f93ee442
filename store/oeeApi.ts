import type { OeeShift, OeeSource } from "@taktwell/domain";

import {
  loadLiveShifts,
  loadOeeSource,
  loadRecentShifts,
  loadShiftsInWindow,
  type OeeScope,
  type ShiftWindow,
} from "@/services/tools/oee/loadShifts";

import { createSiteQuery, getTypeTags, localApi } from "./localApi";

// A change to a stop invalidates its root's type, shift_log.
const providesTags = getTypeTags(["machine", "shift_log"]);

const oeeApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    getOeeSource: build.query<OeeSource & OeeScope, OeeScope>({
      queryFn: createSiteQuery(async (siteStore, scope) => ({
        ...scope,
        ...(await loadOeeSource(siteStore, scope)),
      })),
      providesTags,
    }),

    listLiveShifts: build.query<OeeShift[], { machineId?: string }>({
      queryFn: createSiteQuery(({ records }, { machineId }) =>
        loadLiveShifts(records, machineId),
      ),
      providesTags,
    }),

    listRecentShifts: build.query<
      OeeShift[],
      { machineId: string; limit: number }
    >({
      queryFn: createSiteQuery(({ records }, query) =>
        loadRecentShifts(records, query),
      ),
      providesTags,
    }),

    listShiftsInWindow: build.query<OeeShift[], ShiftWindow>({
      queryFn: createSiteQuery(({ records }, shiftWindow) =>
        loadShiftsInWindow(records, shiftWindow),
      ),
      providesTags,
    }),
  }),
});

export const {
  useGetOeeSourceQuery,
  useListLiveShiftsQuery,
  useListRecentShiftsQuery,
  useListShiftsInWindowQuery,
  useLazyListShiftsInWindowQuery,
} = oeeApi;
