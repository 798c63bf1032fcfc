import fc from "fast-check";

import { TileCache } from "../tile-cache";

it("evicts the least recently used tile", () => {
  const cache = new TileCache(2500);
  cache.set("first", "a");
  cache.set("second", "b");
  cache.get("first");

  cache.set("third", "c");

  expect(["first", "second", "third"].map((key) => cache.get(key))).toEqual(["a", undefined, "c"]);
});

it("never exceeds its size limit", () => {
  const entryArbitrary = fc.tuple(
    fc.nat(20).map(String),
    fc.option(fc.nat(12_000).map((length) => "x".repeat(length))),
  );
  fc.assert(
    fc.property(fc.array(entryArbitrary, { size: "medium" }), (entries) => {
      const cache = new TileCache(10_000);
      entries.forEach((entry) => cache.set(...entry));
      const keys = [...new Set(entries.map(([key]) => key))];
      expect(keys.map((key) => cache.get(key)).join("").length).toBeLessThanOrEqual(10_000);
    }),
  );
});
