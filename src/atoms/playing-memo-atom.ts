import { atom } from "jotai";

/** The path of the memo that was started last. Every other memo pauses. */
export const playingMemoAtom = atom<string | null>(null);
