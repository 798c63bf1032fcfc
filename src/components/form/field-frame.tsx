import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, SPACING } from "@/constants/layout";

import { Text } from "../display/text";

export interface FieldFrameProps {
  errorMessage?: string;
  /** A button inside the outline, after the value. */
  trailing?: ReactNode;
}

interface Props extends FieldFrameProps {
  isFocused?: boolean;
  counter?: string;
  children: ReactNode;
}

/** The outline, error and character counter that all form fields share. */
export function FieldFrame({ errorMessage, trailing, isFocused, counter, children }: Props) {
  const { colors } = useTheme();
  const accentColour = errorMessage ? colors.error : isFocused ? colors.primary : null;
  return (
    <View>
      <View
        style={[
          styles.outline,
          { borderColor: accentColour ?? colors.outline },
          accentColour !== null && { boxShadow: `0 0 0 1px ${accentColour}` },
        ]}
      >
        {children}
        {trailing}
      </View>
      {Boolean(errorMessage ?? counter) && (
        <View style={styles.footer}>
          <Text variant="bodySmall" tone="error" aria-live="polite" style={styles.error}>
            {errorMessage}
          </Text>
          <Text variant="bodySmall" tone={errorMessage ? "error" : "muted"} isTabular>
            {counter}
          </Text>
        </View>
      )}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  /** The label with the value below it. */
  content: { flex: 1, minHeight: 54, justifyContent: "center", paddingHorizontal: SPACING.md, paddingVertical: 6 },
  label: { fontSize: 12, lineHeight: 16 },
});

const styles = StyleSheet.create({
  outline: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: BORDER_RADIUS },
  footer: { flexDirection: "row", gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  error: { flex: 1 },
});
