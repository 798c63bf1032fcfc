import { exportExpedition } from "@/services/export/export-expedition";
import { seedSyntheticExpedition, SYNTHETIC_SHAPES } from "@dev/demo/seed-synthetic-expedition";

import { createSeededDevice } from "../seed";

export const STORED_SHAPE = {
  ...SYNTHETIC_SHAPES.typical,
  trailCount: 2,
  pointCount: 5000,
  logCount: 450,
  zoneCount: 10,
  photoCount: 12,
  photoByteSize: 0,
};

/** Outside the media directory, so it also shows that the orphan clean-up leaves other files alone. */
export const BACKUP_PATH = "documents/backup.zip";

/** Stores one empty expedition, two of `STORED_SHAPE` and a backup. Returns the directory that each run copies. */
export async function createTemplateDirectory(): Promise<string> {
  const { device, runtime } = await createSeededDevice();
  await seedSyntheticExpedition(runtime, STORED_SHAPE);
  const expeditionId = await seedSyntheticExpedition(runtime, STORED_SHAPE);
  const { path } = await exportExpedition(runtime, { expeditionId, selection: null, format: "zip" });
  await device.fileStore.move(path, BACKUP_PATH);
  device.databaseProvider.closeAll();
  return device.rootDirectory;
}
