import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useTheme } from "react-native-paper";

import type { IconName } from "@/constants/record-styles";

interface Props {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 24, colour }: Props) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colour ?? colors.onSurface} aria-hidden />;
}
