import { OpenApiGeneratorV31 } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";

import { recordDataSchemas } from "../records/schemas";
import {
  changesResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from "../records/syncSchemas";

const recordDataByTypeSchema = z
  .object(recordDataSchemas)
  .meta({ id: "RecordDataByType" });

export function createOpenApiDocument() {
  return new OpenApiGeneratorV31([
    recordDataByTypeSchema,
    changesResponseSchema,
    pushRequestSchema,
    pushResponseSchema,
  ]).generateDocument({
    openapi: "3.1.0",
    info: { title: "Taktwell API", version: "1.0.0" },
  });
}
