import { atom } from "jotai";

import type { MapCamera } from "@/data/services/map-renderer";

/** Whether Google's map has drawn in this process. It is not stored, so each launch tries again. */
export const onlineMapStatusAtom = atom<"pending" | "loaded" | "timedOut">("pending");

/** Where the Map tab is looking; draw mode starts there. */
export const mapTabCameraAtom = atom<{ expeditionId: string; camera: MapCamera } | null>(null);
