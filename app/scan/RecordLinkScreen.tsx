import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Factory from "lucide-react-native/icons/factory";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useAppSelector } from "@/hooks/useStore";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { selectAvailableSites } from "@/store/selectAvailableSites";
import { selectActiveSite } from "@/store/sessionSlice";
import { savePreferences } from "@/store/sessionThunks";
import type { ScreenProps } from "@/types/navigation";

import { RecordRedirect } from "./RecordRedirect";

/**
 * Resolves a label's or a reminder's link. It is registered outside the site's
 * screens, because a site switch removes those from the stack.
 */
export function RecordLinkScreen({
  route: { params: target },
  navigation,
}: ScreenProps<"RecordLink">) {
  const runThunk = useThunkRunner();
  const activeSiteId = useAppSelector(selectActiveSite)?.site.id;
  const targetSite = useAppSelector((state) =>
    selectAvailableSites(state).find(({ site }) => site.id === target.siteId),
  )?.site;
  const isLabel = target.type === "machine";

  function closeScreen() {
    const [firstRouteName = "SignIn"] = navigation.getState().routeNames;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: firstRouteName }] });
  }

  function renderContent() {
    if (!targetSite) {
      return (
        <EmptyState
          icon={Factory}
          tone="warning"
          title="This belongs to another site"
          message="That site is not on this phone. Sign in to it, or ask its owner for an invite."
        >
          <Button label="OK" variant="secondary" onPress={closeScreen} />
        </EmptyState>
      );
    }
    if (targetSite.id === activeSiteId) {
      return <RecordRedirect target={target} onLeave={closeScreen} />;
    }
    return (
      <EmptyState
        icon={ArrowLeftRight}
        title={`This belongs to ${targetSite.name}`}
        message="It is another of your sites. Switch to open it."
      >
        <Button
          label="Switch site"
          onPress={() =>
            runThunk(savePreferences({ activeSiteId: targetSite.id }))
          }
        />
      </EmptyState>
    );
  }

  return (
    <Screen title={isLabel ? "Machine label" : "Reminder"}>
      {renderContent()}
    </Screen>
  );
}
