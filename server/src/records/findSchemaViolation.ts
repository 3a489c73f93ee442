import type { JsonObject } from "@taktwell/domain";
import type { z } from "zod";

import { recordDataSchemas } from "./schemas";
import { describeIssues } from "../http/describeIssues";

const schemasByType = new Map<string, z.ZodType>(
  Object.entries(recordDataSchemas),
);

/** A type without a schema comes from a later release of the app, and is accepted. */
export function findSchemaViolation(
  type: string,
  data: JsonObject,
): string | null {
  const error = schemasByType.get(type)?.safeParse(data).error;
  return error ? describeIssues(error, "data") : null;
}
