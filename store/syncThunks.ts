import { fetchHistory } from "@/services/api/syncCalls";
import type { Attachment } from "@/services/media/createMediaFiles";
import { insertUploads } from "@/services/media/uploadRows";
import {
  discardRejectedWrites,
  shareRejectedWrites,
} from "@/services/sync/rejectedWriteActions";
import {
  type RejectedWrite,
  selectRejectedWrites,
} from "@/services/sync/rejectedWriteRows";
import { resendRejectedWrites } from "@/services/sync/resendRejectedWrites";
import type { AccountWorkspace } from "@/services/workspace/types";
import type { ApiSchemas, SiteRecord } from "@/types/records";

import { openActiveSite } from "./openActiveSite";
import { syncApi } from "./syncApi";
import type { AppThunk } from "./types";

/** Without `writes`, an action applies to all rejected writes of the site. */
export interface RejectionSelection {
  siteId: string;
  writes?: RejectedWrite[];
}

async function loadRejectedWrites(
  { database }: AccountWorkspace,
  { siteId, writes }: RejectionSelection,
) {
  return writes ?? database.read((sql) => selectRejectedWrites(sql, siteId));
}

/** Resolves to true if nothing is left to pull, push or upload. */
export function syncSiteNow(siteId: string): AppThunk<boolean> {
  return (_dispatch, _getState, { workspaces }) => workspaces.syncNow(siteId);
}

export function retryUpload(attachment: Attachment): AppThunk {
  return async (_dispatch, _getState, { workspaces }) => {
    const { database, engine } = workspaces.getAccount();
    const { siteId } = attachment;
    await database.transact((sql) => insertUploads(sql, siteId, [attachment]));
    (await engine.getSiteSync(siteId)).requestSend();
  };
}

/** The writes must belong to the active site. */
export function resendRejections(selection: RejectionSelection): AppThunk {
  return async (dispatch, _getState, { workspaces }) => {
    const account = workspaces.getAccount();
    const writes = await loadRejectedWrites(account, selection);
    const { context } = await account.engine.getSiteSync(selection.siteId);
    const { writeRecords } = await dispatch(openActiveSite());
    await resendRejectedWrites(context, writes, writeRecords);
  };
}

export function shareRejections(selection: RejectionSelection): AppThunk {
  return async (_dispatch, _getState, { services, workspaces }) => {
    const account = workspaces.getAccount();
    const writes = await loadRejectedWrites(account, selection);
    await shareRejectedWrites(account, services.sharing, writes);
  };
}

export function discardRejections(selection: RejectionSelection): AppThunk {
  return async (dispatch, getState, { workspaces }) => {
    const { siteId } = selection;
    const account = workspaces.getAccount();
    const writes = await loadRejectedWrites(account, selection);
    await discardRejectedWrites(account, siteId, writes);
    dispatch(syncApi.util.invalidateTags(["Sync"]));
    if (getState().session.sites.some(({ site }) => site.id === siteId)) {
      (await account.engine.getSiteSync(siteId)).context.reportStatus();
    }
  };
}

/** Not a `localApi` query: a slow request there would delay every invalidation. */
export function loadHistoryPage(
  root: Pick<SiteRecord, "type" | "id" | "siteId">,
  cursor: string | null,
): AppThunk<ApiSchemas["HistoryResponse"]> {
  return async (_dispatch, _getState, { workspaces }) =>
    fetchHistory(workspaces.getAccount().client, root, cursor);
}
