import { answerRequest } from "./answerRequest";
import {
  assistantRequestSchema,
  assistantResponseSchema,
} from "./requestSchemas";
import { defineRoute } from "../http/defineRoute";
import { requireEditor } from "../sites/requireMember";

export const assistantRoutes = [
  defineRoute({
    method: "post",
    path: "/assistant",
    summary: "Analyse one record, or a tool's records in a date range",
    body: assistantRequestSchema,
    result: assistantResponseSchema,
    async handle({ body, session: { userId } }, dependencies) {
      await requireEditor(dependencies.database, body.siteId, userId);
      await dependencies.rateLimiter.countRequest(
        "assistantRequestsPerUser",
        userId,
      );
      return answerRequest(dependencies, body);
    },
  }),
];
