import { OpenApiGeneratorV31 } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";

import { recordDataSchemas } from "../records/schemas";
import {
  changesResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from "../records/syncSchemas";
import { routes } from "../routes";

const recordDataByTypeSchema = z
  .object(recordDataSchemas)
  .meta({ id: "RecordDataByType" });

export function createOpenApiDocument() {
  return new OpenApiGeneratorV31([
    {
      type: "component",
      componentType: "securitySchemes",
      name: "sessionToken",
      component: { type: "http", scheme: "bearer" },
    },
    recordDataByTypeSchema,
    changesResponseSchema,
    pushRequestSchema,
    pushResponseSchema,
    ...routes.map((route) => ({
      type: "route" as const,
      route: route.documentation,
    })),
  ]).generateDocument({
    openapi: "3.1.0",
    info: { title: "Taktwell API", version: "1.0.0" },
  });
}
