import type { Unsubscribe } from "./common";

export interface NetworkMonitor {
  /** True while the state is unknown. */
  isOnline(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}
