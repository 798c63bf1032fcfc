import * as Haptics from "expo-haptics";

import { logError } from "@/utils/log-error";

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  HAPTIC_EFFECTS[effect]().catch((error: unknown) => logError(`Haptic effect "${effect}"`, error));
}
