import { Pressable, type PressableProps, type Role, type StyleProp, type ViewStyle } from "react-native";

import { DISABLED_OPACITY, PRESSED_OPACITY } from "@/constants/layout";

interface Props extends Omit<PressableProps, "style" | "role"> {
  role: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a role, and shows its pressed and disabled states. */
export function Touchable({ style, disabled, ...pressableProps }: Props) {
  return (
    <Pressable
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
