import type { SiteRecord } from "@/types/records";

import { createSiteQuery, getTypeTags, localApi } from "./localApi";

const MAX_IMPORT_COUNT = 10;

export const { useListImportsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    /** The latest imports that have not been undone. */
    listImports: build.query<
      SiteRecord<"import_batch">[],
      { rootType: string } | { contentHash: string }
    >({
      queryFn: createSiteQuery(({ records }, dataEquals) =>
        records.listRecords({
          type: "import_batch",
          dataEquals,
          order: "descending",
          limit: MAX_IMPORT_COUNT,
        }),
      ),
      // Deleting an import's root hides the import too.
      providesTags: getTypeTags([
        "import_batch",
        "fmea",
        "characteristic",
        "msa_study",
      ]),
    }),
  }),
});
