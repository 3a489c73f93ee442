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
        // A shift's title holds the name of its machine.
        ...getTypeTags(["link", "machine"]),
        ...getRootTags(related.map(({ otherEnd }) => otherEnd.id)),
      ],
    }),
  }),
});
