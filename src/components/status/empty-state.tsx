import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/constants/layout";
import type { IconName } from "@/constants/record-styles";

import { RecordIcon } from "../display/record-icon";
import { Text } from "../display/text";
import { ContourIllustration, ILLUSTRATION_HEIGHT } from "./contour-illustration";

// Both have a contrast of at least 4.5 with the white icon, in either theme.
const DISC_COLOURS = { neutral: "#2A6652", error: "#B3261E" };

// At the default text size.
const MAX_TEXT_WIDTH = 320;
const MAX_ACTIONS_WIDTH = 260;
const TEXT_AND_ACTION_HEIGHT = 200;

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
  const { fontScale } = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const discColour = DISC_COLOURS[tone];
  const textStyle = [styles.text, { maxWidth: MAX_TEXT_WIDTH * fontScale }];
  // The illustration must not push the action out of view.
  const hasRoomForIllustration = availableHeight >= ILLUSTRATION_HEIGHT + TEXT_AND_ACTION_HEIGHT * fontScale;
  return (
    <ScrollView
      style={styles.fill}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      {hasRoomForIllustration ? (
        <ContourIllustration icon={icon} discColour={discColour} />
      ) : (
        <RecordIcon recordStyle={{ icon, colour: discColour }} />
      )}
      <Text variant="titleLarge" role="heading" style={textStyle}>
        {title}
      </Text>
      <Text variant="bodyLarge" tone="muted" style={textStyle}>
        {message}
      </Text>
      {children !== undefined && (
        <View style={[styles.actions, { maxWidth: MAX_ACTIONS_WIDTH * fontScale }]}>{children}</View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
  },
  text: { textAlign: "center" },
  actions: { width: "100%", gap: SPACING.sm, paddingTop: SPACING.lg },
});
