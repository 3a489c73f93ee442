import AsyncStorage from "@react-native-async-storage/async-storage";
import { openDatabaseAsync } from "expo-sqlite";

import { createConnectivity } from "@/services/device/connectivity";
import { hashing } from "@/services/device/hashing";
import type { Notifications, Services, TokenStore } from "@/services/types";

import { getDevServerUrl } from "../getDevServerUrl";
import { BROWSER_STORAGE_KEYS } from "./browserSettings";
import { DatePicker } from "./DatePicker";
import { pdfPrinter, sharing } from "./downloads";
import { fileStore, uploader } from "./fileStore";
import { HtmlViewer } from "./HtmlViewer";
import { documentPicker, photoPicker } from "./pickers";
import { QrScanner } from "./QrScanner";
import { SignaturePad } from "./SignaturePad";
import { SpreadsheetParser } from "./SpreadsheetParser";

const TOKEN_KEY_PREFIX = "taktwell.dev.token.";

const tokenStore: TokenStore = {
  getToken: async (key) => localStorage.getItem(TOKEN_KEY_PREFIX + key),
  setToken: async (key, token) =>
    localStorage.setItem(TOKEN_KEY_PREFIX + key, token),
  deleteToken: async (key) => localStorage.removeItem(TOKEN_KEY_PREFIX + key),
};

const notifications: Notifications = {
  requestPermission: async () =>
    localStorage.getItem(BROWSER_STORAGE_KEYS.notificationPermission) !==
    "denied",
  replaceReminders: async (reminders) =>
    localStorage.setItem(
      BROWSER_STORAGE_KEYS.reminders,
      JSON.stringify(reminders),
    ),
  // The preview shows no notification, so none can be tapped.
  subscribeToTaps: () => () => undefined,
};

export function createBrowserServices(): Services {
  return {
    defaultServerUrl:
      localStorage.getItem(BROWSER_STORAGE_KEYS.serverUrl) ??
      getDevServerUrl(location.hostname),
    httpAdapter: "xhr",
    openDatabase: (fileName) => openDatabaseAsync(fileName),
    keyValueStore: AsyncStorage,
    tokenStore,
    fileStore,
    uploader,
    photoPicker,
    documentPicker,
    pdfPrinter,
    sharing,
    notifications,
    connectivity: createConnectivity(),
    hashing,
    clock: { getTimeMs: () => Date.now() },
    SignaturePad,
    DatePicker,
    QrScanner,
    HtmlViewer,
    SpreadsheetParser,
  };
}
