import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";
import { useDestination } from "@/hooks/go-to/use-destination";
import { useGoToActions } from "@/hooks/go-to/use-go-to-actions";
import { usePositionSnapshot } from "@/hooks/location/use-position-snapshot";
import { useSettings } from "@/hooks/use-settings";
import type { DestinationReference } from "@/services/go-to/destination";
import { getGuidance } from "@/services/go-to/guidance";
import { formatQuantity, getLength } from "@/utils/format/measurements";
import { getCompassPoint } from "@/utils/geo/bearing";

import { Button } from "../control/button";

/** A direction means nothing at a shorter distance. */
const MIN_DIRECTION_DISTANCE_M = 1;

interface Props {
  target: DestinationReference;
}

/** Floats in the corner of a Detail's mini map, and starts guidance on the Map. */
export function GoToButton({ target }: Props) {
  const { t } = useTranslation();
  const { units } = useSettings();
  const { startGuidance } = useGoToActions();
  const destination = useDestination(target);
  const fix = usePositionSnapshot();
  const guidance = destination && fix && getGuidance(destination, fix);
  const label =
    guidance && guidance.distanceM >= MIN_DIRECTION_DISTANCE_M
      ? t("goTo.startWithDirection", {
          distance: formatQuantity(getLength(guidance.distanceM, units)),
          direction: t(`goTo.compassPoints.${getCompassPoint(guidance.bearingDeg)}`),
        })
      : t("goTo.start");
  return <Button icon="navigation-variant" label={label} onPress={() => startGuidance(target)} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { position: "absolute", right: SPACING.sm, bottom: SPACING.sm, maxWidth: "90%" },
});
