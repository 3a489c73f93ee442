import { createRecordExport } from "@/services/export/createRecordExport";
import { renderExportPdf } from "@/services/export/shareExport";

import { createExportContext } from "./exportThunks";
import { getRootTags, localApi } from "./localApi";
import type { AppDispatch } from "./types";

export const { useGetReportHtmlQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    /** The HTML that the record's PDF is printed from; null for an unknown id. */
    getReportHtml: build.query<string | null, string>({
      async queryFn(rootId, api) {
        const dispatch: AppDispatch = api.dispatch;
        const context = await dispatch(createExportContext());
        const [tree] = await context.records.loadTrees([rootId]);
        if (!tree) return { data: null };
        const { html } = await renderExportPdf(
          createRecordExport(tree),
          context,
        );
        return { data: html };
      },
      providesTags: (_html, _error, rootId) => getRootTags([rootId]),
    }),
  }),
});
