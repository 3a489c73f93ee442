import { canEditRecords, canManageSite } from "@taktwell/domain";
import type { GenericAbortSignal } from "axios";

import type { MemberState, ServerState, SiteState, UserState } from "./state";

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export interface RouteRequest<Body = unknown> {
  /** The path segments that the route writes as `:name`, in order. */
  pathValues: string[];
  query: URLSearchParams;
  body: Body;
  token: string | undefined;
  signal: GenericAbortSignal | undefined;
}

export interface RouteResponse {
  status: number;
  body?: unknown;
  contentType?: string;
}

export interface Route {
  /** A method and a path, such as `GET /sites/:siteId`. */
  pattern: string;
  /** A handler declares the type of its body; this server does not validate it. */
  handle(
    request: RouteRequest,
    state: ServerState,
  ): RouteResponse | Promise<RouteResponse>;
}

export function requireUser(
  state: ServerState,
  token: string | undefined,
): UserState {
  const user = state.users.get(state.userIdsByToken.get(token ?? "") ?? "");
  if (user) return user;
  throw new HttpError(
    401,
    "unauthenticated",
    "the session token is missing or invalid",
  );
}

export function findMember(
  site: SiteState,
  user: UserState,
): MemberState | undefined {
  return site.members.find(
    ({ userId, removedAt }) => userId === user.id && !removedAt,
  );
}

export interface SiteAccess {
  site: SiteState;
  member: MemberState;
}

export function requireMember(
  state: ServerState,
  token: string | undefined,
  siteId: string | null | undefined,
): SiteAccess {
  const user = requireUser(state, token);
  const site = state.sites.get(siteId ?? "");
  const member = site && findMember(site, user);
  if (site && member) return { site, member };
  const formerSite = site ?? state.deletedSites.get(siteId ?? "");
  if (formerSite?.members.some(({ userId }) => userId === user.id)) {
    throw new HttpError(404, "site_removed", `site ${siteId} was removed`);
  }
  throw new HttpError(404, "not_found", `site ${siteId} was not found`);
}

export function requireEditor(access: SiteAccess): SiteAccess {
  if (canEditRecords(access.member.role)) return access;
  throw new HttpError(403, "forbidden", "role must be owner or editor");
}

export function requireOwner(access: SiteAccess): SiteAccess {
  if (canManageSite(access.member.role)) return access;
  throw new HttpError(403, "forbidden", "role must be owner");
}
