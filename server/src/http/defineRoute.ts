import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { MAX_BATCH_BYTES } from "@taktwell/domain";
import type { Express, Request, Response } from "express";
import { z } from "zod";

import { describeIssues } from "./describeIssues";
import { authenticateToken, type Session } from "../accounts/sessions";
import type { Dependencies } from "../dependencies";
import { ApiError, errorSchema } from "./ApiError";
import { readJsonBody } from "./readJsonBody";

const MAX_PUBLIC_BODY_BYTES = 8 * 1024;

export interface Route {
  documentation: RouteConfig;
  register(app: Express, dependencies: Dependencies): void;
}

type ObjectSchema<Output> = z.ZodType<Output> & z.ZodObject;

interface RouteDefinition<Params, Query, Body, Result, Caller> {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In Express syntax: `/sites/:siteId`. */
  path: string;
  summary: string;
  params?: ObjectSchema<Params>;
  query?: ObjectSchema<Query>;
  /** A JSON body. Without it, the request stream is left unread. */
  body?: z.ZodType<Body>;
  /** The JSON result. Without it, the route answers 204 unless `handle` has responded. */
  result?: z.ZodType<Result>;
  /** Statuses that carry `result`; 200 by default. `handle` sets any other on `response`. */
  resultStatuses?: number[];
  /** Replaces parts of the documentation, for a request or a response that is not JSON. */
  documentation?: Partial<Pick<RouteConfig, "request" | "responses">>;
  handle(
    input: {
      params: Params;
      query: Query;
      body: Body;
      session: Caller;
      request: Request;
      response: Response;
    },
    dependencies: Dependencies,
  ): Promise<NoInfer<Result>>;
}

/** Returns the parsed `value`, or throws `invalid_request` naming the fields below `name`. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  name: string,
): Output {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  throw new ApiError("invalid_request", describeIssues(parsed.error, name));
}

function describeJson(schema: z.ZodType) {
  return { "application/json": { schema } };
}

function documentRoute<Params, Query, Body, Result, Caller>(
  definition: RouteDefinition<Params, Query, Body, Result, Caller>,
): RouteConfig {
  const { method, path, summary, params, query, body, result } = definition;
  const responses: RouteConfig["responses"] = result
    ? Object.fromEntries(
        (definition.resultStatuses ?? [200]).map((status) => [
          status,
          { description: "Result", content: describeJson(result) },
        ]),
      )
    : { 204: { description: "No content" } };
  return {
    method,
    path: path.replace(/:(\w+)/g, "{$1}"),
    summary,
    request: {
      params,
      query,
      body: body && { required: true, content: describeJson(body) },
      ...definition.documentation?.request,
    },
    responses: {
      ...(definition.documentation?.responses ?? responses),
      default: { description: "Error", content: describeJson(errorSchema) },
    },
  };
}

function createRoute<Params, Query, Body, Result, Caller>(
  definition: RouteDefinition<Params, Query, Body, Result, Caller>,
  access: {
    identifyCaller(
      request: Request,
      dependencies: Dependencies,
    ): Promise<Caller>;
    maxBodyBytes: number;
    security: RouteConfig["security"];
  },
): Route {
  // An omitted schema leaves its type `unknown`, so no handler can use the value.
  const { params = z.any(), query = z.any(), body = z.any() } = definition;
  return {
    documentation: { ...documentRoute(definition), security: access.security },
    register(app, dependencies) {
      app[definition.method](definition.path, async (request, response) => {
        const session = await access.identifyCaller(request, dependencies);
        const json =
          definition.body &&
          (await readJsonBody(request, response, access.maxBodyBytes));
        const result = await definition.handle(
          {
            params: parseInput<Params>(params, request.params, "params"),
            query: parseInput<Query>(query, request.query, "query"),
            body: parseInput<Body>(body, json, "body"),
            session,
            request,
            response,
          },
          dependencies,
        );
        if (definition.result) response.json(result);
        else if (!response.headersSent) response.status(204).end();
      });
    },
  };
}

/** Defines a route that needs a session. Its schemas both validate and document it. */
export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result, Session>,
): Route {
  return createRoute(definition, {
    identifyCaller: (request, dependencies) =>
      authenticateToken(dependencies, request.get("Authorization")),
    maxBodyBytes: MAX_BATCH_BYTES,
    security: [{ sessionToken: [] }],
  });
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result, null>,
): Route {
  return createRoute(definition, {
    identifyCaller: () => Promise.resolve(null),
    maxBodyBytes: MAX_PUBLIC_BODY_BYTES,
    security: [],
  });
}
