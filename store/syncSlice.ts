import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { SiteSyncStatus, SyncNotice } from "@/services/sync/types";

import { setAccount } from "./sessionSlice";

export interface SyncState {
  /** Shared sites only. */
  statusBySiteId: Record<string, SiteSyncStatus>;
  /** The server refused the token; sync is paused and the queue is kept. */
  isSignInRequired: boolean;
  /** The latest event that the user has not been told of. */
  notice: SyncNotice | null;
}

const initialState: SyncState = {
  statusBySiteId: {},
  isSignInRequired: false,
  notice: null,
};

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    setSyncStatus(state, { payload }: PayloadAction<SiteSyncStatus>) {
      state.statusBySiteId[payload.siteId] = payload;
    },
    setSignInRequired(state, action: PayloadAction<boolean>) {
      state.isSignInRequired = action.payload;
    },
    setSyncNotice(state, action: PayloadAction<SyncNotice | null>) {
      state.notice = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(setAccount, (state, { payload: account }) =>
      account ? state : initialState,
    );
  },
  selectors: {
    /** Undefined for a local-only site. */
    selectSyncStatus: ({ statusBySiteId }, siteId: string) =>
      statusBySiteId[siteId],
    selectIsSignInRequired: ({ isSignInRequired }) => isSignInRequired,
  },
});

export const { setSyncStatus, setSignInRequired, setSyncNotice } =
  syncSlice.actions;
export const { selectSyncStatus, selectIsSignInRequired } = syncSlice.selectors;
