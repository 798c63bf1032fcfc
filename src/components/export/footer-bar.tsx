import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";

interface Props {
  /** Shown above the action. It scrolls at large text sizes, so that the action stays on the screen. */
  status?: ReactNode;
  children: ReactNode;
}

/** The primary action of a screen, fixed above the tab bar. */
export function FooterBar({ status, children }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      <ScrollView style={styles.status}>{status}</ScrollView>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { maxHeight: "55%", borderTopWidth: StyleSheet.hairlineWidth },
  status: { flexGrow: 0 },
  action: { padding: SPACING.md },
});
