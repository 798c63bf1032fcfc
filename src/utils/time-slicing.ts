const MAX_SLICE_DURATION_MS = 12;

/**
 * Returns a function to await between the steps of a long loop. It yields to the event loop once the current slice
 * has run for `MAX_SLICE_DURATION_MS`, so that touches and GPS fixes are handled, and rejects when `signal` is aborted.
 */
export function createCheckpoint(signal?: AbortSignal): () => Promise<void> {
  let sliceStartedAt = performance.now();
  return async () => {
    if (performance.now() - sliceStartedAt >= MAX_SLICE_DURATION_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartedAt = performance.now();
    }
    if (signal?.aborted) throw new CancelledError();
  };
}

export class CancelledError extends Error {
  override readonly name = "CancelledError";

  constructor() {
    super("The operation was cancelled through its AbortSignal");
  }
}
