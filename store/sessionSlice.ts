import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { StoredSite } from "@/services/database/siteRows";
import type { Account } from "@/services/session/accountStorage";

type ThemePreference = "system" | "light" | "dark";

/** The part of the session that survives a restart. */
export interface SessionPreferences {
  /** The user chose "Continue offline". */
  isOfflineMode: boolean;
  activeSiteId: string | null;
  theme: ThemePreference;
  /** Null until the user replaces the built-in address. */
  serverUrl: string | null;
  /** The job title that each member last signed with, by member id. */
  signerRoles: Record<string, string>;
}

export interface SessionState {
  status: "loading" | "ready" | "failed";
  preferences: SessionPreferences;
  account: Account | null;
  /** The token store failed; the read is repeated on return to the foreground. */
  isTokenUnread: boolean;
  sites: StoredSite[];
}

const initialState: SessionState = {
  status: "loading",
  preferences: {
    isOfflineMode: false,
    activeSiteId: null,
    theme: "system",
    serverUrl: null,
    signerRoles: {},
  },
  account: null,
  isTokenUnread: false,
  sites: [],
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    setSessionStatus(state, action: PayloadAction<SessionState["status"]>) {
      state.status = action.payload;
    },
    setPreferences(state, action: PayloadAction<Partial<SessionPreferences>>) {
      Object.assign(state.preferences, action.payload);
    },
    setAccount(state, action: PayloadAction<Account | null>) {
      state.account = action.payload;
    },
    setTokenUnread(state, action: PayloadAction<boolean>) {
      state.isTokenUnread = action.payload;
    },
    setSites(state, action: PayloadAction<StoredSite[]>) {
      state.sites = action.payload;
    },
  },
  selectors: {
    selectAccount: ({ account }) => account,
    selectActiveSite: ({ sites, preferences }) =>
      sites.find(({ site }) => site.id === preferences.activeSiteId) ?? null,
  },
});

export const {
  setSessionStatus,
  setPreferences,
  setAccount,
  setTokenUnread,
  setSites,
} = sessionSlice.actions;
export const { selectAccount, selectActiveSite } = sessionSlice.selectors;
