import Constants from "expo-constants";

import { ReminderSettings } from "@/components/reminders/ReminderSettings";
import { AppSettings } from "@/components/settings/AppSettings";
import { ExitSettings } from "@/components/settings/ExitSettings";
import { ProfileSettings } from "@/components/settings/ProfileSettings";
import { ReportSettings } from "@/components/settings/ReportSettings";
import { ShareSiteCard } from "@/components/settings/ShareSiteCard";
import { SiteSettings } from "@/components/settings/SiteSettings";
import { TabScreen } from "@/components/shell/TabScreen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useSite } from "@/hooks/useSite";
import { joinDetails } from "@/utils/text";

export function SettingsScreen() {
  const { site } = useSite();
  return (
    <TabScreen title="Settings">
      <ScrollContent>
        <ProfileSettings />
        {!site.isShared && <ShareSiteCard />}
        <SectionLabel>Site</SectionLabel>
        <SiteSettings />
        <SectionLabel>Reports</SectionLabel>
        <ReportSettings />
        <ReminderSettings />
        <SectionLabel>Data and display</SectionLabel>
        <AppSettings />
        <SectionLabel>Access</SectionLabel>
        <ExitSettings />
        <Text variant="caption" className="pt-2 text-center">
          {joinDetails("Taktwell", Constants.expoConfig?.version)}
        </Text>
      </ScrollContent>
    </TabScreen>
  );
}
