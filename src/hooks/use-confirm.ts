import { useStore } from "jotai";
import { useCallback } from "react";

import { confirmationAtom, type Confirmation } from "@/atoms/confirmation-atom";

/** Returns a function that shows a confirmation dialog and resolves with the user's answer. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const store = useStore();
  return useCallback(
    (confirmation) =>
      new Promise((resolve) => {
        // A double tap asks twice; only the dialog that stays visible can be confirmed.
        store.get(confirmationAtom)?.resolve(false);
        store.set(confirmationAtom, { ...confirmation, resolve });
      }),
    [store],
  );
}
