import Factory from "lucide-react-native/icons/factory";
import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Ticket from "lucide-react-native/icons/ticket";
import { useState } from "react";

import { AccountRow } from "@/components/sites/AccountRow";
import { CreateSiteSheet } from "@/components/sites/CreateSiteSheet";
import { RequestFailure } from "@/components/sites/RequestFailure";
import { SignInRequiredBanner } from "@/components/sites/SignInRequiredBanner";
import { SiteList } from "@/components/sites/SiteList";
import { RemovedSiteWork } from "@/components/sync/RemovedSiteWork";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Footer } from "@/components/ui/Footer";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { useRequest } from "@/hooks/useRequest";
import { useAppSelector } from "@/hooks/useStore";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { selectActiveSite } from "@/store/sessionSlice";
import { savePreferences } from "@/store/sessionThunks";
import { refreshSites } from "@/store/siteThunks";
import { selectIsSignInRequired } from "@/store/syncSlice";
import type { ScreenProps } from "@/types/navigation";

export function SitePickerScreen({ navigation }: ScreenProps<"SitePicker">) {
  const runThunk = useThunkRunner();
  const { account, sites } = useAppSelector(({ session }) => session);
  const activeSiteId = useAppSelector(selectActiveSite)?.site.id;
  const isSignInRequired = useAppSelector(selectIsSignInRequired);
  const [isCreating, setIsCreating] = useState(false);
  const request = useRequest(account && refreshSites(), account?.signedInAt);
  const refreshAction = {
    icon: RefreshCw,
    label: "Refresh sites",
    isDisabled: request.isLoading,
    onPress: request.reload,
  };

  function selectSite(siteId: string) {
    if (siteId === activeSiteId) navigation.popTo("Tabs");
    else void runThunk(savePreferences({ activeSiteId: siteId }));
  }

  return (
    <Screen
      title="Your sites"
      actions={account ? [refreshAction] : []}
      footer={
        <Footer>
          <Button
            label="New site"
            icon={Plus}
            onPress={() => setIsCreating(true)}
            className="flex-1"
          />
        </Footer>
      }
    >
      <SignInRequiredBanner />
      {account && <RemovedSiteWork />}
      {sites.length === 0 && (
        <EmptyState
          icon={Factory}
          title="Create your first site"
          message="A site holds one plant's records, machines and people."
        />
      )}
      <SiteList
        sites={sites.map(({ site }) => site)}
        activeSiteId={activeSiteId}
        onSelect={selectSite}
      />
      {!isSignInRequired && (
        <RequestFailure
          title="This list may be out of date"
          request={request}
        />
      )}
      <RowGroup>
        <ListRow
          title="Join with an invite"
          subtitle="Enter the code from your invite e-mail"
          icon={Ticket}
          tone="success"
          onPress={() => navigation.navigate("Join")}
        />
        <AccountRow />
      </RowGroup>
      {isCreating && <CreateSiteSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
