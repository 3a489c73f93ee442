import AsyncStorage from "@react-native-async-storage/async-storage";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

import { getDefaultServerUrl } from "@/config/settings";
import type { Services } from "@/services/types";

import { AndroidDatePicker } from "./AndroidDatePicker";
import { createConnectivity } from "./connectivity";
import { documentPicker } from "./documentPicker";
import { fileStore } from "./fileStore";
import { hashing } from "./hashing";
import { HtmlViewer } from "./HtmlViewer";
import { IosDatePicker } from "./IosDatePicker";
import { createNotifications } from "./notifications";
import { pdfPrinter } from "./pdfPrinter";
import { photoPicker } from "./photoPicker";
import { QrScanner } from "./QrScanner";
import { sharing } from "./sharing";
import { SignaturePad } from "./SignaturePad";
import { SpreadsheetParser } from "./spreadsheet-parser/SpreadsheetParser";
import { tokenStore } from "./tokenStore";
import { uploader } from "./uploader";

export function createDeviceServices(): Services {
  return {
    defaultServerUrl: getDefaultServerUrl(),
    // Expo's fetch rejects the { uri } parts that the uploader appends.
    httpAdapter: "xhr",
    // When Android recreates the activity, a cached connection is closed as its old wrapper is collected.
    openDatabase: (fileName) =>
      openDatabaseAsync(fileName, { useNewConnection: true }),
    keyValueStore: AsyncStorage,
    tokenStore,
    fileStore,
    uploader,
    photoPicker,
    documentPicker,
    pdfPrinter,
    sharing,
    notifications: createNotifications(),
    connectivity: createConnectivity(),
    hashing,
    clock: { getTimeMs: () => Date.now() },
    SignaturePad,
    DatePicker: Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker,
    QrScanner,
    HtmlViewer,
    SpreadsheetParser,
  };
}
