/** About ten screens of detailed imagery. */
export const MAX_CACHE_BYTE_SIZE = 24_000_000;

/** Counted for each entry, so that the entries of absent tiles are bounded too. */
const ENTRY_OVERHEAD_BYTES = 1000;

function getEntryByteSize(uri: string | null): number {
  return ENTRY_OVERHEAD_BYTES + (uri?.length ?? 0);
}

/** The least recently used data URIs are evicted first. Null records that the map has no such tile. */
export class TileCache {
  byteSize = 0;
  private readonly uris = new Map<string, string | null>();

  constructor(private readonly maxByteSize = MAX_CACHE_BYTE_SIZE) {}

  get(key: string): string | null | undefined {
    const uri = this.uris.get(key);
    if (uri !== undefined) this.set(key, uri);
    return uri;
  }

  set(key: string, uri: string | null): void {
    // A Map iterates in insertion order, so inserting again marks the key as the most recent.
    this.delete(key);
    this.uris.set(key, uri);
    this.byteSize += getEntryByteSize(uri);
    for (const oldestKey of this.uris.keys()) {
      if (this.byteSize <= this.maxByteSize) break;
      this.delete(oldestKey);
    }
  }

  private delete(key: string): void {
    const uri = this.uris.get(key);
    if (uri === undefined) return;
    this.uris.delete(key);
    this.byteSize -= getEntryByteSize(uri);
  }
}
