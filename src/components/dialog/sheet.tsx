import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BORDER_RADIUS, SPACING } from "@/constants/layout";

import { Text } from "../display/text";

interface Props {
  title: string;
  onDismiss: () => void;
  /** Buttons, side by side below the scrolling content. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The app's dialog: a sheet at the bottom, within reach of one thumb. It is open while it is mounted. */
export function Sheet({ title, onDismiss, actions, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <Pressable
          role="button"
          aria-label={t("common.dismiss")}
          onPress={onDismiss}
          style={[styles.fill, { minHeight: insets.top + SPACING.xl }]}
        />
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.elevation.level2, paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <Text variant="titleLarge" role="heading" numberOfLines={3} maxFontSizeMultiplier={1.3} style={styles.inset}>
            {title}
          </Text>
          <ScrollView
            style={styles.body}
            contentContainerStyle={[styles.inset, styles.content]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
          {actions !== undefined && <View style={[styles.inset, styles.actions]}>{actions}</View>}
        </View>
      </KeyboardAvoidingView>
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
