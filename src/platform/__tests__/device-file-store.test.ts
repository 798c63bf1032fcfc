import { Directory, File, Paths } from "expo-file-system";
import { deleteAsync } from "expo-file-system/legacy";

import { deviceFileStore } from "../device-file-store";

// jest-expo replaces the native module with the in-memory one that expo-file-system publishes.

async function writeFile(path: string, ...chunks: number[][]) {
  const writer = await deviceFileStore.openWriter(path);
  for (const chunk of chunks) await writer.write(Uint8Array.from(chunk));
  await writer.close();
}

async function readRange(path: string, offset = 0, length = 100) {
  const reader = await deviceFileStore.openReader(path);
  return [...(await reader.read(offset, length))];
}

// The in-memory module lacks the legacy functions.
jest.mocked(deleteAsync).mockImplementation((uri, options) => {
  const entry = [new Directory(uri), new File(uri)].find(({ exists }) => exists);
  entry?.delete();
  return entry || options?.idempotent ? Promise.resolve() : Promise.reject(new Error(`${uri} does not exist`));
});

afterEach(() => {
  for (const entry of new Directory(Paths.document).list()) entry.delete();
});

it("appends chunks to a file in a directory that did not exist", async () => {
  await writeFile("exports/a/data.bin", [1, 2], [3]);

  expect(await readRange("exports/a/data.bin")).toEqual([1, 2, 3]);
});

it("truncates an existing file", async () => {
  await writeFile("tmp/data.bin", [1, 2, 3]);

  await writeFile("tmp/data.bin", [9]);

  expect(await readRange("tmp/data.bin")).toEqual([9]);
});

it.each([
  { offset: 1, length: 2, expected: [2, 3] },
  { offset: 3, length: 10, expected: [4] },
  { offset: 9, length: 1, expected: [] },
])("reads $expected at offset $offset with length $length", async ({ offset, length, expected }) => {
  await writeFile("tmp/data.bin", [1, 2, 3, 4]);

  expect(await readRange("tmp/data.bin", offset, length)).toEqual(expected);
});

it.each([-1, 0.5, NaN])("rejects the offset %s before it reaches native code", async (offset) => {
  await writeFile("tmp/data.bin", [1]);

  await expect(readRange("tmp/data.bin", offset)).rejects.toThrow(RangeError);
});

it("rejects a reader for a missing file", async () => {
  await expect(deviceFileStore.openReader("tmp/missing.bin")).rejects.toThrow("does not exist");
});

it("reports the size and modification time of a file", async () => {
  await writeFile("media/photo.jpg", [1, 2]);

  expect(await deviceFileStore.getInfo("media/photo.jpg")).toEqual({
    path: "media/photo.jpg",
    byteSize: 2,
    modifiedAt: expect.any(Number),
  });
});

it("has no file information for a directory", async () => {
  await writeFile("media/photo.jpg", [1]);

  expect(await deviceFileStore.getInfo("media")).toBeNull();
});

it("lists files recursively by their unescaped relative paths", async () => {
  await writeFile("exports/a/Río [1] 100%.kml", [1]);
  await writeFile("exports/b.zip", [1]);

  const files = await deviceFileStore.listFiles("exports");

  expect(files.map(({ path }) => path).sort()).toEqual(["exports/a/Río [1] 100%.kml", "exports/b.zip"]);
});

it("lists no files in a missing directory", async () => {
  expect(await deviceFileStore.listFiles("missing")).toEqual([]);
});

it("escapes the characters that Android's URI parser rejects", () => {
  expect(deviceFileStore.getUri("exports/[a|b] #1?.kml")).toBe(
    "file:///mock/document/exports/%5Ba%7Cb%5D%20%231%3F.kml",
  );
});

it("moves a file into a new directory", async () => {
  await writeFile("tmp/photo.jpg", [7]);

  await deviceFileStore.move("tmp/photo.jpg", "media/new/photo.jpg");

  expect(await readRange("media/new/photo.jpg")).toEqual([7]);
  expect(await deviceFileStore.getInfo("tmp/photo.jpg")).toBeNull();
});

it("replaces the target of a move", async () => {
  await writeFile("tmp/new.zip", [2]);
  await writeFile("exports/old.zip", [1]);

  await deviceFileStore.move("tmp/new.zip", "exports/old.zip");

  expect(await readRange("exports/old.zip")).toEqual([2]);
});

it.each(["exports/a", "exports/a/data.bin"])("deletes %s", async (path) => {
  await writeFile("exports/a/data.bin", [1]);

  await deviceFileStore.delete(path);

  expect(await deviceFileStore.listFiles("exports")).toEqual([]);
});

it("accepts the deletion of a missing path", async () => {
  await expect(deviceFileStore.delete("media/missing.jpg")).resolves.toBeUndefined();
});

it.each(["", ".", "/media", "media/", "media/..", "../cache"])('refuses to delete "%s"', async (path) => {
  await expect(deviceFileStore.delete(path)).rejects.toThrow(RangeError);
});

it("reports the free space of the disk", async () => {
  expect(await deviceFileStore.getFreeBytes()).toBe(500_000_000);
});
