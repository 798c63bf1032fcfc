import { File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

import { deviceDatabaseProvider } from "../device-database-provider";

const mockDatabase = { getAllAsync: jest.fn(), execAsync: jest.fn(), closeAsync: jest.fn() };
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn(() => Promise.resolve(mockDatabase)) }));

beforeAll(() => new File(Paths.document, "maps/valley.mbtiles").create({ intermediates: true }));

it("opens the app's database in expo-sqlite's default directory, on a connection of its own", async () => {
  await deviceDatabaseProvider.open();

  expect(openDatabaseAsync).toHaveBeenCalledWith("fieldfare.db", { useNewConnection: true });
});

it("binds query parameters instead of writing them into the SQL", async () => {
  const connection = await deviceDatabaseProvider.open();

  await connection.query("SELECT ?, ?", ["'; --", null]);

  expect(mockDatabase.getAllAsync).toHaveBeenCalledWith("SELECT ?, ?", ["'; --", null]);
});

it("opens a stored file by its name and its directory's URI", async () => {
  await deviceDatabaseProvider.openReadOnly("maps/valley.mbtiles");

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    "valley.mbtiles",
    { useNewConnection: true },
    expect.stringMatching(/^file:\/\/\/mock\/document\/maps\/?$/),
  );
});

it("forbids writes on a read-only connection", async () => {
  await deviceDatabaseProvider.openReadOnly("maps/valley.mbtiles");

  expect(mockDatabase.execAsync).toHaveBeenCalledWith(expect.stringContaining("PRAGMA query_only=ON"));
});

it("closes a read-only connection whose pragmas fail", async () => {
  mockDatabase.execAsync.mockRejectedValueOnce(new Error("file is not a database"));

  await expect(deviceDatabaseProvider.openReadOnly("maps/valley.mbtiles")).rejects.toThrow("not a database");

  expect(mockDatabase.closeAsync).toHaveBeenCalledTimes(1);
});

it("does not create a missing file when asked to read it", async () => {
  await expect(deviceDatabaseProvider.openReadOnly("maps/missing.mbtiles")).rejects.toThrow("existing file");

  expect(openDatabaseAsync).not.toHaveBeenCalled();
});
