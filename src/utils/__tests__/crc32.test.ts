import { createHash } from "node:crypto";
import { crc32 } from "node:zlib";

import fc from "fast-check";

import { updateCrc32 } from "../crc32";

it("gives the standard check value", () => {
  expect(updateCrc32(0, new TextEncoder().encode("123456789"))).toBe(0xcbf43926);
});

it("agrees with zlib wherever the data is split into chunks", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 300, size: "max" }), fc.nat(300), (bytes, splitIndex) => {
      const firstCrc32 = updateCrc32(0, bytes.subarray(0, splitIndex));

      expect(updateCrc32(firstCrc32, bytes.subarray(splitIndex))).toBe(crc32(bytes));
    }),
  );
});

it("agrees with zlib on 4 MB, which is enough to use every table entry", () => {
  const bytes = createHash("shake128", { outputLength: 4_000_000 }).digest();

  expect(updateCrc32(0, bytes)).toBe(crc32(bytes));
});
