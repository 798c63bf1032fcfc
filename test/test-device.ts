import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { AppServices } from "@/data/services/app-services";
import { openRuntime, type AppRuntime } from "@/services/app-runtime";
import { registerLocationHandler } from "@/services/register-location-handler";

import { FakeClock } from "./fakes/fake-clock";
import { FakeDisk } from "./fakes/fake-disk";
import { FakeFilePicker } from "./fakes/fake-file-picker";
import { FakeFileSharer } from "./fakes/fake-file-sharer";
import { FakeLocationProvider } from "./fakes/fake-location-provider";
import { FakeMemoPlayer } from "./fakes/fake-memo-player";
import { FakeMemoRecorder } from "./fakes/fake-memo-recorder";
import { FakeNetworkMonitor } from "./fakes/fake-network-monitor";
import { FakePhotoPicker } from "./fakes/fake-photo-picker";
import { FakeSpeciesLookup } from "./fakes/fake-species-lookup";
import { NodeDatabaseProvider } from "./fakes/node-database-provider";
import { NodeFileStore } from "./fakes/node-file-store";

const createdDevices: TestDevice[] = [];

/** One app process on a phone made of fakes, with real SQLite and real files in `rootDirectory`. */
export class TestDevice implements AppServices {
  readonly appVersion = "1.2.3";
  readonly disk = new FakeDisk();
  readonly databaseProvider: NodeDatabaseProvider;
  readonly fileStore: NodeFileStore;
  readonly filePicker = new FakeFilePicker();
  readonly fileSharer = new FakeFileSharer();
  readonly locationProvider = new FakeLocationProvider();
  readonly memoPlayer = new FakeMemoPlayer();
  readonly memoRecorder: FakeMemoRecorder;
  readonly networkMonitor = new FakeNetworkMonitor();
  readonly photoPicker: FakePhotoPicker;
  readonly speciesLookup = new FakeSpeciesLookup();
  MapRenderer: AppServices["MapRenderer"] = null;

  constructor(
    readonly rootDirectory = mkdtempSync(join(tmpdir(), "fieldfare-")),
    readonly clock = new FakeClock(),
  ) {
    this.databaseProvider = new NodeDatabaseProvider(rootDirectory, this.disk);
    this.fileStore = new NodeFileStore(rootDirectory, this.disk);
    this.memoRecorder = new FakeMemoRecorder(this.fileStore, clock);
    this.photoPicker = new FakePhotoPicker(this.fileStore);
    registerLocationHandler(this);
    createdDevices.push(this);
  }

  openRuntime(): Promise<AppRuntime> {
    return openRuntime(this);
  }

  /** Kills this process and returns the next one: only the stored data, the clock and the permissions carry over. */
  relaunch(): TestDevice {
    this.databaseProvider.closeAll();
    const device = new TestDevice(this.rootDirectory, this.clock);
    device.locationProvider.access = this.locationProvider.access;
    device.MapRenderer = this.MapRenderer;
    return device;
  }
}

/** Closes the databases and deletes the root directories of all devices. */
export function disposeTestDevices(): void {
  for (const device of createdDevices.splice(0)) {
    device.databaseProvider.closeAll();
    rmSync(device.rootDirectory, { recursive: true, force: true });
  }
}
