import { loadLockouts } from "@/services/tools/loto/loadLockouts";
import type { LockoutDetail } from "@/services/tools/loto/lotoRunDefinition";

import { createSiteQuery, getTypeTags, localApi } from "./localApi";

const lotoApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    listLockouts: build.query<LockoutDetail[], void>({
      queryFn: createSiteQuery(loadLockouts),
      providesTags: getTypeTags(["loto_run", "loto_procedure"]),
    }),
  }),
});

export const { useListLockoutsQuery } = lotoApi;
