import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import type { IconName } from "@/constants/record-styles";

import { Text } from "../display/text";
import { ContourIllustration } from "../status/contour-illustration";

// Has a contrast of at least 4.5 with the white icon, in either theme.
const DISC_COLOUR = "#2A6652";

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

/** An illustrated heading above further content. */
export function ImportHeading({ icon, title, message }: Props) {
  return (
    <View style={styles.heading}>
      <ContourIllustration icon={icon} discColour={DISC_COLOUR} />
      <Text variant="titleLarge" role="heading" style={styles.text}>
        {title}
      </Text>
      <Text tone="muted" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: SPACING.xs, paddingBottom: SPACING.xs },
  text: { textAlign: "center", maxWidth: 320 },
});
