import type { AxiosAdapter } from "axios";
import type { ComponentType, Ref } from "react";

import type { ParseRequest, SourceSheet } from "./import/types";

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's asynchronous API that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Keys may contain only letters, digits, `.`, `-` and `_`. */
export interface TokenStore {
  getToken(key: string): Promise<string | null>;
  setToken(key: string, token: string): Promise<void>;
  deleteToken(key: string): Promise<void>;
}

/** Paths are relative, because iOS changes the document directory on app update. */
export interface FileStore {
  /** Copies a picker's temporary file into the document directory. */
  importFile(sourceUri: string, path: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  hasFile(path: string): Promise<boolean>;
  deleteFile(path: string): Promise<void>;
  /** Returns a URI for display. It must not be stored. */
  getFileUri(path: string): Promise<string>;
}

export interface Uploader {
  /** Appends the stored file at `path` to a multipart body as the `file` part. */
  appendFile(body: FormData, path: string, mimeType: string): Promise<void>;
}

/** A picked photo is a resized JPEG in a temporary location. */
export type PhotoResult =
  | { status: "picked"; uris: string[] }
  | { status: "cancelled" }
  | { status: "denied" };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoResult>;
  pickFromLibrary(): Promise<PhotoResult>;
  /** Returns the result of a capture during which Android ended the app. */
  getPendingPhoto(): Promise<PhotoResult | null>;
  openPermissionSettings(): Promise<void>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
}

/** Page dimensions in PostScript points. */
export interface PageLayout {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export interface PdfPrinter {
  /** Resolves to the URI of a temporary PDF file. */
  printToFile(html: string, layout: PageLayout): Promise<string>;
}

export interface SharedFile {
  fileName: string;
  fileType: "pdf" | "xlsx" | "json";
  content: { uri: string } | { base64: string } | { text: string };
}

export interface Sharing {
  /** Also resolves when the user closes the share sheet without sending. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  triggerAt: string;
  /** The `taktwell://` link that a tap opens. */
  url: string;
}

export interface Notifications {
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled notification, then schedules `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(onTap: (url: string) => void): () => void;
}

export interface Connectivity {
  /** Reports the link state only, at once and on each change. Returns the unsubscribe function. */
  subscribeToConnection(onChange: (isConnected: boolean) => void): () => void;
  /** Returns the unsubscribe function. */
  subscribeToForeground(
    onChange: (isInForeground: boolean) => void,
  ): () => void;
}

export interface Hashing {
  createUuid(): string;
  /** SHA-256 of the UTF-8 text, in hexadecimal. */
  hashText(text: string): Promise<string>;
  hashBytes(bytes: Uint8Array): Promise<string>;
}

export interface Clock {
  getTimeMs(): number;
}

export interface SignaturePadHandle {
  clearDrawing(): void;
  /** Resolves to a PNG data URI, or to null when the pad is empty. */
  readImage(): Promise<string | null>;
}

export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  onStrokeEnd(): void;
}

/** Mounted while the user picks; it calls exactly one of the callbacks. */
export interface DatePickerProps {
  mode: "date" | "datetime";
  value: Date;
  timeZone: string;
  onPick(value: Date): void;
  onCancel(): void;
}

export interface QrScannerProps {
  onScan(text: string): void;
  onPermissionDenied(): void;
}

export interface HtmlViewerProps {
  html: string;
  accessibilityLabel: string;
}

/** Mounted while it runs `parseSheets` off the app's thread. Unmounting cancels it. */
export interface SpreadsheetParserProps {
  request: ParseRequest;
  onParse(sheets: SourceSheet[]): void;
  onError(error: unknown): void;
}

/** Everything that needs the device. An entry point passes it to `App`. */
export interface Services {
  defaultServerUrl: string;
  httpAdapter: AxiosAdapter | "xhr";
  openDatabase(fileName: string): Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  fileStore: FileStore;
  uploader: Uploader;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  pdfPrinter: PdfPrinter;
  sharing: Sharing;
  notifications: Notifications;
  connectivity: Connectivity;
  hashing: Hashing;
  clock: Clock;
  SignaturePad: ComponentType<SignaturePadProps>;
  DatePicker: ComponentType<DatePickerProps>;
  QrScanner: ComponentType<QrScannerProps>;
  HtmlViewer: ComponentType<HtmlViewerProps>;
  SpreadsheetParser: ComponentType<SpreadsheetParserProps>;
}
