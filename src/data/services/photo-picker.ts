import type { PermissionStatus } from "./common";

export type PhotoSource = "camera" | "gallery";

/** An upright, full-resolution JPEG. */
export interface EncodedPhoto {
  path: string;
  width: number;
  height: number;
}

/** Every path that it returns is in the `FileStore`'s temporary directory. The caller moves or deletes the file. */
export interface PhotoPicker {
  requestPermission(source: PhotoSource): Promise<PermissionStatus>;
  /** Returns the paths of at most `maxCount` (at least 1) originals in any image format; none when the user cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]>;
  /** Returns, once, the paths of the originals that were picked after Android had killed the app. */
  recoverPendingPhotos(): Promise<string[]>;
  /** Writes a new file and leaves the original as it is. It takes seconds, and 200 MB for a 50-megapixel photo. */
  encodeJpeg(originalPath: string): Promise<EncodedPhoto>;
}
