import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { ZONE_COLOURS } from "@/constants/zone-colours";

import { Touchable } from "../control/touchable";
import { Icon } from "../display/icon";

const SWATCH_SIZE = 38;

interface Props {
  value: string;
  /** Offered too when it is not in the palette, as the colour of an imported zone can be. */
  originalColour: string | null;
  onChange: (colour: string) => void;
}

export function ColourPicker({ value, originalColour, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasCustomColour = originalColour !== null && !ZONE_COLOURS.some(({ colour }) => colour === originalColour);
  const options = hasCustomColour
    ? [...ZONE_COLOURS, { name: "original", colour: originalColour } as const]
    : ZONE_COLOURS;
  return (
    <View role="radiogroup" aria-label={t("zone.fields.colour")} style={styles.options}>
      {options.map(({ name, colour }) => {
        const isSelected = colour === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`zone.colours.${name}`)}
            aria-checked={isSelected}
            onPress={() => onChange(colour)}
            style={[styles.option, { borderColor: isSelected ? colors.onSurface : "transparent" }]}
          >
            <View style={[styles.swatch, { backgroundColor: colour }]}>
              {isSelected && <Icon name="check" size={22} colour="#FFFFFF" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SWATCH_SIZE / 2,
  },
});
