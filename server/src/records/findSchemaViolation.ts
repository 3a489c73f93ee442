import type { JsonObject } from "@taktwell/domain";
import type { z } from "zod";

import { recordDataSchemas } from "./schemas";

const MAX_REPORTED_ISSUE_COUNT = 5;

const schemasByType = new Map<string, z.ZodType>(
  Object.entries(recordDataSchemas),
);

export function describeIssues(error: z.ZodError, name: string): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${[name, ...issue.path].join(".")}: ${issue.message}`)
    .join("; ");
}

/** A type without a schema comes from a later release of the app, and is accepted. */
export function findSchemaViolation(
  type: string,
  data: JsonObject,
): string | null {
  const error = schemasByType.get(type)?.safeParse(data).error;
  return error ? describeIssues(error, "data") : null;
}
