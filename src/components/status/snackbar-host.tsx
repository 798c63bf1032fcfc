import { useAtom } from "jotai";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { snackbarAtom } from "@/atoms/snackbar-atom";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";

const DISPLAY_DURATION_MS = 4000;

// Clears the tab bar and the row of primary actions above it.
const BOTTOM_OFFSET = 140;

export function SnackbarHost() {
  const [message, setMessage] = useAtom(snackbarAtom);
  if (!message) return null;
  return (
    <Snackbar
      key={message.text}
      visible
      duration={DISPLAY_DURATION_MS}
      action={message.action}
      onDismiss={() => setMessage(null)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { borderRadius: BORDER_RADIUS, marginHorizontal: SPACING.md },
});
