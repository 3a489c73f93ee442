import type { SpcSubgroup } from "@taktwell/domain";

import {
  loadSpcAlerts,
  loadSpcDetail,
} from "@/services/tools/spc/loadSpcAlerts";
import {
  loadRecentSpcPoints,
  loadSpcPage,
  loadSpcPoint,
} from "@/services/tools/spc/loadSpcSeries";
import type { Characteristic } from "@/services/tools/spc/types";
import { isRecordOfType } from "@/utils/recordTree";

import { createSiteQuery, getRootTags, localApi } from "./localApi";

interface SpcQuery {
  characteristic: Characteristic;
}

function getCharacteristicTags(
  _result: unknown,
  _error: unknown,
  { characteristic }: SpcQuery,
) {
  return getRootTags([characteristic.id]);
}

const spcApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    getSpcDetail: build.query({
      queryFn: createSiteQuery((siteStore, query: SpcQuery) =>
        loadSpcDetail(siteStore, query.characteristic),
      ),
      providesTags: getCharacteristicTags,
    }),

    getSpcPage: build.query({
      queryFn: createSiteQuery(
        ({ records }, query: SpcQuery & { pageIndex: number }) =>
          loadSpcPage(records, query.characteristic, query.pageIndex),
      ),
      providesTags: getCharacteristicTags,
    }),

    getRecentSpcPoints: build.query({
      queryFn: createSiteQuery(({ records }, query: SpcQuery) =>
        loadRecentSpcPoints(records, query.characteristic),
      ),
      providesTags: getCharacteristicTags,
    }),

    listSpcAlerts: build.query({
      queryFn: createSiteQuery((siteStore, query: SpcQuery) =>
        loadSpcAlerts(siteStore, query.characteristic),
      ),
      providesTags: getCharacteristicTags,
    }),

    getSubgroup: build.query({
      queryFn: createSiteQuery(
        async (
          { records },
          { characteristic, subgroupId }: SpcQuery & { subgroupId: string },
        ) => {
          const [subgroup] = await records.getRecords([subgroupId]);
          if (
            !subgroup ||
            !isRecordOfType(subgroup, "subgroup") ||
            subgroup.parentId !== characteristic.id ||
            subgroup.deletedAt !== null
          ) {
            return null;
          }
          return {
            subgroup,
            point: await loadSpcPoint(records, characteristic, subgroup),
          };
        },
      ),
      providesTags: getCharacteristicTags,
    }),

    evaluateSubgroupDraft: build.query({
      queryFn: createSiteQuery(
        ({ records }, query: SpcQuery & { draft: SpcSubgroup }) =>
          loadSpcPoint(records, query.characteristic, query.draft),
      ),
      providesTags: getCharacteristicTags,
    }),
  }),
});

export const {
  useGetSpcDetailQuery,
  useGetSpcPageQuery,
  useGetRecentSpcPointsQuery,
  useListSpcAlertsQuery,
  useGetSubgroupQuery,
  useEvaluateSubgroupDraftQuery,
} = spcApi;
