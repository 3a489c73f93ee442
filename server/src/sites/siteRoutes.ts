import { changeSite } from "./changeSite";
import {
  createSiteSchema,
  siteParamsSchema,
  updateSiteSchema,
} from "./siteRequestSchemas";
import { createSite, deleteSite, listSites, updateSite } from "./sites";
import { siteListResponseSchema, siteResponseSchema } from "./siteSchemas";
import { defineRoute } from "../http/defineRoute";
import { deleteOrphanedMedia } from "../media/deleteOrphanedMedia";

export const siteRoutes = [
  defineRoute({
    method: "get",
    path: "/sites",
    summary: "List the caller's sites",
    result: siteListResponseSchema,
    async handle({ session }, { database }) {
      return { sites: await listSites(database, session.userId) };
    },
  }),
  defineRoute({
    method: "post",
    path: "/sites",
    summary: "Create a site with the caller as its owner (idempotent)",
    body: createSiteSchema,
    result: siteResponseSchema,
    async handle({ session, body }, dependencies) {
      return { site: await createSite(dependencies, session.user, body) };
    },
  }),
  defineRoute({
    method: "patch",
    path: "/sites/:siteId",
    summary: "Change a site's settings (owner)",
    params: siteParamsSchema,
    body: updateSiteSchema,
    result: siteResponseSchema,
    async handle(
      { session: { userId }, params: { siteId }, body },
      { database },
    ) {
      const site = await changeSite(database, { siteId, userId }, (change) =>
        updateSite(change, body),
      );
      return { site };
    },
  }),
  defineRoute({
    method: "delete",
    path: "/sites/:siteId",
    summary: "Erase a site and all of its data (owner)",
    params: siteParamsSchema,
    async handle({ session: { userId }, params: { siteId } }, dependencies) {
      await changeSite(dependencies.database, { siteId, userId }, deleteSite);
      await deleteOrphanedMedia(dependencies);
    },
  }),
];
