import type { ComponentType } from "react";

import type { Clock } from "./clock";
import type { DatabaseProvider } from "./database-provider";
import type { FilePicker } from "./file-picker";
import type { FileSharer } from "./file-sharer";
import type { FileStore } from "./file-store";
import type { LocationProvider } from "./location-provider";
import type { MapRendererProps } from "./map-renderer";
import type { MemoPlayer } from "./memo-player";
import type { MemoRecorder } from "./memo-recorder";
import type { NetworkMonitor } from "./network-monitor";
import type { PhotoPicker } from "./photo-picker";
import type { SpeciesLookup } from "./species-lookup";

/** Every device capability that the app uses. An entry point creates them and passes them to `AppRoot`. */
export interface AppServices {
  appVersion: string;
  clock: Clock;
  databaseProvider: DatabaseProvider;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  fileStore: FileStore;
  locationProvider: LocationProvider;
  memoPlayer: MemoPlayer;
  memoRecorder: MemoRecorder;
  networkMonitor: NetworkMonitor;
  photoPicker: PhotoPicker;
  speciesLookup: SpeciesLookup;
  /** The map with online tiles. Null without an API key; the app then draws every map with `GridMap`. */
  MapRenderer: ComponentType<MapRendererProps> | null;
}
