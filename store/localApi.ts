import {
  type BaseQueryApi,
  createApi,
  fakeBaseQuery,
} from "@reduxjs/toolkit/query/react";

import type { SiteStore } from "@/services/workspace/types";
import type { RecordType } from "@/types/records";

import { openActiveSite } from "./openActiveSite";
import type { AppDispatch } from "./types";

/**
 * Queries over the active site's local database. A `Type` tag is invalidated by
 * a change to any record of that type, a `Root` tag by a change within that tree.
 */
export const localApi = createApi({
  reducerPath: "local",
  baseQuery: fakeBaseQuery(),
  tagTypes: ["Type", "Root"],
  keepUnusedDataFor: 0,
  // By default one slow query delays every refetch. A query that is running when
  // its tags are invalidated is repeated after it ends.
  invalidationBehavior: "immediately",
  endpoints: () => ({}),
});

/** Adapts a read of the active site to an endpoint's `queryFn`. */
export function createSiteQuery<Argument, Result>(
  readSite: (siteStore: SiteStore, argument: Argument) => Promise<Result>,
) {
  return async (argument: Argument, api: BaseQueryApi) => {
    const dispatch: AppDispatch = api.dispatch;
    return { data: await readSite(await dispatch(openActiveSite()), argument) };
  };
}

export function getTypeTags(types: RecordType[]) {
  return types.map((id) => ({ type: "Type" as const, id }));
}

export function getRootTags(rootIds: string[]) {
  return rootIds.map((id) => ({ type: "Root" as const, id }));
}
