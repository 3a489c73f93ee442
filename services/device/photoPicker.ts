import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";

import type { PhotoPicker, PhotoResult } from "@/services/types";

import { fitPhotoSize, JPEG_QUALITY } from "./photoFormat";

const MAX_SELECTION_COUNT = 10;

// Always re-encodes, because an iOS library photo can be HEIC.
async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a size of 0, so the size is read from the decoded image.
  const original = await context.renderAsync();
  const resized = await context.resize(fitPhotoSize(original)).renderAsync();
  try {
    const saved = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return saved.uri;
  } finally {
    [original, resized, context].forEach((reference) => reference.release());
  }
}

async function toPhotoResult(
  result: ImagePicker.ImagePickerResult,
): Promise<PhotoResult> {
  if (result.canceled) return { status: "cancelled" };
  const uris: string[] = [];
  // One at a time: a decoded 12-megapixel photo takes about 48 MB.
  for (const asset of result.assets) uris.push(await convertToJpeg(asset.uri));
  return { status: "picked", uris };
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: "denied" };
    return toPhotoResult(
      await ImagePicker.launchCameraAsync({ mediaTypes: "images" }),
    );
  },
  // The system's photo picker needs no permission.
  async pickFromLibrary() {
    return toPhotoResult(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: true,
        selectionLimit: MAX_SELECTION_COUNT,
        preferredAssetRepresentationMode:
          ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      }),
    );
  },
  async getPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    if (!result) return null;
    if ("code" in result) {
      throw new Error(
        `the pending capture failed with ${result.code}: ${result.message}`,
      );
    }
    return toPhotoResult(result);
  },
  openPermissionSettings: () => Linking.openSettings(),
};
