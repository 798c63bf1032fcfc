import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import type { Position } from "@/data/geo";
import { useCurrentPosition } from "@/hooks/location/use-current-position";
import { useLocationAccess } from "@/hooks/location/use-location-access";
import { useRuntime } from "@/hooks/use-runtime";
import type { FixRefusal } from "@/hooks/zone/use-shape-drawing";
import { diagnoseAccess, findSignalProblem } from "@/services/recording/location-problem";

import { Button } from "../control/button";

interface Props {
  onPosition: (position: Position) => void;
  onRefuse: (reason: FixRefusal) => void;
  style: StyleProp<ViewStyle>;
}

/** Adds a vertex at a fresh, accurate fix. It is a component of its own because each fix re-renders it. */
export function HereButton({ onPosition, onRefuse, style }: Props) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const access = useLocationAccess();
  const fix = useCurrentPosition();

  function submitPosition() {
    if (access && diagnoseAccess(access)) return onRefuse("noLocationAccess");
    const signalProblem = findSignalProblem(fix, clock.now());
    if (!fix || signalProblem) return onRefuse(signalProblem === "weak" ? "weakFix" : "noFreshFix");
    onPosition(fix);
  }

  return (
    <Button
      variant="tonal"
      icon="map-marker-plus-outline"
      label={t("zone.drawing.here")}
      accessibilityLabel={t("zone.drawing.hereHint")}
      onPress={submitPosition}
      style={style}
    />
  );
}
