import { getRestoredVersion, MAX_BATCH_WRITE_COUNT } from "@taktwell/domain";
import { z } from "zod";

import { loadFeedState } from "./loadFeedState";
import { pollChanges } from "./pollChanges";
import {
  changesResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  restorePointResponseSchema,
} from "./syncSchemas";
import { pushWrites } from "./writeRecords";
import { ApiError } from "../http/ApiError";
import { defineRoute } from "../http/defineRoute";
import { siteParamsSchema } from "../sites/siteRequestSchemas";

const MAX_POLL_TIMEOUT_SEC = 60;

/** A value of the Prefer header (RFC 7240). */
const MINIMAL_RETURN = "return=minimal";

const cursorSchema = z.string().max(100);

export const changesRoutes = [
  defineRoute({
    method: "get",
    path: "/sites/:siteId/changes",
    summary:
      "Pull the changes after a cursor, waiting up to timeoutSec for one",
    params: siteParamsSchema,
    query: z.object({
      since: cursorSchema.optional(),
      timeoutSec: z.coerce.number().min(0).max(MAX_POLL_TIMEOUT_SEC).optional(),
    }),
    documentation: {
      responses: {
        200: {
          description: "One page of changes",
          content: { "application/json": { schema: changesResponseSchema } },
        },
      },
    },
    async handle({ params, query, session, response }, dependencies) {
      const disconnection = new AbortController();
      response.once("close", () => disconnection.abort());
      const page = await pollChanges(
        dependencies,
        { siteId: params.siteId, userId: session.userId },
        {
          since: query.since,
          timeoutMs: (query.timeoutSec ?? 0) * 1000,
          signal: disconnection.signal,
        },
      );
      // A kept-alive connection would delay the shutdown with further polls.
      if (dependencies.changeListener.isClosed())
        response.set("Connection", "close");
      response.type("json").send(page.json);
    },
  }),
  defineRoute({
    method: "get",
    path: "/sites/:siteId/restore-point",
    summary: "After cursor_reset: how much of a cursor's history survived",
    params: siteParamsSchema,
    query: z.object({ since: cursorSchema }),
    result: restorePointResponseSchema,
    async handle(
      { params: { siteId }, query, session: { userId } },
      { database },
    ) {
      const { site } = await loadFeedState(database, { siteId, userId });
      return {
        restoredVersion: getRestoredVersion(site.restoredCursor, query.since),
      };
    },
  }),
  defineRoute({
    method: "post",
    path: "/sites/:siteId/changes",
    summary: "Push a batch of writes, with one result each",
    params: siteParamsSchema,
    // pushWrites validates each write, so that an invalid one does not fail its batch.
    body: z.object({ writes: z.array(z.unknown()) }),
    documentation: {
      request: {
        headers: z.object({ Prefer: z.literal(MINIMAL_RETURN).optional() }),
        body: {
          required: true,
          content: { "application/json": { schema: pushRequestSchema } },
        },
      },
    },
    result: pushResponseSchema,
    async handle({ params, body: { writes }, session, request }, dependencies) {
      if (writes.length > MAX_BATCH_WRITE_COUNT) {
        throw new ApiError(
          "payload_too_large",
          `writes.length must be at most ${MAX_BATCH_WRITE_COUNT}: received ${writes.length}`,
        );
      }
      const caller = { siteId: params.siteId, userId: session.userId };
      const isMinimal = request.get("Prefer") === MINIMAL_RETURN;
      return {
        ...(await pushWrites(dependencies, caller, writes, { isMinimal })),
        serverTime: dependencies.clock.getTime().toISOString(),
      };
    },
  }),
];
