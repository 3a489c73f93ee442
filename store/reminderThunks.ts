import {
  addListener,
  createAction,
  isAnyOf,
  removeListener,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";

import { createReminderScheduler } from "@/services/reminders/createReminderScheduler";
import { loadDeadlines } from "@/services/reminders/loadDeadlines";
import {
  type Deadline,
  planReminders,
} from "@/services/reminders/planReminders";
import type { Reminder } from "@/services/types";

import { localApi } from "./localApi";
import { selectAvailableSites } from "./selectAvailableSites";
import { setAccount, setPreferences } from "./sessionSlice";
import type { AppThunk, RootState, StoreContext } from "./types";

const OPT_IN_KEY = "reminders.isEnabled";

const notifyOptInChange = createAction("reminders/notifyOptInChange");

export function readReminderOptIn(): AppThunk<boolean> {
  return async (_dispatch, _getState, { services }) =>
    (await services.keyValueStore.getItem(OPT_IN_KEY)) === "true";
}

/** Resolves to the stored value, which stays false if the permission is denied. */
export function saveReminderOptIn(isRequested: boolean): AppThunk<boolean> {
  return async (dispatch, _getState, { services }) => {
    const isEnabled =
      isRequested && (await services.notifications.requestPermission());
    await services.keyValueStore.setItem(OPT_IN_KEY, String(isEnabled));
    dispatch(notifyOptInChange());
    return isEnabled;
  };
}

function loadReminders(): AppThunk<Reminder[]> {
  return async (dispatch, getState, { services, workspaces }) => {
    if (!(await dispatch(readReminderOptIn()))) return [];
    const nowMs = services.clock.getTimeMs();
    const deadlines: Deadline[] = [];
    for (const { site } of selectAvailableSites(getState())) {
      const workspace = await workspaces.getWorkspace(site);
      deadlines.push(...(await loadDeadlines(workspace.openSite(site), nowMs)));
    }
    return planReminders(deadlines, nowMs);
  };
}

/** Keeps the reminders of all sites current. Returns the function that stops it. */
export function startReminderUpdates(): ThunkAction<
  () => void,
  RootState,
  StoreContext,
  UnknownAction
> {
  return (dispatch, _getState, { services }) => {
    const scheduler = createReminderScheduler(services.notifications, () =>
      dispatch(loadReminders()),
    );
    // Every local write, pulled page and site list change invalidates tags.
    const recordListener = {
      actionCreator: localApi.util.invalidateTags,
      effect: scheduler.requestRebuild,
    };
    const sessionListener = {
      matcher: isAnyOf(notifyOptInChange, setAccount, setPreferences),
      effect: scheduler.rebuildNow,
    };
    dispatch(addListener(recordListener));
    dispatch(addListener(sessionListener));
    // Timers pause in the background, so leaving the app also rebuilds at once.
    const unsubscribe = services.connectivity.subscribeToForeground(
      scheduler.rebuildNow,
    );
    scheduler.requestRebuild();

    return () => {
      unsubscribe();
      dispatch(removeListener(recordListener));
      dispatch(removeListener(sessionListener));
      scheduler.cancelRequest();
    };
  };
}
