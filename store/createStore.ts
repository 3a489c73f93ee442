import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";

import type { Services } from "@/services/types";
import { createWorkspaces } from "@/services/workspace/createWorkspaces";

import { getRootTags, getTypeTags, localApi } from "./localApi";
import { selectActiveSite, sessionSlice } from "./sessionSlice";
import { loadSites } from "./sessionThunks";
import { syncApi } from "./syncApi";
import {
  setSignInRequired,
  setSyncNotice,
  setSyncStatus,
  syncSlice,
} from "./syncSlice";
import type { AppDispatch, RootState, StoreContext } from "./types";

/** Cached queries belong to one site, so they are dropped when it changes. */
function createSiteSwitchMiddleware({ workspaces }: StoreContext) {
  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    predicate: (_action, state, previousState) =>
      selectActiveSite(state)?.site.id !==
      selectActiveSite(previousState)?.site.id,
    effect: (_action, { dispatch, getState }) => {
      workspaces.setActiveSiteId(selectActiveSite(getState())?.site.id ?? null);
      dispatch(localApi.util.resetApiState());
    },
  });
  return listener.middleware;
}

export function createStore(services: Services) {
  const workspaces = createWorkspaces(services, {
    onRecordsChanged({ types, rootIds }) {
      const tags = [...getTypeTags(types), ...getRootTags(rootIds)];
      dispatch(localApi.util.invalidateTags(tags));
    },
    onSitesChanged: () => void dispatch(loadSites()),
    onStatusChange(status) {
      dispatch(setSyncStatus(status));
      dispatch(syncApi.util.invalidateTags(["Sync"]));
    },
    onSignInRequiredChange: (isRequired) =>
      dispatch(setSignInRequired(isRequired)),
    onNotice: (notice) => dispatch(setSyncNotice(notice)),
  });
  const context: StoreContext = { services, workspaces };

  const store = configureStore({
    reducer: {
      session: sessionSlice.reducer,
      sync: syncSlice.reducer,
      [localApi.reducerPath]: localApi.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks traverse every cached record on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createSiteSwitchMiddleware(context), localApi.middleware),
  });
  const dispatch: AppDispatch = store.dispatch;
  return store;
}
