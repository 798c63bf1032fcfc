import { atom } from "jotai";

/** The record that the Map guides the user to. */
export const goToAtom = atom<{ recordType: "log" | "zone"; recordId: string } | null>(null);
