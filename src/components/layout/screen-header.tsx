import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { IconButton } from "../control/icon-button";
import { Text } from "../display/text";

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The button that leaves the screen. The first screen of a tab has none, and a larger title. */
  exit?: "back" | "close";
  /** Replaces going back. */
  onExit?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, exit, onExit, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, !exit && styles.tabHeader]}>
      {exit && (
        <IconButton
          icon={exit === "back" ? "arrow-left" : "close"}
          label={t(`common.${exit}`)}
          onPress={onExit ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.titles}>
        <Text
          variant={exit ? "titleLarge" : "headlineMedium"}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="bodySmall" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  tabHeader: { paddingLeft: SPACING.md },
  titles: { flex: 1, paddingHorizontal: SPACING.xs },
});
