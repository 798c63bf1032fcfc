import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCurrentPosition } from "@/hooks/location/use-current-position";
import { useNow } from "@/hooks/location/use-now";
import { useSettings } from "@/hooks/use-settings";
import { findSignalProblem } from "@/services/recording/location-problem";
import { formatQuantity, getShortLength } from "@/utils/format/measurements";

import { Badge } from "../display/badge";

export function AccuracyBadge() {
  const { t } = useTranslation();
  const { units } = useSettings();
  const fix = useCurrentPosition();
  const signalProblem = findSignalProblem(fix, useNow(useIsFocused()));
  const accuracyM = fix?.accuracyM ?? 0;
  if (signalProblem === "waiting" || accuracyM <= 0) return <Badge tone="warning" label={t("recording.noSignal")} />;
  const length = formatQuantity(getShortLength(accuracyM, units));
  return <Badge tone={signalProblem ? "warning" : "primary"} label={t("recording.accuracy", { length })} />;
}
