import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { applyOpacity } from "@/utils/map-colours";

const SCRIM_OPACITY = 0.85;

/** Keeps the clock and the battery legible over any base map. */
export function StatusBarScrim() {
  const backgroundColor = applyOpacity(useTheme().colors.background, SCRIM_OPACITY);
  return <View style={[styles.scrim, { height: useSafeAreaInsets().top, backgroundColor }]} />;
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
