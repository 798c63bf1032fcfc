import type { NetworkMonitor } from "@/data/services/network-monitor";

export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new Set<() => void>();

  isOnline() {
    return this.isConnected;
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isConnected = isOnline;
    for (const listener of this.listeners) listener();
  }
}
