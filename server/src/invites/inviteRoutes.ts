import { acceptInvite } from "./acceptInvite";
import { createInvite, listPendingInvites, revokeInvite } from "./invites";
import {
  acceptInviteSchema,
  createInviteSchema,
  inviteListResponseSchema,
  inviteResponseSchema,
} from "./inviteSchemas";
import { defineRoute } from "../http/defineRoute";
import { idSchema } from "../records/schemas/fields";
import { requireOwner } from "../sites/requireMember";
import { siteParamsSchema } from "../sites/siteRequestSchemas";
import { siteResponseSchema } from "../sites/siteSchemas";

export const inviteRoutes = [
  defineRoute({
    method: "get",
    path: "/sites/:siteId/invites",
    summary: "List a site's pending invites (owner)",
    params: siteParamsSchema,
    result: inviteListResponseSchema,
    async handle({ session, params }, dependencies) {
      await requireOwner(dependencies.database, params.siteId, session.userId);
      return { invites: await listPendingInvites(dependencies, params.siteId) };
    },
  }),
  defineRoute({
    method: "post",
    path: "/sites/:siteId/invites",
    summary: "Invite an e-mail address, or resend its invite (owner)",
    params: siteParamsSchema,
    body: createInviteSchema,
    result: inviteResponseSchema,
    async handle({ session, params, body }, dependencies) {
      const { database, rateLimiter } = dependencies;
      const owner = await requireOwner(database, params.siteId, session.userId);
      await rateLimiter.countRequest("invitesPerUser", session.userId);
      return { invite: await createInvite(dependencies, owner, body) };
    },
  }),
  defineRoute({
    method: "delete",
    path: "/sites/:siteId/invites/:inviteId",
    summary: "Revoke a pending invite (owner)",
    params: siteParamsSchema.extend({ inviteId: idSchema }),
    async handle({ session, params }, dependencies) {
      await requireOwner(dependencies.database, params.siteId, session.userId);
      await revokeInvite(dependencies, params.siteId, params.inviteId);
    },
  }),
  defineRoute({
    method: "post",
    path: "/invites/accept",
    summary: "Join a site with an invite sent to the caller's address",
    body: acceptInviteSchema,
    result: siteResponseSchema,
    async handle({ session, body }, dependencies) {
      await dependencies.rateLimiter.countRequest(
        "inviteAttemptsPerUser",
        session.userId,
      );
      return {
        site: await acceptInvite(dependencies, session.user, body.code),
      };
    },
  }),
];
