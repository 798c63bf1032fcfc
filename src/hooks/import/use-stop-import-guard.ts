import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useConfirm } from "../use-confirm";

/** Asks before the header, a swipe or Android's back button leaves the screen, which cancels a running import. */
export function useStopImportGuard(isStoring: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(isStoring, ({ data: { action } }) => {
    void confirm({
      title: t("importing.storing.stopTitle"),
      message: t("importing.storing.stopMessage"),
      confirmLabel: t("importing.storing.stop"),
      cancelLabel: t("importing.storing.keepGoing"),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });
}
