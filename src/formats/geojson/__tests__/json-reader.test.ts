import fc from "fast-check";

import { readJson } from "../json-reader";

const checkpoint = () => Promise.resolve();
const LONG_ARRAY = JSON.stringify(Array.from({ length: 12_000 }, (_, index) => [index, '],"\\']));

it("equals JSON.parse on documents that are longer than a slice", async () => {
  await fc.assert(
    fc.asyncProperty(fc.json({ maxDepth: 2 }), fc.string(), async (json, key) => {
      const source = ` {"a": ${json}, ${JSON.stringify(key)} : [${json}, ${LONG_ARRAY} ,${json}], "__proto__": ${LONG_ARRAY}}\n`;

      expect(JSON.stringify(await readJson(source, checkpoint))).toBe(JSON.stringify(JSON.parse(source)));
    }),
    { numRuns: 15 },
  );
});

it.each([
  ["a wrong closing bracket", `[${LONG_ARRAY}}`],
  ["a missing comma", `[${LONG_ARRAY} 1]`],
  ["a missing value", `[${LONG_ARRAY},]`],
  ["a missing key", `{${LONG_ARRAY}}`],
])("refuses a long document with %s", async (_, source) => {
  await expect(readJson(source, checkpoint)).rejects.toThrow("isn't valid JSON");
});

it("reads a string of millions of escapes", async () => {
  const text = "\n".repeat(10_000_000);

  expect(await readJson(JSON.stringify(text), checkpoint)).toHaveLength(10_000_000);
});
