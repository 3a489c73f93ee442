import { type KaizenTotals, sumKaizens } from "@taktwell/domain";

import type { KaizenDetail } from "@/services/tools/kaizen/kaizenDefinition";

import { createSiteQuery, getTypeTags, localApi } from "./localApi";

const kaizenApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    getKaizenTotals: build.query<KaizenTotals, void>({
      queryFn: createSiteQuery(async ({ summaries }) => {
        const kaizens = await summaries.listSummaries<KaizenDetail>({
          types: ["kaizen"],
        });
        return sumKaizens(kaizens.map(({ detail }) => detail));
      }),
      providesTags: getTypeTags(["kaizen"]),
    }),
  }),
});

export const { useGetKaizenTotalsQuery } = kaizenApi;
