import {
  createDeletionWrite,
  getSeenVersion,
  type IncomingWrite,
  type WriteResult,
} from "@taktwell/domain";

import type { Dependencies } from "../dependencies";
import { loadFeedState } from "./loadFeedState";
import { type MinimalResult, minimizeResult } from "./minimizeResult";
import { runWriteBatch, type SiteCaller } from "./runWriteBatch";
import { writeSchema } from "./syncSchemas";
import { ApiError } from "../http/ApiError";
import { describeIssues } from "../http/describeIssues";

/** Returns the write, or the result that refuses it. */
function parseWrite(
  input: unknown,
  epoch: string,
): IncomingWrite | WriteResult {
  const { data: write, error } = writeSchema.safeParse(input);
  if (error) {
    const message = describeIssues(error, "write");
    return { status: 400, error: { code: "invalid_request", message } };
  }
  return {
    // PostgreSQL returns a UUID in lower case, and the batch compares ids as text.
    id: write.id.toLowerCase(),
    parentId: write.parentId?.toLowerCase() ?? null,
    writeId: write.writeId.toLowerCase(),
    type: write.type,
    base: write.base,
    createdAt: write.createdAt,
    updatedAt: write.updatedAt,
    deletedAt: write.deletedAt,
    data: write.data,
    seenVersion: getSeenVersion(write.seenCursor, epoch),
  };
}

/** Applies `inputs` in order and returns one result each. Each one is validated alone. */
export async function pushWrites(
  dependencies: Dependencies,
  caller: SiteCaller,
  inputs: unknown[],
  { isMinimal = false } = {},
): Promise<{ results: MinimalResult[]; memberId: string }> {
  const { epoch } = await loadFeedState(dependencies.database, caller);
  const parsedInputs = inputs.map((input) => parseWrite(input, epoch));
  const writes = parsedInputs.filter((parsed) => "writeId" in parsed);
  return runWriteBatch(dependencies, caller, writes, async (batch) => {
    const memberId = batch.context.member.id;
    const results: MinimalResult[] = [];
    for (const parsed of parsedInputs) {
      if (!("writeId" in parsed)) {
        results.push(parsed);
        continue;
      }
      const result = await batch.applyWrite(parsed);
      results.push(
        isMinimal ? minimizeResult(result, parsed, memberId) : result,
      );
    }
    return { results, memberId };
  });
}

export function deleteRecord(
  dependencies: Dependencies,
  caller: SiteCaller,
  id: string,
): Promise<WriteResult> {
  return runWriteBatch(
    dependencies,
    caller,
    [],
    async ({ context, applyWrite }) => {
      const record = await context.reader.getRecord(id);
      if (!record)
        throw new ApiError("not_found", `record ${id} was not found`);
      return applyWrite(createDeletionWrite(record, context));
    },
  );
}
