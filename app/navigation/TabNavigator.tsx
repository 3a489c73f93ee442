import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { ScreenErrorBoundary } from "@/components/shell/ScreenErrorBoundary";
import type { TabParamList } from "@/types/navigation";

import { TabBar } from "./TabBar";
import { AssistantScreen } from "../assistant/AssistantScreen";
import { HomeScreen } from "../home/HomeScreen";
import { MachinesScreen } from "../machines/MachinesScreen";
import { SettingsScreen } from "../settings/SettingsScreen";
import { WorkScreen } from "../work/WorkScreen";

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Work" component={WorkScreen} />
      <Tabs.Screen name="Machines" component={MachinesScreen} />
      <Tabs.Screen name="Assistant" component={AssistantScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
