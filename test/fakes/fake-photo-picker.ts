import { TEMPORARY_DIRECTORY } from "@/constants/directories";
import type { PermissionStatus } from "@/data/services/common";
import type { PhotoPicker, PhotoSource } from "@/data/services/photo-picker";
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
    return Promise.resolve(this.createOriginals(Math.min(this.pickCount, maxCount)));
  }

  recoverPendingPhotos() {
    const paths = this.createOriginals(this.pendingPhotoCount);
    this.pendingPhotoCount = 0;
    return Promise.resolve(paths);
  }

  encodeJpeg(originalPath: string) {
    const path = `${TEMPORARY_DIRECTORY}/${createId()}.jpg`;
    this.fileStore.writeFile(path, this.fileStore.readFile(originalPath));
    return Promise.resolve({ path, width: 4000, height: 3000 });
  }

  private createOriginals(photoCount: number): string[] {
    return Array.from({ length: photoCount }, () => {
      const path = `${TEMPORARY_DIRECTORY}/${createId()}.heic`;
      this.fileStore.writeFile(path, `photo ${path}`);
      return path;
    });
  }
}
