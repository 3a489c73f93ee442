import { View } from "react-native";

import { LabelledBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useSyncState } from "@/hooks/useSyncState";
import { formatNumber } from "@/utils/numbers";

/** Shown below the top bar while lists are incomplete: during a first sync or a long pull. */
export function SyncProgressBanner() {
  const { status, isSignInRequired } = useSyncState();
  if (!status || (status.lastPullStartedAt && !status.progress)) return null;

  const { progress, connection } = status;
  const isPaused =
    isSignInRequired ||
    (connection !== "connecting" && connection !== "online");
  return (
    <View className="border-b border-border bg-tint px-4 py-3">
      <View className="w-full max-w-[688px] self-center">
        {isPaused ? (
          <Text variant="caption">
            Some of this site is not on this phone yet. The rest comes with the
            next sync.
          </Text>
        ) : (
          <LabelledBar
            label="Downloading this site"
            valueText={
              progress
                ? `${formatNumber(progress.loadedCount)} of ${formatNumber(progress.totalCount)}`
                : "Starting"
            }
            ratio={progress && progress.loadedCount / progress.totalCount}
          />
        )}
      </View>
    </View>
  );
}
