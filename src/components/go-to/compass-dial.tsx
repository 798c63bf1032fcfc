import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";
import Svg, { Circle, G, Line, Path, Text as SvgText } from "react-native-svg";

import { FONT_FAMILIES } from "@/constants/theme";

export const DIAL_SIZE = 68;
const RADIUS = DIAL_SIZE / 2;
const TICK_ANGLES_DEG = [30, 60, 90, 120, 150, 180, 210, 240, 270, 300, 330];
const ARROW_PATH = "M0 -18L11.5 13L0 7L-11.5 13Z";

interface Props {
  bearingDeg: number;
  /** The direction that the top of the phone points in. */
  headingDeg: number;
}

/** An arrow to the destination, inside a ring that turns to keep its N on north. */
export function CompassDial({ bearingDeg, headingDeg }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox={`${-RADIUS} ${-RADIUS} ${DIAL_SIZE} ${DIAL_SIZE}`} aria-hidden>
      <Circle r={RADIUS} fill={colors.primaryContainer} />
      <G transform={`rotate(${-headingDeg})`}>
        {TICK_ANGLES_DEG.map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={3 - RADIUS}
            y2={(angleDeg % 90 === 0 ? 9 : 6) - RADIUS}
            transform={`rotate(${angleDeg})`}
            stroke={colors.onPrimaryContainer}
            strokeOpacity={0.5}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        ))}
        <SvgText
          transform={`translate(0 ${11 - RADIUS})`}
          textAnchor="middle"
          fontSize={10}
          fontFamily={FONT_FAMILIES.semiBold}
          fill={colors.onPrimaryContainer}
        >
          {t("goTo.compassPoints.n")}
        </SvgText>
      </G>
      <Path
        testID="compass-arrow"
        d={ARROW_PATH}
        transform={`rotate(${Math.round(bearingDeg - headingDeg + 360) % 360})`}
        fill={colors.primary}
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
