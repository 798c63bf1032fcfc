import type { Position } from "../geo";
import type { PermissionStatus, Unsubscribe } from "./common";

export interface LocationFix extends Position {
  /** Whole epoch milliseconds. */
  timestamp: number;
  /** As reported: negative for an invalid iOS fix, 0 when Android does not know it. */
  accuracyM: number | null;
  /** Null or negative when unknown. */
  speedMps: number | null;
  /** Height above sea level. */
  altitudeM: number | null;
}

export interface LocationAccess {
  permission: PermissionStatus;
  /** False when the system no longer shows the permission prompt, so only its settings can grant it. */
  canAskAgain: boolean;
  backgroundPermission: PermissionStatus;
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  requestPermission(): Promise<LocationAccess>;
  requestBackgroundPermission(): Promise<LocationAccess>;
  /** Shows the system's prompt or settings page for switching location services on. */
  requestServices(): Promise<void>;
  /** Delivers fixes while the app is in the foreground. */
  watchPosition(listener: (fix: LocationFix) => void): Promise<Unsubscribe>;
  /** Delivers the compass heading in degrees clockwise from true north. */
  watchHeading(listener: (headingDeg: number) => void): Promise<Unsubscribe>;
  /**
   * Starts, or resubscribes, the updates that continue in the background. Call it in the foreground only.
   * Batches go to the handler of `setBackgroundHandler`.
   */
  startBackgroundUpdates(intervalS: number): Promise<void>;
  /** Does nothing when the updates are not running. */
  stopBackgroundUpdates(): Promise<void>;
  /** The entry point calls this once at module scope, so that a process without a UI also stores fixes. */
  setBackgroundHandler(handler: (fixes: LocationFix[]) => Promise<void>): void;
}
