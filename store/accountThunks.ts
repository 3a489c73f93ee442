import {
  deleteUser,
  fetchUser,
  renameUser,
  setPassword,
  type User,
} from "@/services/api/accountCalls";
import { saveAccount } from "@/services/session/accountStorage";
import type { ApiSchemas } from "@/types/records";

import { setAccount } from "./sessionSlice";
import { endSession } from "./signInThunks";
import type { AppThunk } from "./types";

function storeUser(patch: Partial<User>): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { account } = getState().session;
    if (!account) return;
    const nextAccount = { ...account, user: { ...account.user, ...patch } };
    dispatch(setAccount(nextAccount));
    await saveAccount(services, nextAccount);
  };
}

/** Picks up a name or password that was set on another phone. */
export function refreshUser(): AppThunk {
  return async (dispatch, _getState, { workspaces }) => {
    await dispatch(storeUser(await fetchUser(workspaces.getAccount().client)));
  };
}

export function renameAccount(name: string): AppThunk {
  return async (dispatch, _getState, { workspaces }) => {
    const user = await renameUser(workspaces.getAccount().client, name);
    await dispatch(storeUser(user));
  };
}

export function changePassword(
  request: ApiSchemas["SetPasswordRequest"],
): AppThunk {
  return async (dispatch, _getState, { workspaces }) => {
    await setPassword(workspaces.getAccount().client, request);
    await dispatch(storeUser({ hasPassword: true }));
  };
}

export function countUnsentWork(): AppThunk<number> {
  return (_dispatch, _getState, { workspaces }) => workspaces.countUnsentWork();
}

export function deleteAccount(): AppThunk {
  return async (dispatch, _getState, { workspaces }) => {
    await deleteUser(workspaces.getAccount().client);
    await dispatch(endSession({ shouldErase: true }));
  };
}
