import { clearTimeout, setTimeout } from "node:timers";

import { formatCursor, parseCursor } from "@taktwell/domain";

import {
  HttpError,
  requireMember,
  type Route,
  type RouteRequest,
} from "./routing";
import { toMember, toSite } from "./siteRoutes";
import type { ServerState, SiteState } from "./state";

function getSinceVersion(site: SiteState, since: string | null): number {
  if (!since) return 0;
  const cursor = parseCursor(since);
  if (cursor?.epoch === site.epoch) return cursor.version;
  throw new HttpError(
    409,
    "cursor_reset",
    `since "${since}" is from another epoch`,
  );
}

function readChanges(
  { token, pathValues: [siteId], query }: RouteRequest,
  state: ServerState,
) {
  const access = requireMember(state, token, siteId);
  const { site } = access;
  const sinceVersion = getSinceVersion(site, query.get("since"));
  const changedRecords = [...site.records.values()]
    .filter(({ version }) => version > sinceVersion)
    .sort((left, right) => left.version - right.version);
  const records = changedRecords.slice(0, state.pageSize);
  const remainingCount = changedRecords.length - records.length;
  const version = remainingCount > 0 ? records.at(-1)?.version : undefined;
  const hasSettings = site.settingsVersion > sinceVersion;
  return {
    records,
    site: hasSettings ? toSite(access) : undefined,
    members: hasSettings ? site.members.map(toMember) : undefined,
    cursor: formatCursor({
      epoch: site.epoch,
      version: version ?? site.version,
    }),
    hasMore: remainingCount > 0,
    remainingCount,
    serverTime: state.getTime(),
  };
}

/** Resolves to true on a change, and to false on timeout or abort. */
function waitForChange(
  state: ServerState,
  signal: RouteRequest["signal"],
  timeoutMs: number,
): Promise<boolean> {
  if (timeoutMs <= 0 || signal?.aborted) return Promise.resolve(false);
  return new Promise((resolve) => {
    const handleChange = () => finishWait(true);
    const handleEnd = () => finishWait(false);
    const timeoutId = setTimeout(handleEnd, timeoutMs).unref();
    function finishWait(hasChanged: boolean) {
      clearTimeout(timeoutId);
      state.changeListeners.delete(handleChange);
      signal?.removeEventListener?.("abort", handleEnd);
      resolve(hasChanged);
    }
    state.changeListeners.add(handleChange);
    signal?.addEventListener?.("abort", handleEnd);
  });
}

export const changesRoute: Route = {
  pattern: "GET /sites/:siteId/changes",
  async handle(request, state) {
    const timeoutMs = Number(request.query.get("timeoutSec")) * 1000;
    let isWaiting = true;
    for (;;) {
      while (state.mutex.isLocked()) await state.mutex.waitForUnlock();
      const body = readChanges(request, state);
      if (!isWaiting || body.site || body.records.length > 0) {
        return { status: 200, body };
      }
      isWaiting = await waitForChange(state, request.signal, timeoutMs);
    }
  },
};
