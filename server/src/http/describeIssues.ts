import type { z } from "zod";

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Names each field by its path below `name`. */
export function describeIssues(error: z.ZodError, name: string): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${[name, ...issue.path].join(".")}: ${issue.message}`)
    .join("; ");
}
