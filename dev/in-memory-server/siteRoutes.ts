import { randomUUID } from "node:crypto";

import type { Role } from "@taktwell/domain";

import type { ApiSchemas } from "@/types/records";
import type { Member } from "@/types/sites";

import {
  findMember,
  HttpError,
  requireMember,
  requireOwner,
  requireUser,
  type Route,
  type RouteRequest,
  type SiteAccess,
} from "./routing";
import {
  createMember,
  createSite,
  markSettingsChanged,
  notifyListeners,
  type MemberState,
  type ServerState,
  type SiteSettings,
  type SiteState,
} from "./state";

export function toSite({ site, member }: SiteAccess): ApiSchemas["Site"] {
  return { ...site.settings, role: member.role, memberId: member.id };
}

export function toMember({
  id,
  name,
  email,
  role,
  removedAt,
}: MemberState): Member {
  return { id, name, email, role, removedAt };
}

export function updateMember(
  state: ServerState,
  site: SiteState,
  memberId: string | undefined,
  changes: Partial<Pick<Member, "role" | "removedAt">>,
): Member {
  const member = site.members.find(({ id }) => id === memberId);
  if (!member) {
    throw new HttpError(404, "not_found", `member ${memberId} was not found`);
  }
  Object.assign(member, changes);
  markSettingsChanged(state, site);
  return toMember(member);
}

function addNamedMember(
  site: SiteState,
  member: Pick<Member, "id" | "name" | "removedAt">,
): void {
  if (site.members.some(({ id }) => id === member.id)) return;
  site.members.push({ ...member, userId: null, email: null, role: "viewer" });
}

export const siteRoutes: Route[] = [
  {
    pattern: "GET /sites",
    handle({ token }, state) {
      const user = requireUser(state, token);
      const sites = [...state.sites.values()].flatMap((site) => {
        const member = findMember(site, user);
        return member ? [toSite({ site, member })] : [];
      });
      return { status: 200, body: { sites } };
    },
  },
  {
    pattern: "POST /sites",
    handle(
      { token, body }: RouteRequest<ApiSchemas["CreateSiteRequest"]>,
      state,
    ) {
      const user = requireUser(state, token);
      const { memberId, namedMembers = [], ...settings } = body;
      const existingSite = state.sites.get(settings.id);
      const site = existingSite ?? createSite(state, settings);
      const member = existingSite
        ? findMember(site, user)
        : createMember(state, site, user, "owner", memberId);
      if (!member) {
        throw new HttpError(409, "id_in_use", `site ${settings.id} exists`);
      }
      for (const namedMember of namedMembers) addNamedMember(site, namedMember);
      return { status: 200, body: { site: toSite({ site, member }) } };
    },
  },
  {
    pattern: "PATCH /sites/:siteId",
    handle(
      {
        token,
        pathValues: [siteId],
        body,
      }: RouteRequest<Partial<SiteSettings>>,
      state,
    ) {
      const access = requireOwner(requireMember(state, token, siteId));
      Object.assign(access.site.settings, body);
      markSettingsChanged(state, access.site);
      return { status: 200, body: { site: toSite(access) } };
    },
  },
  {
    pattern: "DELETE /sites/:siteId",
    handle({ token, pathValues: [siteId] }, state) {
      const { site } = requireOwner(requireMember(state, token, siteId));
      state.sites.delete(site.settings.id);
      state.deletedSites.set(site.settings.id, site);
      notifyListeners(state);
      return { status: 204 };
    },
  },
  {
    pattern: "GET /sites/:siteId/members",
    handle({ token, pathValues: [siteId] }, state) {
      const { site } = requireMember(state, token, siteId);
      return { status: 200, body: { members: site.members.map(toMember) } };
    },
  },
  {
    pattern: "POST /sites/:siteId/members",
    handle(
      {
        token,
        pathValues: [siteId],
        body,
      }: RouteRequest<{ id?: string; name: string }>,
      state,
    ) {
      const { site } = requireOwner(requireMember(state, token, siteId));
      const { id = randomUUID(), name } = body;
      addNamedMember(site, { id, name, removedAt: null });
      return {
        status: 200,
        body: { member: updateMember(state, site, id, {}) },
      };
    },
  },
  {
    pattern: "PATCH /sites/:siteId/members/:memberId",
    handle(
      {
        token,
        pathValues: [siteId, memberId],
        body,
      }: RouteRequest<{ role: Role }>,
      state,
    ) {
      const { site } = requireOwner(requireMember(state, token, siteId));
      return {
        status: 200,
        body: { member: updateMember(state, site, memberId, body) },
      };
    },
  },
  {
    pattern: "DELETE /sites/:siteId/members/:memberId",
    handle({ token, pathValues: [siteId, memberId] }, state) {
      const access = requireMember(state, token, siteId);
      if (access.member.id !== memberId) requireOwner(access);
      updateMember(state, access.site, memberId, {
        removedAt: state.getTime(),
      });
      return { status: 204 };
    },
  },
];
