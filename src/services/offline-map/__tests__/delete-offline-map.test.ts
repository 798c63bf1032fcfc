import { getSettings } from "@/database/repositories/settings-repository";
import { createPickedFile } from "@test/fakes/fake-file-picker";
import { buildMbtiles } from "@test/offline-map-builders";
import { createSeededDevice } from "@test/seed";

import { deleteOfflineMap, deleteOrphanMapFiles } from "../delete-offline-map";
import { importOfflineMap } from "../import-offline-map";

async function createDeviceWithMap() {
  const { device, runtime } = await createSeededDevice();
  const offlineMap = await importOfflineMap(runtime, createPickedFile("valley.mbtiles", buildMbtiles()));
  return { device, runtime, offlineMap };
}

it("deletes the file with the map", async () => {
  const { runtime, offlineMap } = await createDeviceWithMap();

  await deleteOfflineMap(runtime, offlineMap);

  expect(await runtime.fileStore.listFiles("maps")).toEqual([]);
});

it("stops using a deleted map as the base map", async () => {
  const { runtime, offlineMap } = await createDeviceWithMap();

  await deleteOfflineMap(runtime, offlineMap);

  expect(await getSettings(runtime.database)).toMatchObject({ offlineMapId: null });
});

it("removes only the partial copy that a killed import left", async () => {
  const { device, runtime, offlineMap } = await createDeviceWithMap();
  device.fileStore.writeFile("maps/partial.mbtiles", "SQLite format 3");

  await deleteOrphanMapFiles(runtime);

  expect(await runtime.fileStore.listFiles("maps")).toMatchObject([{ path: offlineMap.filePath }]);
});
