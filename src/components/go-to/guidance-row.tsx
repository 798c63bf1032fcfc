import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { useGoToActions } from "@/hooks/go-to/use-go-to-actions";

import { IconButton } from "../control/icon-button";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";

/** The panel covers the map, so its text grows less than the system's setting allows. */
export const MAX_PANEL_FONT_SCALE = 1.3;

interface Props {
  name: string;
  /** The compass, or the icon of another state. */
  indicator: ReactNode;
  children: ReactNode;
}

/** The layout that every state of the guidance panel shares. */
export function GuidanceRow({ name, indicator, children }: Props) {
  const { t } = useTranslation();
  const { stopGuidance } = useGoToActions();
  return (
    <Panel isFloating style={styles.panel}>
      {indicator}
      <View accessible style={styles.texts}>
        <Text variant="titleSmall" tone="muted" numberOfLines={1} maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}>
          {name}
        </Text>
        {children}
      </View>
      <IconButton icon="close" label={t("goTo.stop")} onPress={stopGuidance} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", alignItems: "center", gap: 0, padding: SPACING.sm, paddingRight: 0 },
  texts: { flex: 1, paddingLeft: SPACING.md },
});
