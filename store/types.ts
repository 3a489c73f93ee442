import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from "@reduxjs/toolkit";

import type { Services } from "@/services/types";
import type { Workspaces } from "@/services/workspace/createWorkspaces";

import type { SessionState } from "./sessionSlice";
import type { SyncState } from "./syncSlice";

export interface RootState {
  session: SessionState;
  sync: SyncState;
}

/** The thunks' extra argument. */
export interface StoreContext {
  services: Services;
  workspaces: Workspaces;
}

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  StoreContext,
  UnknownAction
>;
