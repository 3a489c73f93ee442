import { ROOT_TYPES } from "@/config/tools";
import {
  loadMachineOverview,
  type MachineOverview,
  type MachineScope,
} from "@/services/machines/loadMachineOverview";

import { createSiteQuery, getTypeTags, localApi } from "./localApi";

export const { useGetMachineOverviewQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getMachineOverview: build.query<MachineOverview, MachineScope>({
      queryFn: createSiteQuery(loadMachineOverview),
      providesTags: getTypeTags([...ROOT_TYPES, "link"]),
    }),
  }),
});
