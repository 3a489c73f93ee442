import {
  listRcaUsages,
  type RcaUsage,
} from "@/services/tools/rca/listRcaUsages";

import { createSiteQuery, getTypeTags, localApi } from "./localApi";

export const { useListRcaUsagesQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listRcaUsages: build.query<RcaUsage[], string>({
      queryFn: createSiteQuery(({ records }, rcaId) =>
        listRcaUsages(records, rcaId),
      ),
      providesTags: getTypeTags(["report_8d", "report_a3", "rca"]),
    }),
  }),
});
