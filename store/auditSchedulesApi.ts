import {
  type AuditScheduleEntry,
  loadAuditSchedules,
} from "@/services/reminders/loadAuditSchedules";

import { createSiteQuery, getTypeTags, localApi } from "./localApi";

export const { useListAuditSchedulesQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listAuditSchedules: build.query<AuditScheduleEntry[], void>({
      queryFn: createSiteQuery(loadAuditSchedules),
      providesTags: getTypeTags(["five_s_schedule", "audit_5s"]),
    }),
  }),
});
