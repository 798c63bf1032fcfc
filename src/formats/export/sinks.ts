import type { ExportSource } from "./export-source";

/** Appends bytes to a file or an archive entry. */
export type ByteSink = (bytes: Uint8Array) => Promise<void>;

/** Appends text. A surrogate pair must not be split between two calls. */
export type TextSink = (text: string) => Promise<void>;

export type TextWriter = (source: ExportSource, write: TextSink) => Promise<void>;

const CHUNK_CHARACTER_COUNT = 32 * 1024;

/** Runs `writeContent`, and passes its text to `writeBytes` in chunks of UTF-8. */
export async function encodeText(
  writeBytes: ByteSink,
  writeContent: (write: TextSink) => Promise<void>,
): Promise<void> {
  const encoder = new TextEncoder();
  let pendingText = "";
  await writeContent(async (text) => {
    pendingText += text;
    if (pendingText.length < CHUNK_CHARACTER_COUNT) return;
    const bytes = encoder.encode(pendingText);
    pendingText = "";
    await writeBytes(bytes);
  });
  await writeBytes(encoder.encode(pendingText));
}
