import { type AxiosAdapter, AxiosError } from "axios";
import type { Database } from "sql.js";

import { SpreadsheetParser } from "@/dev/browser/SpreadsheetParser";
import type { Services } from "@/services/types";

import {
  FakeDatePicker,
  FakeHtmlViewer,
  FakeQrScanner,
  FakeSignaturePad,
} from "./fakes/fakeComponents";
import {
  createFakeClock,
  createFakeConnectivity,
  createNodeHashing,
} from "./fakes/fakeEnvironment";
import {
  createFakeNotifications,
  createFakePdfPrinter,
  createFakeSharing,
} from "./fakes/fakeOutputs";
import {
  createFakeDocumentPicker,
  createFakePhotoPicker,
} from "./fakes/fakePickers";
import {
  createBlobUploader,
  createFakeFileStore,
  createFakeKeyValueStore,
  createFakeTokenStore,
} from "./fakes/fakeStores";
import { openSqlJsDatabase } from "./openSqlJsDatabase";

const rejectAsNetworkError: AxiosAdapter = (config) =>
  Promise.reject(
    new AxiosError("Network Error", AxiosError.ERR_NETWORK, config),
  );

function createFakes() {
  const databases = new Map<string, Database>();
  const temporaryFiles = new Map<string, Uint8Array>();
  const fileStore = createFakeFileStore(temporaryFiles);

  return {
    defaultServerUrl: "http://127.0.0.1:4000",
    httpAdapter: rejectAsNetworkError,
    openDatabase: (fileName: string) => openSqlJsDatabase(fileName, databases),
    keyValueStore: createFakeKeyValueStore(),
    tokenStore: createFakeTokenStore(),
    fileStore,
    uploader: createBlobUploader(fileStore),
    photoPicker: createFakePhotoPicker(temporaryFiles),
    documentPicker: createFakeDocumentPicker(temporaryFiles),
    pdfPrinter: createFakePdfPrinter(),
    sharing: createFakeSharing(),
    notifications: createFakeNotifications(),
    connectivity: createFakeConnectivity(),
    hashing: createNodeHashing(),
    clock: createFakeClock(),
    SignaturePad: FakeSignaturePad,
    DatePicker: FakeDatePicker,
    QrScanner: FakeQrScanner,
    HtmlViewer: FakeHtmlViewer,
    SpreadsheetParser,
  } satisfies Services;
}

/** `Services` with the controls and recordings of each fake. */
export type FakeServices = Services & ReturnType<typeof createFakes>;

/**
 * One simulated phone. Starting a second app on the same object is a restart.
 * An overridden service has only the members that the override provides.
 */
export function createFakeServices(
  overrides: Partial<Services> = {},
): FakeServices {
  return Object.assign(createFakes(), overrides);
}
