import { buf } from "crc-32";

const WORD_BYTES = 4;
const HALF_WORD_BITS = 16;

/** For each value of a 16-bit CRC register, the register after `byteCount` zero bytes. */
function createShiftTable(byteCount: number): Int32Array {
  const table = new Int32Array(2 ** HALF_WORD_BITS);
  for (let bit = 1; bit < table.length; bit *= 2) {
    // crc-32 inverts the register before and after. A CRC is linear, so a value's entry is the XOR of its bits' entries.
    const bitEntry = ~buf(new Uint8Array(byteCount), ~bit);
    table.set(
      table.subarray(0, bit).map((entry) => entry ^ bitEntry),
      bit,
    );
  }
  return table;
}

let shiftTables: { lowHalf: Int32Array; highHalf: Int32Array } | undefined;

/** Two lookups per four bytes. Without a JIT that is over twice as fast as crc-32, which needs one per byte. */
function hashWords(previousCrc32: number, littleEndianWords: Int32Array): number {
  const { lowHalf, highHalf } = (shiftTables ??= { lowHalf: createShiftTable(4), highHalf: createShiftTable(2) });
  const wordCount = littleEndianWords.length;
  let register = ~previousCrc32;
  for (let index = 0; index < wordCount; index++) {
    // Every index is in range, and a check for undefined would cost a sixth of the time.
    register ^= littleEndianWords[index] as number;
    register = (lowHalf[register & 0xffff] as number) ^ (highHalf[register >>> 16] as number);
  }
  return ~register;
}

/** Returns the unsigned CRC-32 of the data so far. Pass 0 as `previousCrc32` for the first chunk. */
export function updateCrc32(previousCrc32: number, bytes: Uint8Array): number {
  // An Int32Array must start at a multiple of 4 bytes. It reads them in the CPU's order, little-endian on every phone.
  const alignedBytes = bytes.byteOffset % WORD_BYTES === 0 ? bytes : new Uint8Array(bytes);
  const words = new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, Math.floor(bytes.length / WORD_BYTES));
  return buf(bytes.subarray(words.byteLength), hashWords(previousCrc32, words)) >>> 0;
}
