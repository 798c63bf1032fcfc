import type { PermissionStatus } from "./common";

export type PhotoSource = "camera" | "gallery";

/** An upright, full-resolution JPEG in the `FileStore`'s temporary directory. The caller moves or deletes it. */
export interface PickedPhoto {
  path: string;
  width: number;
  height: number;
}

export interface PhotoPicker {
  requestPermission(source: PhotoSource): Promise<PermissionStatus>;
  /** Returns at most `maxCount` photos (at least 1), and none when the user cancels. The camera returns one. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[]>;
  /** Returns the photos that were picked after Android had killed the app. */
  recoverPendingPhotos(): Promise<PickedPhoto[]>;
}
