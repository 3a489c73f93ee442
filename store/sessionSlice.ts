import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { StoredSite } from "@/services/database/siteRows";

export type ThemePreference = "system" | "light" | "dark";

/** The part of the session that survives a restart. */
export interface SessionPreferences {
  /** The user chose "Continue offline". */
  isOfflineMode: boolean;
  activeSiteId: string | null;
  theme: ThemePreference;
}

export interface SessionState {
  status: "loading" | "ready" | "failed";
  preferences: SessionPreferences;
  sites: StoredSite[];
}

const initialState: SessionState = {
  status: "loading",
  preferences: { isOfflineMode: false, activeSiteId: null, theme: "system" },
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
    setSites(state, action: PayloadAction<StoredSite[]>) {
      state.sites = action.payload;
    },
  },
  selectors: {
    selectActiveSite: ({ sites, preferences }) =>
      sites.find(({ site }) => site.id === preferences.activeSiteId) ?? null,
  },
});

export const { setSessionStatus, setPreferences, setSites } =
  sessionSlice.actions;
export const { selectActiveSite } = sessionSlice.selectors;
