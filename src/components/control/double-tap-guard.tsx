import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

/** Longer than the interval of a double tap, and shorter than the time that a user needs to read new content. */
const GUARD_DURATION_MS = 400;

/**
 * Absorbs touches on its parent just after it mounts, so that the second tap of a double tap cannot press a control
 * that the first tap revealed. It must be the parent's last child.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  // Without `collapsable`, React Native would create no native view for a view that draws nothing.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
