/** The storage that the database and the file store share. Tests fill it to make writes fail. */
export class FakeDisk {
  /** What `FileStore.getFreeBytes` reports. It is independent of `remainingWriteCount`. */
  freeBytes = 50_000_000_000;
  /** How many more database or file writes succeed. */
  remainingWriteCount = Infinity;

  fill() {
    this.remainingWriteCount = 0;
  }

  free() {
    this.remainingWriteCount = Infinity;
  }

  /** Counts one write, or throws `errorMessage` when the disk is full. */
  consumeWrite(errorMessage: string) {
    if (this.remainingWriteCount <= 0) throw new Error(errorMessage);
    this.remainingWriteCount -= 1;
  }
}
