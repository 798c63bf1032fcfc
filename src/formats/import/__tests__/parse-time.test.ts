import { parsePointTime, parseTime } from "../parse-time";

it.each([
  ["2026-05-14", "2026-05-14T00:00:00Z", null],
  ["2026/5/14 9:41", "2026-05-14T09:41:00Z", null],
  ["20260514", "2026-05-14T00:00:00Z", null],
  ["2026-05-14T09:41:07.8Z", "2026-05-14T09:41:07.800Z", "utc"],
  ["2026-05-14 09:41:07 +05:30", "2026-05-14T09:41:07Z", 330],
  ["2026/05/14 09:41:07-03", "2026-05-14T09:41:07Z", -180],
  ["14 May 2026, 12:05 am", "2026-05-14T00:05:00Z", null],
  ["05-AUG-10 16:58:37", "2010-08-05T16:58:37Z", null],
  ["Thursday, May 14, 2026", "2026-05-14T00:00:00Z", null],
  ["05/05/2026", "2026-05-05T00:00:00Z", null],
  ["1778751660", "2026-05-14T09:41:00Z", "utc"],
  ["1778751660000", "2026-05-14T09:41:00Z", "utc"],
])("reads %s", (text, wallClock, zone) => {
  expect(parseTime(text)).toEqual({ wallClockMs: Date.parse(wallClock), zone });
});

it.each([
  "2026-02-30",
  "2026-13-01",
  "2026-05-14 25:00",
  "2026-05-14 09:41 EST",
  "14 Mayo 2026",
  "46156",
  "09:41",
  "03/04/2026",
])("does not guess at %s", (text) => {
  expect(parseTime(text)).toBeNull();
});

it.each([
  ["2026-05-14T09:41:00Z", 1778751660000],
  [" 2026-05-14T11:41:00+02:00\n", 1778751660000],
  ["2026-02-30T09:41:00Z", NaN],
  ["", null],
])("reads the point time %j as %p", (text, expected) => {
  expect(parsePointTime(text)).toBe(expected);
});
