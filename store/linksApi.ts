import {
  listRelatedRecords,
  type RelatedRecord,
} from "@/services/links/listRelatedRecords";

import {
  createSiteQuery,
  getRootTags,
  getTypeTags,
  localApi,
} from "./localApi";

export const { useListRelatedRecordsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    /** The argument is the ids of root records. */
    listRelatedRecords: build.query<RelatedRecord[], string[]>({
      queryFn: createSiteQuery(listRelatedRecords),
      providesTags: (related = []) => [
        ...getTypeTags(["link"]),
        ...getRootTags(related.map(({ otherEnd }) => otherEnd.id)),
      ],
    }),
  }),
});
