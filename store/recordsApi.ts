import { ROOT_TYPES, type RootType } from "@/config/tools";
import type { RecordQuery } from "@/services/database/recordQuery";
import { getLinkedIds } from "@/services/database/recordTrees";
import { countOpenRecords } from "@/services/database/summaries/countOpenRecords";
import type {
  CountsByType,
  SummaryFilter,
  SummaryQuery,
} from "@/services/database/summaries/createSummaryReader";
import type { RecordSummary, RecordTree, SiteRecord } from "@/types/records";

import {
  createSiteQuery,
  getRootTags,
  getTypeTags,
  localApi,
} from "./localApi";

const recordsApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    getTree: build.query<RecordTree<RootType> | null, string>({
      queryFn: createSiteQuery(async ({ records }, rootId) => {
        const [tree] = await records.loadTrees([rootId]);
        return tree ?? null;
      }),
      providesTags: (tree, _error, rootId) =>
        getRootTags([rootId, ...(tree ? getLinkedIds(tree.root) : [])]),
    }),

    listRecords: build.query<SiteRecord[], RecordQuery>({
      queryFn: createSiteQuery(({ records }, query) =>
        records.listRecords(query),
      ),
      providesTags: (_records, _error, query) => getTypeTags([query.type]),
    }),

    listSummaries: build.query<RecordSummary[], SummaryQuery>({
      queryFn: createSiteQuery(({ summaries }, query) =>
        summaries.listSummaries(query),
      ),
      providesTags: (_summaries, _error, query) => getTypeTags(query.types),
    }),

    countSummaries: build.query<number, SummaryFilter>({
      queryFn: createSiteQuery(({ summaries }, filter) =>
        summaries.countSummaries(filter),
      ),
      providesTags: (_count, _error, filter) => getTypeTags(filter.types),
    }),

    countOpenRecords: build.query<CountsByType, void>({
      queryFn: createSiteQuery(countOpenRecords),
      providesTags: getTypeTags(ROOT_TYPES),
    }),
  }),
});

export const {
  useGetTreeQuery,
  useListRecordsQuery,
  useListSummariesQuery,
  useCountSummariesQuery,
  useCountOpenRecordsQuery,
} = recordsApi;
