import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

/** Keeps a step's main action under the thumb, below the scrolling content. */
export function ImportFooter({ children }: { children: ReactNode }) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { padding: SPACING.md, paddingTop: SPACING.sm, gap: SPACING.sm },
});
