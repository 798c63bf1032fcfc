import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, SPACING } from "@/constants/layout";

import { Text } from "../display/text";

interface Props {
  title?: string;
  /** Shown opposite the title, such as "1 of 20". */
  caption?: string;
  /** For panels over the map: a shadow, and an outline in the dark theme. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Panel({ title, caption, isFloating, style, children }: Props) {
  const { colors, dark } = useTheme();
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.surface },
        isFloating && styles.shadow,
        isFloating && dark && { borderWidth: 1, borderColor: colors.outlineVariant },
        style,
      ]}
    >
      {title !== undefined && (
        <View style={styles.header}>
          <Text variant="titleMedium" role="heading" style={styles.title}>
            {title}
          </Text>
          {caption !== undefined && (
            <Text variant="bodySmall" tone="muted" isTabular>
              {caption}
            </Text>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: BORDER_RADIUS, padding: SPACING.md, gap: SPACING.md },
  shadow: { boxShadow: "0 1px 5px rgba(0, 0, 0, 0.22)" },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
});
