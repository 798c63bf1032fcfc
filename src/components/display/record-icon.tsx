import { StyleSheet, View } from "react-native";

import type { RecordStyle } from "@/constants/record-styles";

import { Icon } from "./icon";

interface Props {
  recordStyle: RecordStyle;
  size?: number;
}

/** The coloured disc of a log category, a zone or a trail. */
export function RecordIcon({ recordStyle: { icon, colour }, size = 40 }: Props) {
  return (
    <View style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor: colour }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} colour="#FFFFFF" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center" },
});
