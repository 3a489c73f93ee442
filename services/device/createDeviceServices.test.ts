import NetInfo from "@react-native-community/netinfo";
import * as SecureStore from "expo-secure-store";
import { openDatabaseAsync } from "expo-sqlite";
import { AppState, type AppStateStatus, Platform } from "react-native";

import { createDeviceServices } from "./createDeviceServices";

const SHA_256_OF_ABC =
  "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad";
const mockLinkState: {
  isConnected: boolean | null;
  isInternetReachable: boolean;
} = { isConnected: null, isInternetReachable: false };

jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener(onChange: (state: object) => void) {
    onChange(mockLinkState);
    return jest.fn();
  },
}));
jest.mock("expo-crypto", () => {
  const { createHash } =
    jest.requireActual<typeof import("node:crypto")>("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digest: async (algorithm: string, bytes: Uint8Array) =>
      Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest("hex"),
  };
});
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("react-native-webview", () => ({}));

function changeAppState(state: AppStateStatus) {
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.forEach(([, onChange]) => onChange(state));
}

beforeEach(() => jest.clearAllMocks());

it("has no default server address when the build sets none", () => {
  expect(createDeviceServices().defaultServerUrl).toBe("");
});

it("uses the date picker of the platform", () => {
  expect(createDeviceServices().DatePicker.name).toBe(
    Platform.select({ ios: "IosDatePicker", android: "AndroidDatePicker" }),
  );
});

it("opens a database on a connection of its own", async () => {
  await createDeviceServices().openDatabase("local.db");

  expect(openDatabaseAsync).toHaveBeenCalledWith("local.db", {
    useNewConnection: true,
  });
});

it("stores the token so that it is readable on a locked phone", async () => {
  await createDeviceServices().tokenStore.setToken("session", "token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

describe("hashing", () => {
  it("hashes text to hexadecimal SHA-256", async () => {
    expect(await createDeviceServices().hashing.hashText("abc")).toBe(
      SHA_256_OF_ABC,
    );
  });

  it("hashes bytes to hexadecimal SHA-256 with leading zeros", async () => {
    expect(
      await createDeviceServices().hashing.hashBytes(Uint8Array.of(97, 98, 99)),
    ).toBe(SHA_256_OF_ABC);
  });
});

describe("connectivity", () => {
  it("turns off the internet probe", () => {
    createDeviceServices();

    expect(
      jest
        .mocked(NetInfo.configure)
        .mock.lastCall?.[0].reachabilityShouldRun?.(),
    ).toBe(false);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])(
    "reports a link state of %s without internet as %s",
    (isConnected, expected) => {
      mockLinkState.isConnected = isConnected;
      const onChange = jest.fn();

      createDeviceServices().connectivity.subscribeToConnection(onChange);

      expect(onChange).toHaveBeenCalledWith(expected);
    },
  );

  it("refreshes the link state on return to the foreground", () => {
    createDeviceServices().connectivity.subscribeToConnection(jest.fn());

    changeAppState("active");

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  it("reports leaving and entering the foreground", () => {
    const onChange = jest.fn();
    createDeviceServices().connectivity.subscribeToForeground(onChange);

    changeAppState("background");
    changeAppState("active");

    expect(onChange.mock.calls).toEqual([[false], [true]]);
  });
});
