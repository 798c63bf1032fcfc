import { useAtom } from "jotai";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { snackbarAtom } from "@/atoms/snackbar-atom";
import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";

import { Touchable } from "../control/touchable";
import { Text } from "../display/text";

const DISPLAY_DURATION_MS = 4500;

// Clears the tab bar and the row of primary actions above it.
const BOTTOM_OFFSET = 144;

/** Unlike Paper's snackbar, it lets touches through to the map and the buttons beneath it. */
export function SnackbarHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useAtom(snackbarAtom);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeout = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [message, setMessage]);

  if (!message) return null;
  const { text, action } = message;
  return (
    <View style={[styles.snackbar, { bottom: insets.bottom + BOTTOM_OFFSET, backgroundColor: colors.inverseSurface }]}>
      <View style={styles.message}>
        <Text numberOfLines={4} style={{ color: colors.inverseOnSurface }}>
          {text}
        </Text>
      </View>
      {action && (
        <Touchable
          role="button"
          onPress={() => {
            setMessage(null);
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="labelLarge" style={{ color: colors.inversePrimary }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: BORDER_RADIUS,
    boxShadow: "0 2px 8px rgba(0, 0, 0, 0.28)",
    pointerEvents: "box-none",
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14, pointerEvents: "none" },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingHorizontal: SPACING.lg },
});
