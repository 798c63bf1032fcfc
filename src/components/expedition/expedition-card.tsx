import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { RECORD_TYPE_ICONS } from "@/constants/record-styles";
import type { ExpeditionOverview } from "@/data/expedition-summary";
import { useExpeditionActions } from "@/hooks/expedition/use-expedition-actions";
import { useSettings } from "@/hooks/use-settings";
import { formatExpeditionDates } from "@/utils/format/expedition-dates";
import { formatQuantity, getTrailDistance } from "@/utils/format/measurements";

import { IconButton } from "../control/icon-button";
import { Touchable } from "../control/touchable";
import { ActionSheet } from "../dialog/action-sheet";
import { Badge } from "../display/badge";
import { StatList } from "../display/stat-list";
import { Text } from "../display/text";
import { ExpeditionThumbnail } from "./expedition-thumbnail";

const NARROW_WINDOW_WIDTH = 360;
const BORDER_WIDTH = 2;

interface Props {
  expedition: ExpeditionOverview;
}

export function ExpeditionCard({ expedition }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { units } = useSettings();
  const { isActive, openSummary, archive, restore, confirmDelete } = useExpeditionActions(expedition);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const thumbnailSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 68 : 92;

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: isActive ? colors.primary : colors.surface },
      ]}
    >
      <Touchable role="button" onPress={openSummary} onLongPress={() => setIsMenuOpen(true)} style={styles.content}>
        <ExpeditionThumbnail expeditionId={expedition.id} width={thumbnailSize} height={thumbnailSize} />
        <View style={styles.texts}>
          <Text variant="titleMedium" numberOfLines={2} style={styles.name}>
            {expedition.name}
          </Text>
          <View style={styles.dates}>
            <Text variant="bodySmall" tone="muted">
              {formatExpeditionDates(expedition)}
            </Text>
            {isActive && <Badge label={t("expedition.list.active")} />}
          </View>
          <StatList
            stats={[
              { icon: RECORD_TYPE_ICONS.log, text: t("common.logCount", { count: expedition.logCount }) },
              { icon: RECORD_TYPE_ICONS.zone, text: t("common.zoneCount", { count: expedition.zoneCount }) },
              { icon: RECORD_TYPE_ICONS.trail, text: formatQuantity(getTrailDistance(expedition.distanceM, units)) },
            ]}
          />
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        iconColour={colors.onSurfaceVariant}
        label={t("expedition.actions.menu", { name: expedition.name })}
        onPress={() => setIsMenuOpen(true)}
        style={styles.menuButton}
      />
      {isMenuOpen && (
        <ActionSheet
          title={expedition.name}
          onDismiss={() => setIsMenuOpen(false)}
          actions={[
            expedition.status === "archived"
              ? { icon: "archive-arrow-up-outline", label: t("expedition.actions.restore"), onPress: restore }
              : { icon: "archive-outline", label: t("expedition.actions.archive"), onPress: () => void archive() },
            {
              icon: "trash-can-outline",
              label: t("common.delete"),
              onPress: () => void confirmDelete(),
              isDestructive: true,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: BORDER_RADIUS, borderWidth: BORDER_WIDTH },
  content: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md - BORDER_WIDTH },
  texts: { flex: 1 },
  name: { paddingRight: MIN_TOUCH_SIZE - SPACING.lg },
  dates: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    minHeight: 26,
    marginBottom: SPACING.sm,
  },
  menuButton: { position: "absolute", top: 0, right: -SPACING.xs },
});
