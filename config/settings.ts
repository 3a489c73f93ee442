import Constants from "expo-constants";

/** TAKTWELL_SERVER_URL at build time. When it is empty, sign-in asks for the address. */
export function getDefaultServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.defaultServerUrl;
  return typeof serverUrl === "string" ? serverUrl : "";
}
