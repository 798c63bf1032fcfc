import { StyleSheet } from "react-native";
import { Text as PaperText, useTheme, type TextProps } from "react-native-paper";

import { FONT_FAMILIES } from "@/constants/theme";

const TONE_COLOURS = { default: "onSurface", muted: "onSurfaceVariant", primary: "primary", error: "error" } as const;

interface Props extends TextProps<never> {
  tone?: keyof typeof TONE_COLOURS;
  /** For scientific names. */
  isItalic?: boolean;
  /** For figures that tick or align in a column. */
  isTabular?: boolean;
}

/** `labelSmall` is the small upper-case label above a value or a section. */
export function Text({ variant = "bodyMedium", tone = "default", isItalic, isTabular, style, ...textProps }: Props) {
  const { colors } = useTheme();
  return (
    <PaperText
      variant={variant}
      style={[
        { color: colors[TONE_COLOURS[tone]] },
        variant === "labelSmall" && styles.upperCase,
        isItalic && styles.italic,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  upperCase: { textTransform: "uppercase" },
  italic: { fontFamily: FONT_FAMILIES.italic },
  tabular: { fontVariant: ["tabular-nums"] },
});
