import type { FileStore } from "@/data/services/file-store";
import type { PhotoPicker, PickedPhoto } from "@/data/services/photo-picker";
import { createSamplePhoto } from "@dev/demo/sample-media";
import type { OptionStore } from "@dev/preview/option-store";

import { storeTemporaryFile } from "./store-temporary-file";

const GALLERY_PICK_COUNT = 2;

/** The camera returns one sample photo, and the gallery two. */
export function createSamplePhotoPicker(fileStore: FileStore, options: OptionStore): PhotoPicker {
  let nextPhotoIndex = 0;

  async function storeNextPhoto(): Promise<PickedPhoto> {
    const { bytes, width, height } = createSamplePhoto(nextPhotoIndex++);
    return { path: await storeTemporaryFile(fileStore, "jpg", bytes), width, height };
  }

  return {
    requestPermission: (source) => Promise.resolve(options.current[source]),
    pickPhotos(source, maxCount) {
      const photoCount = source === "camera" ? 1 : Math.min(GALLERY_PICK_COUNT, maxCount);
      return Promise.all(Array.from({ length: photoCount }, storeNextPhoto));
    },
    recoverPendingPhotos: () => Promise.resolve([]),
  };
}
