import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";

import { describeSyncState } from "@/components/sync/describeSyncState";
import { RemovedSiteWork } from "@/components/sync/RemovedSiteWork";
import { SyncProblems } from "@/components/sync/SyncProblems";
import { SyncProgressBanner } from "@/components/sync/SyncProgressBanner";
import { SyncSummaryCard } from "@/components/sync/SyncSummaryCard";
import { WaitingList } from "@/components/sync/WaitingList";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Footer } from "@/components/ui/Footer";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSite } from "@/hooks/useSite";
import { useSyncState } from "@/hooks/useSyncState";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { useToast } from "@/hooks/useToast";
import { useGetSyncOverviewQuery } from "@/store/syncApi";
import { syncSiteNow } from "@/store/syncThunks";

function SyncNowButton({ siteId }: { siteId: string }) {
  const runThunk = useThunkRunner();
  const showToast = useToast();
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncNow() {
    setIsSyncing(true);
    const isSynced = await runThunk(syncSiteNow(siteId));
    setIsSyncing(false);
    if (isSynced === false) {
      showToast({
        message: "Sync did not finish. Your work is safe on this phone.",
      });
    }
  }

  return (
    <Button
      label="Sync now"
      icon={RefreshCw}
      isLoading={isSyncing}
      onPress={syncNow}
      className="flex-1"
    />
  );
}

export function SyncScreen() {
  const navigation = useAppNavigation();
  const { site } = useSite();
  const state = useSyncState();
  const { status, isSignInRequired } = state;
  const {
    currentData: overview,
    isError,
    refetch,
  } = useGetSyncOverviewQuery(site.id, { skip: !site.isShared });

  if (!site.isShared) {
    const { icon, title, message } = describeSyncState(state);
    return (
      <Screen title="Sync" subtitle={site.name}>
        <EmptyState icon={icon} title={title} message={message}>
          <Button
            label="Open Settings"
            onPress={() => navigation.popTo("Tabs", { screen: "Settings" })}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title="Sync"
      subtitle={site.name}
      header={<SyncProgressBanner />}
      footer={
        <Footer>
          {isSignInRequired ? (
            <Button
              label="Sign in"
              onPress={() => navigation.navigate("SignIn")}
              className="flex-1"
            />
          ) : (
            <SyncNowButton siteId={site.id} />
          )}
        </Footer>
      }
    >
      <SyncSummaryCard state={state} />
      {isError && <ErrorState onRetry={refetch} />}
      {overview && status && (
        <>
          <SyncProblems
            overview={overview}
            rejectedCount={status.rejectedCount}
          />
          <WaitingList writes={overview.waitingWrites} counts={status} />
        </>
      )}
      <RemovedSiteWork />
    </Screen>
  );
}
