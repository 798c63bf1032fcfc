import { CompiledQuery } from "kysely";

import type { AppServices } from "@/data/services/app-services";
import { openRuntime } from "@/services/app-runtime";
import type { AdjustableClock } from "@dev/fakes/adjustable-clock";
import type { GpsSimulator } from "@dev/fakes/gps-simulator";
import { parseGpxTrack } from "@dev/fakes/parse-gpx-track";
import type { SimulatedLocationProvider } from "@dev/fakes/simulated-location-provider";

import { writeQueryParameters, type OptionStore } from "./option-store";
import type { PreviewControl } from "./preview-control";
import { getStoredDataset, invalidateStoredDataset } from "./stored-dataset";

const EAST_DEG = 90;

interface SimulatedPhone {
  services: AppServices;
  options: OptionStore;
  clock: AdjustableClock;
  gps: GpsSimulator;
  locationProvider: SimulatedLocationProvider;
}

export function createPreviewControl(phone: SimulatedPhone): PreviewControl {
  const { services, options, clock, gps, locationProvider } = phone;
  return {
    getStatus: () => ({
      options: options.current,
      dataset: getStoredDataset(),
      now: clock.now(),
      position: gps.position,
      isBackgroundRunning: locationProvider.isBackgroundRunning,
      replayProgress: gps.scriptProgress,
    }),
    setOptions(changes) {
      options.update(changes);
      // On a phone, permissions change in the system settings, and the app checks them when it becomes active again.
      if (changes.location ?? changes.backgroundLocation) document.dispatchEvent(new Event("visibilitychange"));
    },
    resetData(dataset) {
      invalidateStoredDataset();
      writeQueryParameters({ dataset });
      location.reload();
    },
    walk: (distanceM, bearingDeg = EAST_DEG) => gps.walk(distanceM, bearingDeg),
    stand: (durationS) => gps.stand(durationS),
    moveTo: (position) => gps.stand(1, position),
    async replayGpx(gpxText) {
      const points = parseGpxTrack(gpxText);
      if (points.length === 0) throw new RangeError("gpxText must have a trkpt element with a time, received none");
      options.update({ movement: "stand" });
      await gps.replayTrack(points);
    },
    advanceClock: (durationS) => clock.advance(durationS * 1000),
    listFiles: (directoryPath) => services.fileStore.listFiles(directoryPath),
    async queryDatabase(sql, parameters) {
      const { database } = await openRuntime(services);
      return (await database.executeQuery<Record<string, unknown>>(CompiledQuery.raw(sql, parameters))).rows;
    },
  };
}
