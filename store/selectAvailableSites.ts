import { createSelector } from "@reduxjs/toolkit";

import type { RootState } from "./types";

/** The sites that the user can open now. `session.sites` also lists local-only sites while signed out. */
export const selectAvailableSites = createSelector(
  [({ session }: RootState) => session],
  ({ account, preferences, sites }) =>
    sites.filter(
      ({ site }) =>
        account !== null || (preferences.isOfflineMode && !site.isShared),
    ),
);
