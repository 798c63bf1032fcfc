import { systemClock } from "../system-clock";

it.each([
  { minutesWest: -660, expected: 660 },
  { minutesWest: 480, expected: -480 },
  { minutesWest: 0, expected: 0 },
])("reports $expected minutes east for getTimezoneOffset $minutesWest", ({ minutesWest, expected }) => {
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValueOnce(minutesWest);

  expect(systemClock.getUtcOffsetMin(0)).toBe(expected);
});
