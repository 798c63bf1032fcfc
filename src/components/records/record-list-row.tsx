import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import type { Units } from "@/data/entities/settings";
import type { Position } from "@/data/geo";
import type { RecordRow } from "@/data/record-list";
import { formatQuantity, getLength } from "@/utils/format/measurements";
import { getDistanceM } from "@/utils/geo/distance";

import { ChoiceMark } from "../control/choice-row";
import { Touchable } from "../control/touchable";
import { Icon } from "../display/icon";
import { RecordIcon } from "../display/record-icon";
import { Text } from "../display/text";
import { describeRecordRow } from "./describe-record-row";

interface Props {
  row: RecordRow;
  timeText: string;
  units: Units;
  userPosition: Position | null;
  /** The first and last rows of a group round the corners of its panel. */
  isFirst: boolean;
  isLast: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (id: string) => void;
  onLongPress?: (id: string) => void;
}

export const RecordListRow = memo(function RecordListRow({
  row,
  timeText,
  units,
  userPosition,
  isFirst,
  isLast,
  isSelected,
  onPress,
  onLongPress,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { recordStyle, speciesName = "", detail } = describeRecordRow(row, units);
  const { id, title, lat, lon, mediaCount } = row;
  const distance =
    userPosition && lat !== null && lon !== null
      ? formatQuantity(getLength(getDistanceM(userPosition, { lat, lon }), units))
      : null;
  const spokenDetails = [
    speciesName + detail,
    timeText,
    distance && t("records.distanceAway", { distance }),
    mediaCount > 0 && t("records.hasMedia"),
  ];

  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.surface },
        isFirst && styles.firstPanel,
        isLast && styles.lastPanel,
      ]}
    >
      <Touchable
        testID="record-row"
        role={isSelected === undefined ? "button" : "checkbox"}
        aria-checked={isSelected}
        aria-label={title}
        accessibilityHint={spokenDetails.filter(Boolean).join(", ")}
        onPress={() => onPress(id)}
        onLongPress={onLongPress && (() => onLongPress(id))}
        style={[styles.row, { borderColor: isFirst ? colors.surface : colors.outlineVariant }]}
      >
        {isSelected !== undefined && <ChoiceMark type="checkbox" isChecked={isSelected} />}
        <RecordIcon recordStyle={recordStyle} />
        <View style={styles.texts}>
          <Text variant="titleSmall" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="bodySmall" tone="muted" numberOfLines={1}>
            <Text variant="bodySmall" tone="muted" isItalic>
              {speciesName}
            </Text>
            {detail}
          </Text>
        </View>
        <View style={styles.figures}>
          <Text variant="bodySmall" tone="muted" isTabular maxFontSizeMultiplier={1.4}>
            {timeText}
          </Text>
          <View style={styles.distance}>
            {mediaCount > 0 && <Icon name="paperclip" size={14} colour={colors.onSurfaceVariant} />}
            <Text variant="bodySmall" tone="muted" isTabular maxFontSizeMultiplier={1.4}>
              {distance}
            </Text>
          </View>
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { marginHorizontal: SPACING.md, paddingHorizontal: SPACING.md },
  firstPanel: { borderTopLeftRadius: BORDER_RADIUS, borderTopRightRadius: BORDER_RADIUS },
  lastPanel: { borderBottomLeftRadius: BORDER_RADIUS, borderBottomRightRadius: BORDER_RADIUS },
  row: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  texts: { flex: 1 },
  figures: { alignItems: "flex-end", gap: 2 },
  distance: { flexDirection: "row", alignItems: "center", gap: 2 },
});
