import { getAttribute } from "../xml-element";
import { readXml } from "../xml-reader";

async function readRoot(source: string) {
  const [root] = (await readXml(source, () => Promise.resolve())).children;
  if (!root) throw new Error(`source must have a root element, received ${source}`);
  return root;
}

it.each([
  ["entities", "<a>&lt;&#241;&#x1F9A6;&amp;amp;</a>", "<ñ🦦&amp;"],
  ["a bare ampersand", "<a>R&D &unknown;</a>", "R&D &unknown;"],
  ["CDATA", "<a>x<![CDATA[<b>&amp;]]>y</a>", "x<b>&amp;y"],
  ["a comment", "<a>x<!-- <b> -->y</a>", "xy"],
  ["a prolog", '\n<?xml version="1.0"?><!DOCTYPE a><a>x</a>', "x"],
  ["an undeclared prefix", "<p:a>x</p:a >", "x"],
  ["unescaped HTML in a description", "<desc>x<br>y < 3</desc>", "x<br>y < 3"],
])("reads text with %s", async (_, source, expectedText) => {
  expect((await readRoot(source)).text).toBe(expectedText);
});

it("reads an attribute whose neighbour contains its name and an angle bracket", async () => {
  expect(getAttribute(await readRoot(`<a note=' lat="1" >' lat="2"/>`), "lat")).toBe("2");
});

it.each([
  ["a mismatched end tag", "<a>\n<b></c></a>", "damaged at line 2"],
  ["a name that lacks its end tag", "<a><name>x</a>\n<a><name>y</name></a>", "damaged at line 1"],
  ["an unclosed root", "<a><b/>", "ends too early"],
  ["an unclosed tag", '<a><b c="', "ends too early"],
])("refuses %s", async (_, source, message) => {
  await expect(readRoot(source)).rejects.toThrow(message);
});
