import {
  createDeletionWrite,
  getRestoredVersion,
  getSeenVersion,
  MAX_BATCH_BYTES,
  MAX_BATCH_WRITE_COUNT,
  type IncomingWrite,
} from "@taktwell/domain";

import type { ApiSchemas } from "@/types/records";

import {
  applyWrites,
  createWriteContext,
  listDescendants,
} from "./applyWrites";
import {
  HttpError,
  requireMember,
  type Route,
  type RouteRequest,
  type RouteResponse,
  type SiteAccess,
} from "./routing";
import type { ServerState, SiteState } from "./state";

const HISTORY_PAGE_SIZE = 50;

type WriteBody = ApiSchemas["RecordWrite"];

function toIncomingWrite(write: WriteBody, site: SiteState): IncomingWrite {
  return {
    ...write,
    seenVersion: getSeenVersion(write.seenCursor, site.epoch),
  };
}

async function applySingleWrite(
  state: ServerState,
  access: SiteAccess,
  write: IncomingWrite,
): Promise<RouteResponse> {
  const [result] = await applyWrites(state, access, [write]);
  if (!result) throw new Error("applyWrites returned no result for one write");
  return {
    status: result.status,
    body: result.error ?? { record: result.record },
  };
}

function requireRecord(site: SiteState, [type, id = ""]: string[]) {
  const record = site.records.get(id);
  if (record && record.type === type) return record;
  throw new HttpError(404, "not_found", `record ${id} was not found`);
}

export const recordRoutes: Route[] = [
  {
    pattern: "GET /sites/:siteId/restore-point",
    handle({ token, pathValues: [siteId], query }, state) {
      const { site } = requireMember(state, token, siteId);
      const restoredVersion = getRestoredVersion(
        site.restoredCursor,
        query.get("since") ?? "",
      );
      return { status: 200, body: { restoredVersion } };
    },
  },
  {
    pattern: "POST /sites/:siteId/changes",
    async handle(
      {
        token,
        pathValues: [siteId],
        body,
      }: RouteRequest<ApiSchemas["PushRequest"]>,
      state,
    ) {
      const access = requireMember(state, token, siteId);
      if (
        body.writes.length > MAX_BATCH_WRITE_COUNT ||
        Buffer.byteLength(JSON.stringify(body)) > MAX_BATCH_BYTES
      ) {
        throw new HttpError(
          413,
          "payload_too_large",
          `a batch must have at most ${MAX_BATCH_WRITE_COUNT} writes and ${MAX_BATCH_BYTES} bytes`,
        );
      }
      const writes = body.writes.map((write) =>
        toIncomingWrite(write, access.site),
      );
      const results = await applyWrites(state, access, writes);
      const memberId = access.member.id;
      return {
        status: 200,
        body: { results, memberId, serverTime: state.getTime() },
      };
    },
  },
  {
    pattern: "PUT /records/:type/:id",
    handle(
      {
        token,
        pathValues: [type = "", id = ""],
        body,
      }: RouteRequest<WriteBody & { siteId: string }>,
      state,
    ) {
      const access = requireMember(state, token, body.siteId);
      const write = toIncomingWrite({ ...body, type, id }, access.site);
      return applySingleWrite(state, access, write);
    },
  },
  {
    pattern: "DELETE /records/:type/:id",
    handle({ token, pathValues, query }, state) {
      const access = requireMember(state, token, query.get("siteId"));
      const write = createDeletionWrite(
        requireRecord(access.site, pathValues),
        createWriteContext(state, access),
      );
      return applySingleWrite(state, access, write);
    },
  },
  {
    pattern: "GET /records/:type/:id/history",
    handle({ token, pathValues, query }, state) {
      const { site } = requireMember(state, token, query.get("siteId"));
      const record = requireRecord(site, pathValues);
      const descendants =
        query.get("includeDescendants") === "true"
          ? listDescendants(site, record.id).filter(
              ({ type }) => type !== "conflict",
            )
          : [];
      const recordIds = new Set([record, ...descendants].map(({ id }) => id));
      const beforeVersion = Number(query.get("cursor") ?? Infinity);
      const entries = site.writeLog
        .filter(
          ({ recordId, kind }) =>
            recordIds.has(recordId) && kind !== "unchanged",
        )
        .filter(({ version }) => version < beforeVersion)
        .reverse()
        .map(({ writeId, status, ...entry }) => entry);
      const page = entries.slice(0, HISTORY_PAGE_SIZE);
      const nextCursor =
        entries.length > page.length ? String(page.at(-1)?.version) : null;
      return { status: 200, body: { entries: page, nextCursor } };
    },
  },
];
