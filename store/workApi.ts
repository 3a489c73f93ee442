import { ROOT_TYPES } from "@/config/tools";
import {
  type ActionEntry,
  type ActionFilter,
  listActionEntries,
  toActionQuery,
} from "@/services/actions/actionQueries";
import {
  type ApprovalEntry,
  listApprovalEntries,
  toApprovalQuery,
} from "@/services/signatures/listApprovalEntries";

import { createSiteQuery, getTypeTags, localApi } from "./localApi";

// Deleting or restoring a source hides or shows its children, so root types invalidate too.
const ACTION_TAGS = getTypeTags(["action", ...ROOT_TYPES]);
const APPROVAL_TAGS = getTypeTags(["approval", ...ROOT_TYPES]);

const workApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    listActionEntries: build.query<
      ActionEntry[],
      ActionFilter & { limit: number }
    >({
      queryFn: createSiteQuery(({ records }, { limit, ...filter }) =>
        listActionEntries(records, filter, limit),
      ),
      providesTags: ACTION_TAGS,
    }),

    countActions: build.query<number, ActionFilter>({
      queryFn: createSiteQuery(({ records }, filter) =>
        records.countRecords(toActionQuery(filter)),
      ),
      providesTags: ACTION_TAGS,
    }),

    listApprovalEntries: build.query<ApprovalEntry[], void>({
      queryFn: createSiteQuery(listApprovalEntries),
      providesTags: APPROVAL_TAGS,
    }),

    /** Counts the requests that wait for the current member's signature. */
    countPendingApprovals: build.query<number, void>({
      queryFn: createSiteQuery(({ site, records }) =>
        records.countRecords({
          ...toApprovalQuery("pending"),
          dataEquals: { approverId: site.memberId },
        }),
      ),
      providesTags: APPROVAL_TAGS,
    }),
  }),
});

export const {
  useListActionEntriesQuery,
  useCountActionsQuery,
  useListApprovalEntriesQuery,
  useCountPendingApprovalsQuery,
} = workApi;
