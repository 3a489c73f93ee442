import type { SiteRecord } from "@/types/records";
import { isRecordOfType } from "@/utils/recordTree";

import { createSiteQuery, getTypeTags, localApi } from "./localApi";

const signaturesApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    /** Includes deleted attachments, because a signed revision still shows them. */
    listSignedAttachments: build.query<SiteRecord<"attachment">[], string[]>({
      queryFn: createSiteQuery(async ({ records }, ids) =>
        (await records.getRecords(ids)).filter((record) =>
          isRecordOfType(record, "attachment"),
        ),
      ),
      providesTags: getTypeTags(["attachment"]),
    }),
  }),
});

export const { useListSignedAttachmentsQuery } = signaturesApi;
