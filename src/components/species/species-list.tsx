import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, SPACING } from "@/constants/layout";

import { Text } from "../display/text";

interface Props {
  title: string;
  children?: ReactNode;
}

/** The tinted list below the species field. */
export function SpeciesList({ title, children }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.list, { backgroundColor: colors.background }]}>
      <Text variant="labelSmall" tone="muted" aria-live="polite" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: BORDER_RADIUS },
  title: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
