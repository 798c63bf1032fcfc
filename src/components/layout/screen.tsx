import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/layout";

import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";

interface Props extends ScreenHeaderProps {
  children: ReactNode;
}

/** The background and header of a screen, clear of the status bar. */
export function Screen({ children, ...headerProps }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

/** A scrolling column of panels. */
export function ScreenBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView style={styles.fill} contentContainerStyle={screenStyles.content} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}

export const screenStyles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg, gap: SPACING.md },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
