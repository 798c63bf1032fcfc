import { TEMPORARY_DIRECTORY } from "@/constants/directories";
import type { PermissionStatus } from "@/data/services/common";
import type { PhotoPicker, PhotoSource, PickedPhoto } from "@/data/services/photo-picker";
import { createId } from "@/utils/create-id";

import type { NodeFileStore } from "./node-file-store";

export class FakePhotoPicker implements PhotoPicker {
  permissions: Record<PhotoSource, PermissionStatus> = { camera: "granted", gallery: "granted" };
  /** How many photos the user picks; 0 cancels. */
  pickCount = 1;
  pendingPhotoCount = 0;

  constructor(private readonly fileStore: NodeFileStore) {}

  requestPermission(source: PhotoSource) {
    return Promise.resolve(this.permissions[source]);
  }

  pickPhotos(_source: PhotoSource, maxCount: number) {
    return Promise.resolve(this.createPhotos(Math.min(this.pickCount, maxCount)));
  }

  recoverPendingPhotos() {
    const photos = this.createPhotos(this.pendingPhotoCount);
    this.pendingPhotoCount = 0;
    return Promise.resolve(photos);
  }

  private createPhotos(photoCount: number): PickedPhoto[] {
    return Array.from({ length: photoCount }, () => {
      const path = `${TEMPORARY_DIRECTORY}/${createId()}.jpg`;
      this.fileStore.writeFile(path, `photo ${path}`);
      return { path, width: 4000, height: 3000 };
    });
  }
}
