import Search from "lucide-react-native/icons/search";
import { RefreshControl } from "react-native";

import { RecurredBanner } from "@/components/eight-d/RecurredBanner";
import { SiteFigures } from "@/components/home/SiteFigures";
import { ToolGrid } from "@/components/home/ToolGrid";
import { useSiteRefresh } from "@/components/home/useSiteRefresh";
import { LockoutBanner } from "@/components/machines/LockoutBanner";
import { TabScreen } from "@/components/shell/TabScreen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSite } from "@/hooks/useSite";

export function HomeScreen() {
  const navigation = useAppNavigation();
  const { site } = useSite();
  const refreshProps = useSiteRefresh();
  return (
    <TabScreen
      title={site.name}
      titleAction={{
        label: "switch site",
        onPress: () => navigation.navigate("SitePicker"),
      }}
      action={{
        icon: Search,
        label: "Search all tools",
        onPress: () => navigation.navigate("Search"),
      }}
    >
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        <LockoutBanner />
        <RecurredBanner />
        <SiteFigures />
        <ToolGrid />
      </ScrollContent>
    </TabScreen>
  );
}
