import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { App } from "@/app/App";
import type { Services } from "@/services/types";

import { createBrowserServices } from "./browser/createBrowserServices";
import { simulateFontScale } from "./browser/simulateFontScale";
import { getDevServerUrl } from "./getDevServerUrl";

function createPhoneServices(): Services {
  // Loaded here because some native modules throw when a browser evaluates them.
  const device: typeof import("@/services/device/createDeviceServices") = require("@/services/device/createDeviceServices");
  const services = device.createDeviceServices();
  const metroUrl = new URL(
    `http://${Constants.expoConfig?.hostUri ?? "localhost"}`,
  );
  return {
    ...services,
    defaultServerUrl:
      services.defaultServerUrl || getDevServerUrl(metroUrl.hostname),
  };
}

if (Platform.OS === "web") simulateFontScale();

const services =
  Platform.OS === "web" ? createBrowserServices() : createPhoneServices();

registerRootComponent(() => <App services={services} />);
