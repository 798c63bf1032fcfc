import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, G, Path } from "react-native-svg";

import type { IconName } from "@/constants/record-styles";

import { RecordIcon } from "../display/record-icon";

const ILLUSTRATION_WIDTH = 220;
export const ILLUSTRATION_HEIGHT = 150;
const CONTOUR_PATH =
  "M-92 -6C-98 -40 -62 -62 -28 -58C0 -55 14 -72 48 -64C84 -55 104 -24 94 6C86 32 66 34 50 50C30 70 -8 68 -36 56C-62 46 -87 26 -92 -6Z";
const INNER_CONTOUR_SCALES = [0.82, 0.64, 0.46];

interface Props {
  icon: IconName;
  discColour: string;
}

/** A hill in contour lines, with a trail that leads to `icon` at its top. */
export function ContourIllustration({ icon, discColour }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width={ILLUSTRATION_WIDTH}
        height={ILLUSTRATION_HEIGHT}
        viewBox={`${-ILLUSTRATION_WIDTH / 2} ${-ILLUSTRATION_HEIGHT / 2} ${ILLUSTRATION_WIDTH} ${ILLUSTRATION_HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <Path d={CONTOUR_PATH} fill={colors.secondaryContainer} />
        {INNER_CONTOUR_SCALES.map((scale) => (
          <G key={scale} transform={`scale(${scale})`}>
            <Path
              d={CONTOUR_PATH}
              fill="none"
              stroke={colors.secondary}
              strokeOpacity={0.3}
              strokeWidth={1.2 / scale}
            />
          </G>
        ))}
        <Path
          d="M-84 52C-60 56 -74 18 -52 20S-40 6 -26 4"
          fill="none"
          stroke={colors.tertiary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="1 7"
        />
        <Circle cx={-86} cy={52} r={5} fill={colors.tertiary} stroke={colors.background} strokeWidth={2} />
      </Svg>
      <View>
        <RecordIcon recordStyle={{ icon, colour: discColour }} size={54} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: ILLUSTRATION_WIDTH, height: ILLUSTRATION_HEIGHT, alignItems: "center", justifyContent: "center" },
});
