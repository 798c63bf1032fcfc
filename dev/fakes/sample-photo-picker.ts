import type { FileStore } from "@/data/services/file-store";
import type { PhotoPicker } from "@/data/services/photo-picker";
import { PHOTO_HEIGHT, PHOTO_WIDTH } from "@dev/demo/photo-scenes";
import { createSamplePhoto } from "@dev/demo/sample-media";
import type { OptionStore } from "@dev/preview/option-store";

import { storeTemporaryFile } from "./store-temporary-file";

const GALLERY_PICK_COUNT = 2;

/** The camera returns one sample photo, and the gallery two. They are JPEG already, so encoding copies them. */
export function createSamplePhotoPicker(fileStore: FileStore, options: OptionStore): PhotoPicker {
  let nextPhotoIndex = 0;
  const storeNextPhoto = () => storeTemporaryFile(fileStore, "jpg", createSamplePhoto(nextPhotoIndex++).bytes);

  return {
    requestPermission: (source) => Promise.resolve(options.current[source]),
    pickPhotos(source, maxCount) {
      const photoCount = source === "camera" ? 1 : Math.min(GALLERY_PICK_COUNT, maxCount);
      return Promise.all(Array.from({ length: photoCount }, storeNextPhoto));
    },
    recoverPendingPhotos: () => Promise.resolve([]),
    async encodeJpeg(originalPath) {
      const reader = await fileStore.openReader(originalPath);
      const bytes = await reader.read(0, reader.byteSize).finally(() => reader.close());
      return { path: await storeTemporaryFile(fileStore, "jpg", bytes), width: PHOTO_WIDTH, height: PHOTO_HEIGHT };
    },
  };
}
