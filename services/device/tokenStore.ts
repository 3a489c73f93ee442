import * as SecureStore from "expo-secure-store";

import type { TokenStore } from "@/services/types";

// The token stays readable while the screen is locked, and out of backups.
const KEYCHAIN_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStore: TokenStore = {
  getToken: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setToken: (key, token) =>
    SecureStore.setItemAsync(key, token, KEYCHAIN_OPTIONS),
  deleteToken: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
