import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/layout";

interface Props {
  /** Receives the height that the panels cover, from the nearest edge of the screen. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Banners below the status bar. They scroll when they would leave too little of the map. */
export function TopPanels({ onHeightChange, children }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <ScrollView
      bounces={false}
      onLayout={({ nativeEvent }) => onHeightChange(top + nativeEvent.layout.height)}
      style={[styles.top, { top }]}
      contentContainerStyle={styles.topContent}
    >
      {children}
    </ScrollView>
  );
}

export function BottomPanels({ onHeightChange, children }: Props) {
  return (
    <View onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)} style={styles.bottom}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { position: "absolute", left: 0, right: 0, maxHeight: "54%" },
  // The vertical padding leaves room for the panels' shadows, which the scroll view would clip.
  topContent: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  bottom: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.md,
    bottom: 0,
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
    pointerEvents: "box-none",
  },
});
