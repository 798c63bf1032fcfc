import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { Touchable } from "@/components/control/touchable";
import { Text } from "@/components/display/text";
import { RecordingBar } from "@/components/trail/recording-bar";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const focusedTab = state.routes[state.index];
  const isMapVisible = focusedTab?.name === "MapTab" && (getFocusedRouteNameFromRoute(focusedTab) ?? "Map") === "Map";

  return (
    <View>
      {!isMapVisible && <RecordingBar />}
      <View
        role="tablist"
        style={[
          styles.bar,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom },
        ]}
      >
        {state.routes.map((route) => {
          const isFocused = route === focusedTab;
          const options = descriptors[route.key]?.options;
          const color = isFocused ? colors.onPrimaryContainer : colors.onSurfaceVariant;
          function selectTab() {
            const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name);
          }
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={options?.title}
              aria-selected={isFocused}
              onPress={selectTab}
              style={styles.tab}
            >
              <View style={[styles.indicator, isFocused && { backgroundColor: colors.primaryContainer }]}>
                {options?.tabBarIcon?.({ focused: isFocused, color, size: 22 })}
              </View>
              <Text
                variant={isFocused ? "labelMedium" : "bodySmall"}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={[styles.label, { color }]}
              >
                {options?.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: SPACING.sm, paddingBottom: 6 },
  indicator: { width: 58, height: 30, alignItems: "center", justifyContent: "center", borderRadius: BORDER_RADIUS },
  label: { fontSize: 12, lineHeight: 16 },
});
