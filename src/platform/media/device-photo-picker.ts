import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { EncodedPhoto, PhotoPicker } from "@/data/services/photo-picker";

import { getDocumentUri, moveToTemporaryDirectory } from "../document-paths";

const JPEG_QUALITY = 0.9;

// Quality 1 makes the picker copy the original, so that a photo is compressed only once, by encodeJpeg.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

/** The picker can return HEIC, even in a file named .jpeg. Re-encoding also rotates the pixels upright and drops EXIF. */
async function encodeJpeg(originalPath: string): Promise<EncodedPhoto> {
  const context = ImageManipulator.manipulate(getDocumentUri(originalPath));
  try {
    const image = await context.renderAsync();
    const { uri, width, height } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return { path: await moveToTemporaryDirectory(uri, "jpg"), width, height };
  } finally {
    context.release();
  }
}

function moveOriginals(assets: ImagePicker.ImagePickerAsset[]): Promise<string[]> {
  return Promise.all(assets.map(({ uri }) => moveToTemporaryDirectory(uri, uri.slice(uri.lastIndexOf(".") + 1))));
}

export const devicePhotoPicker: PhotoPicker = {
  async requestPermission(source) {
    // The system's photo picker runs outside the app and needs no permission.
    return source === "gallery" ? "granted" : (await ImagePicker.requestCameraPermissionsAsync()).status;
  },

  async pickPhotos(source, maxCount) {
    // A selectionLimit of 0 would mean no limit.
    if (maxCount < 1) throw new RangeError(`maxCount must be at least 1, received ${maxCount}`);
    const { assets } =
      source === "camera"
        ? await ImagePicker.launchCameraAsync(PICKER_OPTIONS)
        : await ImagePicker.launchImageLibraryAsync({
            ...PICKER_OPTIONS,
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
          });
    // The file chooser of older Android versions ignores selectionLimit.
    return moveOriginals(assets?.slice(0, maxCount) ?? []);
  },

  async recoverPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && "code" in result) throw new Error(`getPendingResultAsync returned ${result.code}: ${result.message}`);
    return moveOriginals(result?.assets ?? []);
  },

  encodeJpeg,
};
