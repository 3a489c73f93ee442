import type { WriteResult } from "@taktwell/domain";
import type { Response } from "express";
import { z } from "zod";

import { readHistory } from "./readHistory";
import { requireRecord } from "./requireRecord";
import { idSchema } from "./schemas/fields";
import {
  historyResponseSchema,
  putRecordSchema,
  recordSchema,
  recordTypeSchema,
} from "./syncSchemas";
import { deleteRecord, pushWrites } from "./writeRecords";
import { requireRow } from "../database/requireRow";
import { defineRoute } from "../http/defineRoute";

const recordParamsSchema = z.object({ type: recordTypeSchema, id: idSchema });
const siteQuerySchema = z.object({ siteId: idSchema.optional() });

const recordContent = {
  "application/json": { schema: z.object({ record: recordSchema }) },
};
const storedResponse = {
  description: "The stored record",
  content: recordContent,
};

function sendWriteResult(
  response: Response,
  { status, record, error }: WriteResult,
): void {
  response.status(status).json(error ?? { record });
}

export const recordRoutes = [
  defineRoute({
    method: "put",
    path: "/records/:type/:id",
    summary: "Create or change a record",
    params: recordParamsSchema,
    body: putRecordSchema,
    documentation: {
      responses: {
        200: storedResponse,
        409: {
          description: "The write lost a value; the winning record",
          content: recordContent,
        },
      },
    },
    async handle({ params, body, session, response }, dependencies) {
      const caller = { siteId: body.siteId, userId: session.userId };
      const { results } = await pushWrites(dependencies, caller, [
        { ...body, ...params },
      ]);
      sendWriteResult(response, requireRow(results));
    },
  }),
  defineRoute({
    method: "delete",
    path: "/records/:type/:id",
    summary: "Move a record to the trash",
    params: recordParamsSchema,
    query: siteQuerySchema,
    documentation: { responses: { 200: storedResponse } },
    async handle(
      { params, query, session: { userId }, response },
      dependencies,
    ) {
      const { id, siteId } = await requireRecord(
        dependencies.database,
        userId,
        { ...params, ...query },
      );
      sendWriteResult(
        response,
        await deleteRecord(dependencies, { siteId, userId }, id),
      );
    },
  }),
  defineRoute({
    method: "get",
    path: "/records/:type/:id/history",
    summary: "List who changed what in a record, newest first",
    params: recordParamsSchema,
    query: siteQuerySchema.extend({
      cursor: z
        .string()
        .regex(/^\d{1,15}$/)
        .optional(),
      includeDescendants: z.enum(["true", "false"]).optional(),
    }),
    result: historyResponseSchema,
    async handle({ params, query, session }, { database }) {
      const record = await requireRecord(database, session.userId, {
        ...params,
        siteId: query.siteId,
      });
      return readHistory(database, record, {
        beforeVersion: query.cursor ? Number(query.cursor) : undefined,
        includeDescendants: query.includeDescendants === "true",
      });
    },
  }),
];
