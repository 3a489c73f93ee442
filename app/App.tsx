import "./global.css";

import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { ThemeProvider } from "@/components/shell/ThemeProvider";
import { ServicesContext } from "@/hooks/useServices";
import type { Services } from "@/services/types";
import { createStore } from "@/store/createStore";
import {
  closeSession,
  restoreSession,
  retryTokenRead,
} from "@/store/sessionThunks";

import { RootNavigator } from "./navigation/RootNavigator";

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
};

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);
  // After a font error the system font is used.
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const restoration = store
      .dispatch(restoreSession())
      .then(() => setIsRestored(true));
    const unsubscribe = services.connectivity.subscribeToForeground(
      () => void store.dispatch(retryTokenRead()),
    );
    return () => {
      unsubscribe();
      void restoration.then(() => store.dispatch(closeSession()));
    };
  }, [services, store]);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <ThemeProvider>
                <StatusBar style="light" />
                <RootNavigator />
              </ThemeProvider>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
