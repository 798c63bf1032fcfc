import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { confirmationAtom } from "@/atoms/confirmation-atom";

import { useConfirm } from "../use-confirm";

/** Asks before the header, a swipe or Android's back button leaves the screen, which cancels a running import. */
export function useStopImportGuard(isStoring: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const setConfirmation = useSetAtom(confirmationAtom);
  const title = t("importing.storing.stopTitle");

  // An import that ends while the question is open can no longer be stopped.
  useEffect(() => {
    if (!isStoring) setConfirmation((confirmation) => (confirmation?.title === title ? null : confirmation));
  }, [isStoring, setConfirmation, title]);

  usePreventRemove(isStoring, ({ data: { action } }) => {
    void confirm({
      title,
      message: t("importing.storing.stopMessage"),
      confirmLabel: t("importing.storing.stop"),
      cancelLabel: t("importing.storing.keepGoing"),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });
}
