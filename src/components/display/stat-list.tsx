import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import type { IconName } from "@/constants/record-styles";

import { Icon } from "./icon";
import { Text } from "./text";

interface Props {
  stats: readonly { icon: IconName; text: string }[];
}

/** A wrapping row of short figures, such as "128 logs" and "42.70 km". */
export function StatList({ stats }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {stats.map(({ icon, text }) => (
        <View key={icon} style={styles.stat}>
          <Icon name={icon} size={15} colour={colors.primary} />
          <Text variant="bodySmall">{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", columnGap: 10, rowGap: SPACING.xs },
  stat: { flexDirection: "row", alignItems: "center", gap: 3 },
});
