import { createPickedFile } from "@test/fakes/fake-file-picker";
import { createArchive } from "@test/import-actions";

import { readZipDirectory } from "../zip-directory-reader";
import { DamagedEntryError, streamZipEntry } from "../zip-entry-reader";

const CENTRAL_HEADER_SIGNATURE = "PK\x01\x02";

async function readDirectory(bytes: Uint8Array) {
  return readZipDirectory(await createPickedFile("a.zip", bytes).openReader(), () => Promise.resolve());
}

async function extractAll(bytes: Uint8Array, onChunk: (chunk: Uint8Array) => void = () => undefined): Promise<string> {
  const reader = await createPickedFile("a.zip", bytes).openReader();
  let text = "";
  for (const entry of (await readDirectory(bytes)).values()) {
    await streamZipEntry(
      reader,
      entry,
    )((chunk) => {
      onChunk(chunk);
      text += Buffer.from(chunk).toString("latin1");
      return Promise.resolve();
    });
  }
  return text;
}

/** Overwrites a field of the last central header. */
function patchHeader(bytes: Uint8Array, fieldOffset: number, value: number): Uint8Array {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(value, buffer.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + fieldOffset);
  return buffer;
}

function createManyEntries(entryCount: number): Uint8Array {
  return createArchive(Object.fromEntries(Array.from({ length: entryCount }, (_, index) => [`f${index}`, ""])), 0);
}

/** A stored entry "a" of `hello`, with its sizes and offset in a ZIP64 extra field and ZIP64 end records. */
function createZip64Archive(entryCount = 1n): Uint8Array {
  const archive = Buffer.from(createArchive({ a: "hello" }, 0));
  const directoryOffset = archive.indexOf(CENTRAL_HEADER_SIGNATURE);
  const header = archive.subarray(directoryOffset, -22);
  for (const offset of [20, 24, 42]) header.writeUInt32LE(0xffffffff, offset);
  header.writeUInt16LE(28, 30);
  const records = Buffer.alloc(28 + 56 + 20);
  records.writeUInt32LE(0x00180001, 0);
  records.writeBigUInt64LE(5n, 4);
  records.writeBigUInt64LE(5n, 12);
  records.writeUInt32LE(0x06064b50, 28);
  records.writeBigUInt64LE(entryCount, 28 + 32);
  records.writeBigUInt64LE(BigInt(directoryOffset), 28 + 48);
  records.writeUInt32LE(0x07064b50, 84);
  records.writeBigUInt64LE(BigInt(archive.length - 22 + 28), 84 + 8);
  return Buffer.concat([archive.subarray(0, -22), records, archive.subarray(-22).fill(0xff, 8, 20)]);
}

it.each([0, 6] as const)("reads an entry of compression level %d whose data contains ZIP signatures", async (level) => {
  const content = "a PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06 z".repeat(10_000);

  expect(await extractAll(createArchive({ a: content }, level))).toBe(content);
});

it("reads ZIP64 sizes and offsets", async () => {
  expect(await extractAll(createZip64Archive())).toBe("hello");
});

it("reads a directory that is longer than one read", async () => {
  expect((await readDirectory(createManyEntries(8000))).size).toBe(8000);
});

it("refuses more than 100,000 entries", async () => {
  await expect(readDirectory(createZip64Archive(100_001n))).rejects.toThrow("at most 100,000 files");
});

it("passes a highly compressed entry on in chunks of at most 64 KiB", async () => {
  const lengths: number[] = [];

  await extractAll(createArchive({ a: new Uint8Array(2_000_000) }), ({ length }) => lengths.push(length));

  expect(Math.max(...lengths)).toBe(65_536);
});

it("passes on no more than the declared size", async () => {
  const onChunk = jest.fn();

  await expect(
    extractAll(patchHeader(createArchive({ a: new Uint8Array(2_000_000) }), 24, 10), onChunk),
  ).rejects.toThrow(DamagedEntryError);

  expect(onChunk).not.toHaveBeenCalled();
});

it("rejects an entry that fails its CRC-32", async () => {
  await expect(extractAll(patchHeader(createArchive({ a: "hello" }), 16, 1))).rejects.toThrow(DamagedEntryError);
});

it("refuses an encrypted archive", async () => {
  await expect(readDirectory(patchHeader(createArchive({ a: "hello" }), 8, 1))).rejects.toThrow(
    "protected by a password",
  );
});

it.each(["../a", "b/../../a", "/etc/a", "C:\\a", "b\\..\\..\\a"])("refuses the entry name %s", async (name) => {
  await expect(readDirectory(createArchive({ [name]: "x" }))).rejects.toThrow("a path outside its own folder");
});
