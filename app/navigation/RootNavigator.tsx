import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { SafeAreaView } from "react-native-safe-area-context";

import { ReminderEffects } from "@/components/reminders/ReminderEffects";
import { ScreenErrorBoundary } from "@/components/shell/ScreenErrorBoundary";
import { SyncNotices } from "@/components/sync/SyncNotices";
import { ErrorState } from "@/components/ui/ErrorState";
import { OverlayProvider } from "@/components/ui/overlay/OverlayProvider";
import { SiteContext } from "@/hooks/useSite";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useThemeColors } from "@/hooks/useThemeColors";
import { selectActiveSite } from "@/store/sessionSlice";
import { restoreSession } from "@/store/sessionThunks";
import type { RootStackParamList, RouteName } from "@/types/navigation";

import { LINKING } from "./linking";
import { SITE_ROUTES } from "./siteRoutes";
import { TabNavigator } from "./TabNavigator";
import type { Route } from "./types";
import { SignInScreen } from "../auth/SignInScreen";
import { RecordLinkScreen } from "../scan/RecordLinkScreen";
import { AccountScreen } from "../settings/AccountScreen";
import { JoinScreen } from "../sites/JoinScreen";
import { SitePickerScreen } from "../sites/SitePickerScreen";

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, any rightward drag would go back, including a signature's stroke.
  fullScreenGestureEnabled: false,
};

function renderRoute<Name extends RouteName>({ name, component }: Route<Name>) {
  return <Stack.Screen key={name} name={name} component={component} />;
}

export function RootNavigator() {
  const dispatch = useAppDispatch();
  const colors = useThemeColors();
  const { status, preferences, account } = useAppSelector(
    ({ session }) => session,
  );
  const activeSite = useAppSelector(selectActiveSite);

  if (status === "loading") return null;
  if (status === "failed") {
    return <ErrorState onRetry={() => dispatch(restoreSession())} />;
  }

  const siteKey = activeSite?.site.id ?? "none";
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      linking={LINKING}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <SiteContext value={activeSite}>
        {/* In landscape, the notch and the navigation bar are at the sides. */}
        <SafeAreaView edges={["left", "right"]} style={{ flex: 1 }}>
          <OverlayProvider>
            <Stack.Navigator
              screenOptions={SCREEN_OPTIONS}
              screenLayout={({ children }) => (
                <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
              )}
            >
              {/* A new key removes its screens; an empty stack opens the first screen listed. */}
              <Stack.Group navigationKey={siteKey}>
                {activeSite && (
                  <>
                    <Stack.Screen name="Tabs" component={TabNavigator} />
                    {SITE_ROUTES.map(renderRoute)}
                  </>
                )}
                {(account !== null || preferences.isOfflineMode) && (
                  <Stack.Screen
                    name="SitePicker"
                    component={SitePickerScreen}
                  />
                )}
                {account && (
                  <Stack.Screen name="Account" component={AccountScreen} />
                )}
              </Stack.Group>
              <Stack.Screen
                name="SignIn"
                component={SignInScreen}
                navigationKey={`${account?.signedInAt} ${preferences.isOfflineMode}`}
              />
              <Stack.Screen
                name="Join"
                component={JoinScreen}
                navigationKey={siteKey}
              />
              <Stack.Screen
                name="RecordLink"
                component={RecordLinkScreen}
                options={{ animation: "none" }}
              />
            </Stack.Navigator>
            <ReminderEffects />
            <SyncNotices />
          </OverlayProvider>
        </SafeAreaView>
      </SiteContext>
    </NavigationContainer>
  );
}
