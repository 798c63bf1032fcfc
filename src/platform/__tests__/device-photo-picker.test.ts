import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { deviceFileStore } from "../device-file-store";
import { devicePhotoPicker } from "../media/device-photo-picker";

jest.mock("expo-image-picker", () => jest.createMockFromModule("expo-image-picker"));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
}));

const nativePicker = jest.mocked(ImagePicker);

const mockImage = {
  release: jest.fn(),
  saveAsync: jest.fn(() => {
    const file = new File(Paths.cache, "encoded.jpg");
    file.write("JPEG");
    return Promise.resolve({ uri: file.uri, width: 3000, height: 4000 });
  }),
};
const mockContext = { release: jest.fn(), renderAsync: () => Promise.resolve(mockImage) };

function createPickerResult(...names: string[]): ImagePicker.ImagePickerSuccessResult {
  const assets = names.map((name) => {
    const file = new File(Paths.cache, name);
    file.write("HEIC original");
    return { uri: file.uri, width: 4000, height: 3000 };
  });
  return { canceled: false, assets };
}

beforeEach(() => {
  nativePicker.launchCameraAsync.mockResolvedValue(createPickerResult("camera.heic"));
  nativePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult("a.heic", "b.heic", "c.heic"));
});

async function takePhoto(): Promise<string> {
  const [originalPath = ""] = await devicePhotoPicker.pickPhotos("camera", 1);
  return originalPath;
}

function readFile(path: string): Promise<string> {
  return new File(deviceFileStore.getUri(path)).text();
}

it("returns the original in the temporary directory without decoding it", async () => {
  const originalPath = await takePhoto();

  expect(originalPath).toMatch(/^tmp\/.+\.heic$/);
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

it("re-encodes a photo as JPEG", async () => {
  const originalPath = await takePhoto();

  await devicePhotoPicker.encodeJpeg(originalPath);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(deviceFileStore.getUri(originalPath));
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});

it("returns the re-encoded file in the temporary directory, with its upright size", async () => {
  const photo = await devicePhotoPicker.encodeJpeg(await takePhoto());

  expect(photo).toEqual({ path: expect.stringMatching(/^tmp\/.+\.jpg$/), width: 3000, height: 4000 });
  expect(await readFile(photo.path)).toBe("JPEG");
});

it("keeps the original of a re-encoded photo", async () => {
  const originalPath = await takePhoto();

  await devicePhotoPicker.encodeJpeg(originalPath);

  expect(await readFile(originalPath)).toBe("HEIC original");
});

it("leaves no copy in the cache directory", async () => {
  await devicePhotoPicker.pickPhotos("gallery", 3);

  expect(Paths.cache.list().map(({ name }) => name)).toEqual(["camera.heic"]);
});

it("releases the decoded image when saving fails", async () => {
  mockImage.saveAsync.mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(devicePhotoPicker.encodeJpeg(await takePhoto())).rejects.toThrow("ENOSPC");

  expect(mockImage.release).toHaveBeenCalledTimes(1);
  expect(mockContext.release).toHaveBeenCalledTimes(1);
});

it("limits the gallery's selection to maxCount", async () => {
  await devicePhotoPicker.pickPhotos("gallery", 2);

  expect(nativePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 2 }),
  );
});

it("returns at most maxCount photos when the gallery ignores the limit", async () => {
  expect(await devicePhotoPicker.pickPhotos("gallery", 2)).toHaveLength(2);
});

it("rejects maxCount 0, which the gallery would read as unlimited", async () => {
  await expect(devicePhotoPicker.pickPhotos("gallery", 0)).rejects.toThrow(RangeError);
});

it("returns no photos when the user cancels", async () => {
  nativePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickPhotos("camera", 1)).toEqual([]);
});

it("asks for no permission to open the gallery", async () => {
  expect(await devicePhotoPicker.requestPermission("gallery")).toBe("granted");
  expect(nativePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it("reports a denied camera permission", async () => {
  const response = { status: ImagePicker.PermissionStatus.DENIED, granted: false, canAskAgain: false };
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ ...response, expires: "never" });

  expect(await devicePhotoPicker.requestPermission("camera")).toBe("denied");
});

it("recovers the photo that was taken after Android had killed the app", async () => {
  nativePicker.getPendingResultAsync.mockResolvedValue(createPickerResult("pending.jpg"));

  expect(await devicePhotoPicker.recoverPendingPhotos()).toHaveLength(1);
});

it("recovers nothing after an ordinary start", async () => {
  nativePicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await devicePhotoPicker.recoverPendingPhotos()).toEqual([]);
});
