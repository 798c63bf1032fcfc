import { StyleSheet, View } from "react-native";

const BAR_HEIGHT = 8;

interface Props {
  value: number;
  /** The value at which the bar fills its row. */
  maxValue: number;
  colour: string;
}

/** Decorative: the value is also written beside it. */
export function Bar({ value, maxValue, colour }: Props) {
  return (
    <View style={styles.track}>
      {value > 0 && <View style={[styles.bar, { width: `${(100 * value) / maxValue}%`, backgroundColor: colour }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, minWidth: BAR_HEIGHT },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
