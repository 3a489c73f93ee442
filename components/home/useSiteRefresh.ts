import { useState } from "react";
import type { RefreshControlProps } from "react-native";

import { useSite } from "@/hooks/useSite";
import { useThemeColors } from "@/hooks/useThemeColors";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { useToast } from "@/hooks/useToast";
import { refreshSite } from "@/store/homeApi";

/** Returns the props of a `RefreshControl` that syncs the active site. */
export function useSiteRefresh(): RefreshControlProps {
  const { site } = useSite();
  const colors = useThemeColors();
  const runThunk = useThunkRunner();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    const isSynced = await runThunk(refreshSite(site));
    setIsRefreshing(false);
    if (isSynced === false) {
      showToast({ message: "Not synced yet. Showing what is on this phone." });
    }
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.surface,
  };
}
