import type { LossPerShift } from "@taktwell/domain";

import { type FmeaUpdate, loadFmeaUpdates } from "@/services/links/fmeaUpdates";
import { loadFixProof, type ReportProof } from "@/services/proof/loadFixProof";
import {
  type KaizenLoss,
  loadLossResult,
} from "@/services/proof/loadLossResult";
import type { SiteRecord } from "@/types/records";
import { isTreeOfType } from "@/utils/recordTree";

import {
  createSiteQuery,
  getRootTags,
  getTypeTags,
  localApi,
} from "./localApi";

export const {
  useGetFixProofQuery,
  useListFmeaUpdatesQuery,
  useGetLossResultQuery,
} = localApi.injectEndpoints({
  endpoints: (build) => ({
    getFixProof: build.query<
      ReportProof | null,
      { reportId: string; characteristicId: string }
    >({
      queryFn: createSiteQuery(async ({ records }, { reportId }) => {
        const [tree] = await records.loadTrees([reportId]);
        return tree && isTreeOfType(tree, "report_8d")
          ? loadFixProof(records, tree)
          : null;
      }),
      providesTags: (_proof, _error, { reportId, characteristicId }) =>
        getRootTags([reportId, characteristicId]),
    }),

    listFmeaUpdates: build.query<FmeaUpdate[], SiteRecord<"report_8d">>({
      queryFn: createSiteQuery(loadFmeaUpdates),
      providesTags: getTypeTags(["link", "fmea"]),
    }),

    getLossResult: build.query<LossPerShift | null, KaizenLoss>({
      queryFn: createSiteQuery(({ records }, loss) =>
        loadLossResult(records, loss),
      ),
      providesTags: getTypeTags(["machine", "shift_log"]),
    }),
  }),
});
