import {
  type AssessedAudit,
  listEarlierAudits,
  listLatestAudits,
} from "@/services/tools/five-s/auditHistory";
import type { SiteRecord } from "@/types/records";
import { isRecordOfType } from "@/utils/recordTree";

import { createSiteQuery, getTypeTags, localApi } from "./localApi";

const fiveSApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    listEarlierAudits: build.query<AssessedAudit[], string>({
      queryFn: createSiteQuery(async ({ records }, auditId) => {
        const [audit] = await records.getRecords([auditId]);
        return audit && isRecordOfType(audit, "audit_5s")
          ? listEarlierAudits(records, audit)
          : [];
      }),
      providesTags: getTypeTags(["audit_5s"]),
    }),

    listLatestAudits: build.query<SiteRecord<"audit_5s">[], void>({
      queryFn: createSiteQuery(({ records }) => listLatestAudits(records)),
      providesTags: getTypeTags(["audit_5s"]),
    }),
  }),
});

export const { useListEarlierAuditsQuery, useListLatestAuditsQuery } = fiveSApi;
