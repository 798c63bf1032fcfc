import { createEntry, editEntry, readEntry } from "../position-entry";

const POSITION = { lat: 45.772183456, lon: 14.357654321 };

it.each(["decimal", "dms", "utm", "mgrs"] as const)("keeps the exact position of an unedited %s entry", (format) => {
  expect(readEntry(createEntry(POSITION, format)).position).toEqual(POSITION);
});

it("keeps the exact longitude when only the latitude is edited", () => {
  const entry = editEntry(createEntry(POSITION, "decimal"), "lat", "-12,5");

  expect(readEntry(entry).position).toEqual({ lat: -12.5, lon: 14.357654321 });
});

it("fills both fields from a pasted pair", () => {
  const entry = editEntry(createEntry(POSITION, "decimal"), "lon", "10, 20");

  expect(entry.texts).toMatchObject({ lat: "10.00000", lon: "20.00000" });
});

it("leaves the fields alone while a pair is typed key by key", () => {
  const entry = editEntry(editEntry(createEntry(null, "decimal"), "lat", "10.5, "), "lat", "10.5, 2");

  expect(entry.texts).toMatchObject({ lat: "10.5, 2", lon: "" });
});

it("leaves the longitude alone when a backspace makes the latitude read as a pair", () => {
  const entry = editEntry(editEntry(createEntry(POSITION, "dms"), "lat", "45 46 19 8x"), "lat", "45 46 19 8");

  expect(entry.texts).toMatchObject({ lat: "45 46 19 8", lon: "14°21'27.56\"E" });
});

it("reads degrees and minutes in one field as one angle, not as a pair", () => {
  const entry = editEntry(createEntry(POSITION, "dms"), "lat", "12 30");

  expect(readEntry(entry).position).toEqual({ lat: 12.5, lon: 14.357654321 });
});

it("reads pasted degrees in a grid reference field", () => {
  const entry = editEntry(createEntry(null, "utm"), "reference", "10.5, 20.5");

  expect(readEntry(entry).position).toEqual({ lat: 10.5, lon: 20.5 });
});

it("does not read the digits of a reference without its zone as degrees", () => {
  const entry = editEntry(createEntry(null, "mgrs"), "reference", "50 68");

  expect(readEntry(entry).position).toBeNull();
});

it("does not read an empty field as zero", () => {
  const entry = editEntry(createEntry(POSITION, "decimal"), "lon", " ");

  expect(readEntry(entry)).toEqual({ position: null, problems: { lon: "This can't be empty" } });
});

it("keeps a polar position in a grid format", () => {
  expect(readEntry(createEntry({ lat: 88, lon: 10 }, "mgrs")).position).toEqual({ lat: 88, lon: 10 });
});
