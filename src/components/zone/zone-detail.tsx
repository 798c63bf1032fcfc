import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { ZONE_KIND_STYLES } from "@/constants/record-styles";
import type { Zone } from "@/data/entities/zone";
import { useSettings } from "@/hooks/use-settings";
import { useToday } from "@/hooks/use-today";
import { formatDateTime } from "@/utils/format/dates";
import { formatQuantity, getLength, getZoneSize } from "@/utils/format/measurements";
import { formatMoment } from "@/utils/format/moments";
import { getMeanPosition } from "@/utils/geo/mean-position";
import { getPerimeterM } from "@/utils/geo/zone-shape";

import { FieldGrid } from "../display/field-grid";
import { Figure } from "../display/figure";
import { RecordIcon } from "../display/record-icon";
import { Text } from "../display/text";
import { GoToButton } from "../go-to/go-to-button";
import { Panel } from "../layout/panel";
import { MiniMap } from "../map/mini-map";
import { PositionRow } from "../position/position-row";
import { MAX_HEADER_TITLE_LENGTH, RecordDetail } from "../record/record-detail";

const MAP_HEIGHT = 240;

interface Props {
  zone: Zone;
}

export function ZoneDetail({ zone }: Props) {
  const { t } = useTranslation();
  const { units } = useSettings();
  const today = useToday();
  const zones = useMemo(() => [zone], [zone]);
  const { id, expeditionId, kind, name, notes, colour, geometryType, coordinates, createdAt, utcOffsetMin } = zone;
  const kindLabel = t(`common.zoneKind.${kind}`);
  const perimeter = geometryType === "polygon" ? formatQuantity(getLength(getPerimeterM(coordinates), units)) : null;

  return (
    <RecordDetail
      owner={{ ownerType: "zone", ownerId: id }}
      expeditionId={expeditionId}
      title={name}
      subtitle={`${kindLabel} · ${formatMoment(createdAt, utcOffsetMin, today)}`}
    >
      <MiniMap zones={zones} expeditionId={expeditionId} height={MAP_HEIGHT}>
        <GoToButton target={{ recordType: "zone", recordId: id }} />
      </MiniMap>
      <Panel>
        <View style={styles.summary}>
          <View accessible style={styles.size}>
            <Text variant="labelSmall" tone="muted">
              {t(`zone.size.${geometryType}`)}
            </Text>
            <Figure quantity={getZoneSize(zone, units)} size="large" />
          </View>
          <RecordIcon recordStyle={{ icon: ZONE_KIND_STYLES[kind].icon, colour }} size={48} />
        </View>
        <FieldGrid
          fields={[
            {
              label: t("zone.fields.name"),
              value: name.length > MAX_HEADER_TITLE_LENGTH ? name : null,
              isFullWidth: true,
            },
            { label: t("zone.fields.kind"), value: kindLabel },
            { label: t("zone.fields.points"), value: String(coordinates.length) },
            { label: t("zone.fields.perimeter"), value: perimeter },
            { label: t("zone.fields.created"), value: formatDateTime(createdAt, utcOffsetMin) },
            { label: t("zone.fields.notes"), value: notes, isFullWidth: true },
          ]}
        />
        <PositionRow position={getMeanPosition(coordinates)} />
      </Panel>
    </RecordDetail>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  size: { flex: 1 },
});
