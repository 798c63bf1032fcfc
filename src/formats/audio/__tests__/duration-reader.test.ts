import { createPickedFile } from "@test/fakes/fake-file-picker";

import { readAudioDurationS } from "../duration-reader";

async function readDurationS(bytes: Uint8Array, extension: string) {
  return readAudioDurationS(await createPickedFile("memo", bytes).openReader(), extension);
}

function createBox(tag: string, content: Buffer): Buffer {
  const header = Buffer.from(`size${tag}`);
  header.writeUInt32BE(content.length + 8);
  return Buffer.concat([header, content]);
}

it("reads the duration of an M4A whose header follows its data", async () => {
  const movieHeader = Buffer.alloc(100);
  movieHeader.writeUInt32BE(1000, 12);
  movieHeader.writeUInt32BE(5500, 16);
  const file = Buffer.concat([createBox("mdat", Buffer.alloc(500)), createBox("moov", createBox("mvhd", movieHeader))]);

  expect(await readDurationS(file, "m4a")).toBe(5.5);
});

it("reads the duration of a WAV", async () => {
  const file = Buffer.alloc(44 + 16_000);
  file.write("fmt ", 12);
  file.writeUInt32LE(16, 16);
  file.writeUInt32LE(8000, 28);
  file.write("data", 36);
  file.writeUInt32LE(16_000, 40);

  expect(await readDurationS(file, "wav")).toBe(2);
});

it.each(["m4a", "wav", "mp3"])("returns null for a file of zeros named .%s", async (extension) => {
  expect(await readDurationS(new Uint8Array(2000), extension)).toBeNull();
});
