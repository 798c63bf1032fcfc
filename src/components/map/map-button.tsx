import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/record-styles";

import { IconButton } from "../control/icon-button";
import { Panel } from "../layout/panel";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isActive?: boolean;
}

export function MapButton({ isActive, ...buttonProps }: Props) {
  return (
    <Panel isFloating style={styles.panel}>
      <IconButton {...buttonProps} variant={isActive ? "tonal" : undefined} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0 },
});
