import fc from "fast-check";

import { chunkArray } from "@/utils/chunk-array";

import { readText } from "../text-reader";

function readInChunks(bytes: Uint8Array, chunkLength: number): Promise<string> {
  return readText(
    async (onChunk) => {
      for (const chunk of chunkArray([...bytes], chunkLength)) await onChunk(Uint8Array.from(chunk));
    },
    bytes.length,
    () => Promise.resolve(),
  );
}

it("decodes the same text wherever the chunks split characters and line endings", async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 12 }), async (chunkLength) => {
      expect(await readInChunks(Buffer.from("\uFEFFRío\r\n🦦\r\r\n水\n"), chunkLength)).toBe("Río\n🦦\n\n水\n");
    }),
  );
});

it.each([3, 7, 100])("names the row of an invalid byte with chunks of %d bytes", async (chunkLength) => {
  const bytes = Buffer.concat([Buffer.from("a\n水水水\r\nb\rc"), Buffer.from([0xff])]);

  await expect(readInChunks(bytes, chunkLength)).rejects.toThrow("row 4 isn't UTF-8");
});
