import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import type { IconName } from "@/constants/record-styles";

import { Text } from "../display/text";
import { ContourIllustration } from "./contour-illustration";

// Both have a contrast of at least 4.5 with the white icon, in either theme.
const DISC_COLOURS = { neutral: "#2A6652", error: "#B3261E" };

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: keyof typeof DISC_COLOURS;
  /** Buttons for the next action. */
  children?: ReactNode;
}

/** Fills the space of content that is absent, with the reason and the next action. */
export function EmptyState({ icon, title, message, tone = "neutral", children }: Props) {
  return (
    <ScrollView style={styles.fill} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <ContourIllustration icon={icon} discColour={DISC_COLOURS[tone]} />
      <Text variant="titleLarge" role="heading" style={styles.text}>
        {title}
      </Text>
      <Text variant="bodyLarge" tone="muted" style={styles.text}>
        {message}
      </Text>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACING.xl, gap: SPACING.sm },
  text: { textAlign: "center", maxWidth: 320 },
  actions: { width: "100%", maxWidth: 260, gap: SPACING.sm, paddingTop: SPACING.lg },
});
