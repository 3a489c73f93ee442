import type { ApiSchemas, RecordData } from "./records";

export type AssistantRequest = ApiSchemas["AssistantRequest"];

/** One record, or one tool and a date range. */
export type AssistantTarget = Pick<
  AssistantRequest,
  "recordType" | "recordId" | "range"
>;

export type AssistantNote = RecordData<"ai_note">;
export type AssistantFinding = AssistantNote["findings"][number];
