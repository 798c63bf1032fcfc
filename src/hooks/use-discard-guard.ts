import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "./use-confirm";

/**
 * Asks before the header, a swipe or Android's back button closes a form with unsaved changes, and calls `onDiscard`
 * if the user agrees. Returns a function that runs a navigation without asking, for use after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): (navigate: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isSavedRef.current) return navigation.dispatch(action);
    void confirm({
      title: t("common.discardChanges.title"),
      message: t("common.discardChanges.message"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.discardChanges.keepEditing"),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (!isConfirmed) return;
      onDiscard?.();
      navigation.dispatch(action);
    });
  });

  return (navigate) => {
    isSavedRef.current = true;
    navigate();
  };
}
