import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

import { deviceFilePicker } from "../device-file-picker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const cachedCopy = new File(Paths.cache, "8f2c");

function pickGpxFile() {
  cachedCopy.write("<gpx/>");
  const asset = { uri: cachedCopy.uri, name: "Ridge walk.gpx", lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return deviceFilePicker.pickFile();
}

it("returns the display name and the size of the picked file", async () => {
  expect(await pickGpxFile()).toMatchObject({ name: "Ridge walk.gpx", byteSize: 6 });
});

it("reads a range of the picked file", async () => {
  const reader = await (await pickGpxFile())?.openReader();

  expect(new TextDecoder().decode(await reader?.read(1, 3))).toBe("gpx");
});

it("deletes the cached copy on release", async () => {
  await (await pickGpxFile())?.release();

  expect(cachedCopy.exists).toBe(false);
});

it("returns null when the user cancels", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFilePicker.pickFile()).toBeNull();
});
