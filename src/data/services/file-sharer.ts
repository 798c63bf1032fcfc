export interface FileSharer {
  /** Opens the share sheet for a `FileStore` path. Also resolves when the user cancels. */
  shareFile(path: string, mimeType: string): Promise<void>;
}
