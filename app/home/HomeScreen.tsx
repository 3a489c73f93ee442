import { ToolGrid } from "@/components/home/ToolGrid";
import { TabScreen } from "@/components/shell/TabScreen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSite } from "@/hooks/useSite";

export function HomeScreen() {
  const navigation = useAppNavigation();
  const { site } = useSite();
  return (
    <TabScreen
      title={site.name}
      titleAction={{
        label: "switch site",
        onPress: () => navigation.navigate("SitePicker"),
      }}
    >
      <ScrollContent>
        <ToolGrid />
      </ScrollContent>
    </TabScreen>
  );
}
