import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import type { Connectivity } from "@/services/types";

function subscribeToForeground(onChange: (isInForeground: boolean) => void) {
  const subscription = AppState.addEventListener("change", (state) =>
    onChange(state === "active"),
  );
  return () => subscription.remove();
}

/** Call it once: configuring NetInfo drops its existing listeners. */
export function createConnectivity(): Connectivity {
  // A plant network may have no internet, so the reachability probe is off.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityShouldRun: () => false,
  });

  return {
    subscribeToConnection(onChange) {
      // An unknown state counts as connected; the next request decides.
      const unsubscribeFromLink = NetInfo.addEventListener((state) =>
        onChange(state.isConnected !== false),
      );
      // iOS does not report changes that happen in the background.
      const unsubscribeFromForeground = subscribeToForeground(
        (isInForeground) => {
          if (isInForeground) void NetInfo.refresh();
        },
      );
      return () => {
        unsubscribeFromLink();
        unsubscribeFromForeground();
      };
    },
    subscribeToForeground,
  };
}
