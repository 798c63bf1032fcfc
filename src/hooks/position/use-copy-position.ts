import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { logError } from "@/utils/log-error";

import { playHaptic } from "../haptics";
import { useSnackbar } from "../use-snackbar";

export function useCopyPosition(): (formattedPosition: string) => Promise<void> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return async (formattedPosition) => {
    try {
      await setStringAsync(formattedPosition);
      playHaptic("selection");
      showSnackbar({ text: t("position.copied") });
    } catch (error) {
      logError("Clipboard write", error);
      showSnackbar({ text: t("position.copyFailed") });
    }
  };
}
