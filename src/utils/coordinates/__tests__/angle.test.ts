import fc from "fast-check";

import { UserFacingError } from "@/data/user-facing-error";

import { parseAngle } from "../angle";

it.each([
  ["-12,5", -12.5],
  ["12°30'S", -12.5],
  ["−12.5", -12.5],
  ["s 12 30", -12.5],
  ["12º 30’ 00” S", -12.5],
  ["12°30′00″S", -12.5],
  ["12:30:00", 12.5],
  ["12 30,0 N", 12.5],
  ["-0°30'", -0.5],
  [" 10 ", 10],
  ["90", 90],
])("reads the latitude %s as %d", (text, expectedLat) => {
  expect(parseAngle(text, "lat")).toBe(expectedLat);
});

it.each([
  ["91", /between/],
  ["90°00'01\"N", /between/],
  ["12°60'", "Minutes and seconds must be below 60"],
  ["-12.5 S", "Use a sign or a letter for the hemisphere, not both"],
  ["12.5 E", "A latitude takes N or S"],
  ["N 12 S", "Enter one value"],
  ["12.5°30'", "Enter one value"],
  ["12.30.15", "Enter one value"],
  ['12°15"', "Enter one value"],
  ["12-30", "Enter one value"],
  ["1e1", "Enter one value"],
  ["NaN", "Enter one value"],
])("refuses the latitude %s with its cause", (text, expectedMessage) => {
  expect(() => parseAngle(text, "lat")).toThrow(expectedMessage);
});

it("refuses a longitude with a latitude's hemisphere", () => {
  expect(() => parseAngle("14.3 N", "lon")).toThrow("A longitude takes E or W");
});

it("returns a valid latitude or a refusal for any text", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."0123456789 .,:-°'\"NSE"), maxLength: 8 });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      try {
        return Math.abs(parseAngle(text, "lat")) <= 90;
      } catch (error) {
        return error instanceof UserFacingError;
      }
    }),
    { numRuns: 3000 },
  );
});
