import fc from "fast-check";

import { getDistanceM } from "../../geo/distance";
import { formatPosition } from "../format-position";
import { parsePosition } from "../parse-position";

it.each([
  "-12.5, 14.25",
  "-12.5,14.25",
  "-12.5 14.25",
  "-12.5\t14.25\n",
  "(-12.5, 14.25)",
  "-12,5 14,25",
  "-12,5, 14,25",
  "-12,5,14,25",
  "-12,5;14,25",
  "12°30'S 14°15'E",
  "12°30'S14°15'E",
  "12° 30' S, 14,25° E",
  "S 12 30 E 14 15",
  "14°15'E 12°30'S",
  "-12 30 0 14 15 0",
  "-12 30,14 15",
])("reads the pair %j", (text) => {
  expect(parsePosition(text)).toEqual({ lat: -12.5, lon: 14.25 });
});

it.each([
  "56H 334901 6252289",
  "56 h 334901mE 6252289mN",
  "56S 334900,6 6252288,8",
  "56H LH 34900 52288",
  "56hlh3490052288",
])("reads the grid reference %s", (text) => {
  expect(getDistanceM(parsePosition(text), { lat: -33.8568, lon: 151.2153 })).toBeLessThan(1);
});

it("reads a short MGRS reference as the centre of its square", () => {
  expect(getDistanceM(parsePosition("56H LH 34 52"), parsePosition("56H 334500 6252500"))).toBeLessThan(1);
});

it.each([
  ["45,5", "The comma could be a decimal mark or separate two values"],
  ["45,5,14", "The comma could be a decimal mark or separate two values"],
  ["45 30 14", "It isn't clear where the latitude ends"],
  ["12.5N 14.3N", "A longitude takes E or W"],
  ["151.2, -33.8", /between/],
  ["33S 500000 4150341", "Write 33N for north or 33F for south"],
  ["33K 450058 5068940", "That position is not in band K"],
  ["61T 450058 5068940", "The zone must be between 1 and 60"],
  ["33T 5068940 450058", "The easting must be between 100000 and 900000"],
  ["33N 450058 9900000", "That northing is outside the UTM grid"],
  ["33T VL 5005 868940", "The easting and the northing need the same number of digits"],
  ["33T VL 500586894", "The easting and the northing need the same number of digits"],
  ["33T AL 50058 68940", "Zone 33 has no square AL"],
  ["33T VA 50058 68940", "That position is not in band T"],
])("refuses %s with its cause", (text, expectedMessage) => {
  expect(() => parsePosition(text)).toThrow(expectedMessage);
});

it.each([
  { region: "band S, north of the equator", position: { lat: 37.5, lon: 15 } },
  { region: "the southern latitudes with the same northing", position: { lat: -52.8, lon: 15 } },
])("reads back the UTM reference that it writes for $region", ({ position }) => {
  expect(getDistanceM(parsePosition(formatPosition(position, "utm")), position)).toBeLessThan(1);
});

it.each(["decimal", "dms", "utm", "mgrs"] as const)("reads any position back from %s to within 1 m", (format) => {
  const createAngleArbitrary = (limit: number) =>
    fc.oneof(
      fc.double({ min: -limit, max: limit, noNaN: true }),
      fc.integer({ min: -limit, max: limit }),
      fc.noBias(fc.integer({ min: -limit * 1e7, max: limit * 1e7 })).map((value) => value / 1e7),
    );
  fc.assert(
    fc.property(fc.record({ lat: createAngleArbitrary(90), lon: createAngleArbitrary(180) }), (position) => {
      expect(getDistanceM(parsePosition(formatPosition(position, format)), position)).toBeLessThan(1);
    }),
    { numRuns: 3000 },
  );
});
