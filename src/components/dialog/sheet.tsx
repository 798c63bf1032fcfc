import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Easing, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BORDER_RADIUS, SPACING } from "@/constants/layout";

import { DoubleTapGuard } from "../control/double-tap-guard";
import { Text } from "../display/text";

const ENTER_DURATION_MS = 160;
const ENTER_OFFSET = 48;

interface Props {
  title: string;
  onDismiss: () => void;
  /** Buttons, side by side below the content. */
  actions?: ReactNode;
  /** For content with lists of its own, which must not be nested in the sheet's scroll view. */
  hasOwnScrolling?: boolean;
  children: ReactNode;
}

/** The app's dialog: a sheet at the bottom, within reach of one thumb. It is open while it is mounted. */
export function Sheet({ title, onDismiss, actions, hasOwnScrolling, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(ENTER_OFFSET));

  useEffect(() => {
    // On the JavaScript driver the buttons' touch areas follow the moving sheet.
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTER_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    // Without a native animation, because iOS cannot present the next sheet while this one is still fading out.
    <Modal transparent animationType="none" statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <Pressable
          role="button"
          aria-label={t("common.dismiss")}
          onPress={onDismiss}
          style={[styles.fill, { minHeight: insets.top + SPACING.xl }]}
        />
        <Animated.View
          style={[
            styles.sheet,
            {
              backgroundColor: colors.elevation.level2,
              paddingBottom: insets.bottom + SPACING.lg,
              transform: [{ translateY }],
            },
          ]}
        >
          <Text variant="titleLarge" role="heading" numberOfLines={3} maxFontSizeMultiplier={1.3} style={styles.inset}>
            {title}
          </Text>
          {hasOwnScrolling ? (
            children
          ) : (
            <ScrollView
              style={styles.body}
              contentContainerStyle={[styles.inset, styles.content]}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          )}
          {actions !== undefined && <View style={[styles.inset, styles.actions]}>{actions}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Modal>
  );
}

export const sheetStyles = StyleSheet.create({
  action: { flex: 1 },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    paddingTop: 20,
    gap: SPACING.sm,
    borderTopLeftRadius: 2 * BORDER_RADIUS,
    borderTopRightRadius: 2 * BORDER_RADIUS,
  },
  inset: { paddingHorizontal: SPACING.lg },
  body: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingVertical: 2 },
  actions: { flexDirection: "row", gap: SPACING.sm, paddingTop: SPACING.md },
});
