import type { Unsubscribe } from "@/data/services/common";

import { parseOptions, type OptionName, type PreviewOptions } from "./preview-options";

/** Writes to the outermost address, because that is the one that a reload starts from. */
export function writeQueryParameters(changes: Record<string, string>): void {
  for (const target of new Set([window, window.parent])) {
    const url = new URL(target.location.href);
    for (const [name, value] of Object.entries(changes)) url.searchParams.set(name, value);
    target.history.replaceState(null, "", url);
  }
}

/** The options that the fakes read. They are kept in the query string, so a reload keeps them. */
export class OptionStore {
  current = parseOptions(new URLSearchParams(location.search));
  private readonly listeners = new Set<() => void>();

  update(changes: Partial<PreviewOptions>): void {
    this.current = { ...this.current, ...changes };
    writeQueryParameters(changes);
    for (const listener of this.listeners) listener();
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Resolves once the option `name` is not "stalled". */
  async waitWhileStalled(name: OptionName): Promise<void> {
    while (this.current[name] === "stalled") {
      await new Promise<void>((resolve) => {
        const unsubscribe = this.subscribe(() => {
          unsubscribe();
          resolve();
        });
      });
    }
  }
}
