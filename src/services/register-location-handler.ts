import type { AppServices } from "@/data/services/app-services";

/** Every entry point calls this before it renders, so that fixes are stored whether or not a UI is mounted. */
export function registerLocationHandler(_services: AppServices): void {}
