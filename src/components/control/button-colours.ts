import type { MD3Theme } from "react-native-paper";

export type ButtonVariant = "filled" | "tonal" | "text" | "destructive";

export function getButtonColours({ colors }: MD3Theme, variant: ButtonVariant) {
  return {
    filled: { background: colors.primary, foreground: colors.onPrimary },
    tonal: { background: colors.primaryContainer, foreground: colors.onPrimaryContainer },
    text: { background: "transparent", foreground: colors.primary },
    destructive: { background: colors.error, foreground: colors.onError },
  }[variant];
}
