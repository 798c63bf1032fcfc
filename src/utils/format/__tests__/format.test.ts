import { formatDateTime, formatDayRange, formatRelativeDay } from "../dates";
import { formatDuration, formatStopwatch } from "../durations";
import { formatByteSize, formatQuantity, getArea, getLength, getTrailDistance } from "../measurements";

it.each([
  [0, "metric", "0.00 km"],
  [1609.344, "imperial", "1.00 mi"],
] as const)("formats a trail distance of %d m in %s units as %s", (distanceM, units, expected) => {
  expect(formatQuantity(getTrailDistance(distanceM, units))).toBe(expected);
});

it.each([
  [999.4, "metric", "999 m"],
  [999.6, "metric", "1.0 km"],
  [250_400, "metric", "250 km"],
  [100, "imperial", "328 ft"],
  [500, "imperial", "0.3 mi"],
] as const)("formats a length of %d m in %s units as %s", (lengthM, units, expected) => {
  expect(formatQuantity(getLength(lengthM, units))).toBe(expected);
});

it.each([
  [1, "metric", "1.00 ha"],
  [0.0004, "metric", "0.0004 ha"],
  [1, "imperial", "2.47 ac"],
] as const)("formats an area of %d ha in %s units as %s", (areaHa, units, expected) => {
  expect(formatQuantity(getArea(areaHa, units))).toBe(expected);
});

it.each([
  [1, "1 kB"],
  [2_500_000, "2.5 MB"],
  [999_900_000, "1.0 GB"],
])("formats %d bytes as %s", (byteCount, expected) => {
  expect(formatByteSize(byteCount)).toBe(expected);
});

it.each([
  [5900, "0:05"],
  [4_328_000, "1:12:08"],
])("formats a stopwatch reading of %d ms as %s", (durationMs, expected) => {
  expect(formatStopwatch(durationMs)).toBe(expected);
});

it("carries a rounded minute into the hour", () => {
  expect(formatDuration(3_590_000)).toBe("1 h 00 min");
});

it.each([
  ["2027-01-04", "2027-01-13", "4 – 13 Jan 2027"],
  ["2027-01-30", "2027-02-02", "30 Jan – 2 Feb 2027"],
  ["2026-12-30", "2027-01-02", "30 Dec 2026 – 2 Jan 2027"],
])("formats the range from %s to %s as %s", (startDay, endDay, expected) => {
  expect(formatDayRange(startDay, endDay)).toBe(expected);
});

it.each([
  ["2027-01-11", "Today"],
  ["2027-01-10", "Yesterday"],
  ["2027-01-09", "Sat 9 Jan"],
  ["2026-12-31", "Thu 31 Dec 2026"],
])("names %s as %s on 11 January 2027", (day, expected) => {
  expect(formatRelativeDay(day, "2027-01-11")).toBe(expected);
});

it("shows a time on the clock at capture, not the viewer's", () => {
  expect(formatDateTime(Date.parse("2027-01-10T20:30Z"), 660)).toBe("11 Jan 2027, 07:30");
});
