import { formatPosition } from "../format-position";

const SYDNEY = { lat: -33.8568, lon: 151.2153 };

it.each([
  ["decimal", "-33.85680, 151.21530"],
  ["dms", "33°51'24.48\"S 151°12'55.08\"E"],
  ["utm", "56H 334901 6252289"],
  ["mgrs", "56H LH 34900 52288"],
] as const)("writes a position as %s", (format, expectedText) => {
  expect(formatPosition(SYDNEY, format)).toBe(expectedText);
});

it("carries rounded seconds into the degrees", () => {
  expect(formatPosition({ lat: 45.9999999, lon: -4.5 }, "dms")).toBe("46°00'00.00\"N 4°30'00.00\"W");
});

it("writes no negative zero", () => {
  expect(formatPosition({ lat: -1e-7, lon: 0 }, "decimal")).toBe("0.00000, 0.00000");
});

it.each([
  ["utm", 84, "84.00000, 10.00000"],
  ["mgrs", 90, "90.00000, 10.00000"],
  ["mgrs", -80.5, "-80.50000, 10.00000"],
] as const)("replaces %s with decimal degrees at the polar latitude %d", (format, lat, expectedText) => {
  expect(formatPosition({ lat, lon: 10 }, format)).toBe(expectedText);
});

it("writes UTM band S as N, because S also means south", () => {
  expect(formatPosition({ lat: 37.5, lon: 15 }, "utm")).toBe("33N 500000 4150341");
});

it("puts 180° E in zone 1", () => {
  expect(formatPosition({ lat: 0, lon: 180 }, "utm")).toBe("1N 166021 0");
});
