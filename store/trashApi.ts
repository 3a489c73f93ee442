import { ROOT_TYPES } from "@/config/tools";
import type { TrashEntry } from "@/services/database/trash";

import { createSiteQuery, getTypeTags, localApi } from "./localApi";

export const { useListTrashQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listTrash: build.query<TrashEntry[], number>({
      queryFn: createSiteQuery((siteStore, limit) =>
        siteStore.listTrash(limit),
      ),
      providesTags: (entries = []) =>
        getTypeTags([
          ...new Set([
            ...ROOT_TYPES,
            ...entries.map(({ record }) => record.type),
          ]),
        ]),
    }),
  }),
});
