import { listOfflineMaps } from "@/database/repositories/offline-map-repository";
import { createSeededDevice } from "@test/seed";

import { seedTerrainMap } from "../terrain-map";

it("stores the demo map through the app's own import", async () => {
  const { runtime } = await createSeededDevice();

  await seedTerrainMap(runtime);

  expect(await listOfflineMaps(runtime.database)).toMatchObject([
    { name: "Alder Valley topo", minZoom: 13, maxZoom: 17 },
  ]);
});
