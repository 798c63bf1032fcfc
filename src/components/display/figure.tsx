import type { Quantity } from "@/utils/format/measurements";

import { Text } from "./text";

interface Props {
  quantity: Quantity;
  size?: "large" | "medium";
}

/** A prominent number with its unit in a smaller size. */
export function Figure({ quantity: { value, unit }, size = "medium" }: Props) {
  const isLarge = size === "large";
  return (
    <Text
      variant={isLarge ? "displaySmall" : "headlineMedium"}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
    >
      {value}
      {unit !== "" && <Text variant={isLarge ? "titleMedium" : "bodyMedium"}> {unit}</Text>}
    </Text>
  );
}
