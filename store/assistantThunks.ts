import { DomainError } from "@taktwell/domain";

import { fetchAssistantReply } from "@/services/api/assistantCalls";
import type { AssistantNote, AssistantRequest } from "@/types/assistant";

import { selectSyncStatus } from "./syncSlice";
import type { AppThunk } from "./types";

/** Syncs first, because the server analyses its own copy. Resolves to the data of an unsaved note. */
export function askAssistant(
  request: AssistantRequest,
): AppThunk<AssistantNote> {
  return async (_dispatch, getState, { workspaces }) => {
    const { siteId, kind, recordType, range = null } = request;
    await workspaces.syncNow(siteId);
    const status = selectSyncStatus(getState(), siteId);
    // A stalled write may never arrive, and must not block every request.
    if (status && status.waitingCount > status.stalledCount) {
      throw new DomainError(
        "unsynced_edits",
        `site ${siteId} must have no waiting writes: received ${status.waitingCount}`,
      );
    }
    const response = await fetchAssistantReply(
      workspaces.getAccount().client,
      request,
    );
    return { ...response, kind, recordType, range };
  };
}
