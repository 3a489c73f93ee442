import {
  launchCameraAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { Linking } from "react-native";

import { fitPhotoSize } from "./photoFormat";
import { photoPicker } from "./photoPicker";

const mockRequestPermission = jest.fn();
const mockResize = jest.fn();

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: () => mockRequestPermission(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: mockResize.mockReturnThis(),
      release: jest.fn(),
      renderAsync: async () => ({
        width: 3024,
        height: 4032,
        release: jest.fn(),
        saveAsync: async ({ format }: { format: string }) => ({
          uri: `${uri}.${format}`,
        }),
      }),
    }),
  },
}));

function buildPickerResult(...uris: string[]) {
  return {
    canceled: false as const,
    assets: uris.map((uri) => ({ uri, width: 0, height: 0 })),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockRequestPermission.mockResolvedValue({ granted: true });
});

it("does not launch the camera without permission", async () => {
  mockRequestPermission.mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toEqual({ status: "denied" });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it("reports a cancelled capture", async () => {
  jest
    .mocked(launchCameraAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.takePhoto()).toEqual({ status: "cancelled" });
});

it("scales the longer edge of a capture to 1600 pixels", async () => {
  jest
    .mocked(launchCameraAsync)
    .mockResolvedValue(buildPickerResult("capture"));

  await photoPicker.takePhoto();

  expect(mockResize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
});

it("does not enlarge a small photo", () => {
  expect(fitPhotoSize({ width: 640, height: 480 })).toEqual({
    width: 640,
    height: 480,
  });
});

it("re-encodes every library photo as JPEG", async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue(buildPickerResult("a.heic", "b.png"));

  expect(await photoPicker.pickFromLibrary()).toEqual({
    status: "picked",
    uris: ["a.heic.jpeg", "b.png.jpeg"],
  });
});

it("recovers a capture during which Android ended the app", async () => {
  jest
    .mocked(getPendingResultAsync)
    .mockResolvedValue(buildPickerResult("pending"));

  expect(await photoPicker.getPendingPhoto()).toEqual({
    status: "picked",
    uris: ["pending.jpeg"],
  });
});

it("resolves to null when no capture is pending", async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(null);

  expect(await photoPicker.getPendingPhoto()).toBeNull();
});

it("rejects when the pending capture failed", async () => {
  jest
    .mocked(getPendingResultAsync)
    .mockResolvedValue({ code: "E_WRITE", message: "disk full" });

  await expect(photoPicker.getPendingPhoto()).rejects.toThrow(
    "E_WRITE: disk full",
  );
});

it("opens the app's page in the system settings", async () => {
  await photoPicker.openPermissionSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
