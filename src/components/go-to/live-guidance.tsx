import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { useHeading } from "@/hooks/go-to/use-heading";
import { useSettings } from "@/hooks/use-settings";
import type { Guidance } from "@/services/go-to/guidance";
import { getLength } from "@/utils/format/measurements";
import { getCompassPoint } from "@/utils/geo/bearing";

import { Figure } from "../display/figure";
import { Text } from "../display/text";
import { CompassDial } from "./compass-dial";
import { GuidanceRow, MAX_PANEL_FONT_SCALE } from "./guidance-row";

interface Props {
  name: string;
  guidance: Guidance;
}

/** The distance, bearing and compass arrow. It alone re-renders when the heading changes. */
export function LiveGuidance({ name, guidance: { distanceM, bearingDeg } }: Props) {
  const { t } = useTranslation();
  const { units } = useSettings();
  const headingDeg = useHeading();
  return (
    <GuidanceRow name={name} indicator={<CompassDial bearingDeg={bearingDeg} headingDeg={headingDeg ?? 0} />}>
      <View style={styles.figures}>
        <Figure quantity={getLength(distanceM, units)} />
        <Text variant="titleMedium" tone="primary" isTabular maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}>
          {t("goTo.bearing", {
            degrees: Math.round(bearingDeg) % 360,
            direction: t(`goTo.compassPoints.${getCompassPoint(bearingDeg)}`),
          })}
        </Text>
      </View>
      {headingDeg === null && (
        <Text variant="bodySmall" tone="muted" maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}>
          {t("goTo.northUp")}
        </Text>
      )}
    </GuidanceRow>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.md },
});
