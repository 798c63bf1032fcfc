import type { RangeReader } from "@/data/services/file-store";

import type { ProgressCheckpoint } from "./progress-checkpoint";
import { createRefusal } from "./refusal";

const CHUNK_BYTES = 64 * 1024;

/** Passes a file's bytes to `onChunk` in order, and waits for each call. */
export type ByteStream = (onChunk: (bytes: Uint8Array) => Promise<void>) => Promise<void>;

export function streamFile(reader: RangeReader): ByteStream {
  return async (onChunk) => {
    for (let offset = 0; offset < reader.byteSize; offset += CHUNK_BYTES) {
      await onChunk(await reader.read(offset, CHUNK_BYTES));
    }
  };
}

/** The one-based number of the line that contains `index`. */
export function getLineNumber(text: string, index: number): number {
  let lineNumber = 1;
  for (let end = text.indexOf("\n"); end !== -1 && end < index; end = text.indexOf("\n", end + 1)) lineNumber += 1;
  return lineNumber;
}

function normaliseLineEndings(text: string): string {
  return text.replace(/\r\n?/g, "\n");
}

function createEncodingRefusal(precedingText: string, rejectedBytes: Uint8Array): Error {
  // Only locates the invalid byte. Replacement characters at the start belong to a character that the chunk splits.
  const rejectedText = normaliseLineEndings(new TextDecoder().decode(rejectedBytes)).replace(/^\uFFFD+(?!\uFFFD)/, "");
  const index = precedingText.length + Math.max(0, rejectedText.indexOf("\uFFFD"));
  return createRefusal("notUtf8", { line: getLineNumber(precedingText + rejectedText, index) });
}

/** Decodes strict UTF-8, without a BOM and with `\n` for every line ending. */
export async function readText(stream: ByteStream, byteSize: number, checkpoint: ProgressCheckpoint): Promise<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parts: string[] = [];
  let readByteCount = 0;
  let endsWithCarriageReturn = false;

  function appendBytes(bytes: Uint8Array, isLast: boolean) {
    let text;
    try {
      text = decoder.decode(bytes, { stream: !isLast });
    } catch {
      throw createEncodingRefusal(parts.join(""), bytes);
    }
    const startIndex = endsWithCarriageReturn && text.startsWith("\n") ? 1 : 0;
    parts.push(normaliseLineEndings(text.slice(startIndex)));
    if (text !== "") endsWithCarriageReturn = text.endsWith("\r");
  }

  await stream((bytes) => {
    appendBytes(bytes, false);
    readByteCount += bytes.length;
    return checkpoint(readByteCount / Math.max(1, byteSize));
  });
  appendBytes(new Uint8Array(), true);
  return parts.join("");
}
