import { changeSite } from "./changeSite";
import { addNamedMember, removeMember, updateMember } from "./members";
import { requireMember } from "./requireMember";
import {
  addMemberSchema,
  siteParamsSchema,
  updateMemberSchema,
} from "./siteRequestSchemas";
import { listMembers, toMember } from "./siteResponses";
import { memberListResponseSchema, memberResponseSchema } from "./siteSchemas";
import { defineRoute } from "../http/defineRoute";
import { idSchema } from "../records/schemas/fields";

const memberParamsSchema = siteParamsSchema.extend({ memberId: idSchema });

export const memberRoutes = [
  defineRoute({
    method: "get",
    path: "/sites/:siteId/members",
    summary: "List a site's members, including removed ones",
    params: siteParamsSchema,
    result: memberListResponseSchema,
    async handle({ session, params }, { database }) {
      await requireMember(database, params.siteId, session.userId);
      return { members: await listMembers(database, params.siteId) };
    },
  }),
  defineRoute({
    method: "post",
    path: "/sites/:siteId/members",
    summary: "Add a person by name only (owner; idempotent with an id)",
    params: siteParamsSchema,
    body: addMemberSchema,
    result: memberResponseSchema,
    async handle(
      { session: { userId }, params: { siteId }, body },
      { database },
    ) {
      const member = await changeSite(database, { siteId, userId }, (change) =>
        addNamedMember(change, body),
      );
      return { member: toMember(member) };
    },
  }),
  defineRoute({
    method: "patch",
    path: "/sites/:siteId/members/:memberId",
    summary:
      "Change a role, or the name of a person without an account (owner)",
    params: memberParamsSchema,
    body: updateMemberSchema,
    result: memberResponseSchema,
    async handle({ session: { userId }, params, body }, { database }) {
      const { siteId, memberId } = params;
      const member = await changeSite(database, { siteId, userId }, (change) =>
        updateMember(change, memberId, body),
      );
      return { member: toMember(member) };
    },
  }),
  defineRoute({
    method: "delete",
    path: "/sites/:siteId/members/:memberId",
    summary: "Remove a member (owner), or leave the site (any role)",
    params: memberParamsSchema,
    async handle({ session: { userId }, params }, { database, clock }) {
      const { siteId, memberId } = params;
      await changeSite(
        database,
        { siteId, userId, authorize: requireMember },
        (change) => removeMember(change, memberId, clock.getTime()),
      );
    },
  }),
];
