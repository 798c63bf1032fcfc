import { Fragment, memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text } from "react-native";

import { MARKER_COLOURS, MARKER_SIZES, SELECTION_FILL } from "@/constants/map-style";
import { LOG_CATEGORY_STYLES } from "@/constants/record-styles";
import { FONT_FAMILIES } from "@/constants/theme";
import type { LogCategory } from "@/data/entities/log";
import type { MapMarker } from "@/data/services/map-renderer";
import type { ScreenProjection } from "@/services/map/screen-projection";
import type { Point } from "@/utils/geo/web-mercator";

import { Icon } from "../../display/icon";
import { Disc, MarkerDisc } from "./disc";

// Memoised apart from their position, so that a pan does not render each glyph again.
const CategoryIcon = memo(function CategoryIcon({ category }: { category: LogCategory }) {
  return <Icon name={LOG_CATEGORY_STYLES[category].icon} size={MARKER_SIZES.logIcon} colour={MARKER_COLOURS.border} />;
});

function LogDisc({ center, category }: { center: Point; category: LogCategory }) {
  const { t } = useTranslation();
  return (
    <MarkerDisc
      label={t("map.logMarker", { category: t(`common.logCategory.${category}`) })}
      center={center}
      diameter={MARKER_SIZES.log}
      style={{ backgroundColor: LOG_CATEGORY_STYLES[category].colour }}
    >
      <CategoryIcon category={category} />
    </MarkerDisc>
  );
}

function ClusterDisc({ center, count }: { center: Point; count: number }) {
  const { t } = useTranslation();
  return (
    <MarkerDisc
      label={t("map.clusterMarker", { count })}
      center={center}
      diameter={MARKER_SIZES.cluster}
      style={styles.cluster}
    >
      <Text allowFontScaling={false} style={[styles.count, count >= 100 && styles.longCount]}>
        {count < 1000 ? count : `${Math.floor(count / 1000)}k`}
      </Text>
    </MarkerDisc>
  );
}

interface Props {
  projection: ScreenProjection;
  markers: MapMarker[];
  selectedId?: string | null;
}

export const MarkerLayer = memo(function MarkerLayer({ projection, markers, selectedId }: Props) {
  return markers.map((marker) => {
    const center = projection.toPoint(marker.position);
    if (marker.type === "cluster") return <ClusterDisc key={marker.id} center={center} count={marker.logs.length} />;
    return (
      <Fragment key={marker.id}>
        {marker.id === selectedId && (
          <Disc center={center} diameter={MARKER_SIZES.selection} style={styles.selection} />
        )}
        <LogDisc center={center} category={marker.category} />
      </Fragment>
    );
  });
});

const styles = StyleSheet.create({
  cluster: { backgroundColor: MARKER_COLOURS.cluster },
  count: { color: MARKER_COLOURS.border, fontFamily: FONT_FAMILIES.semiBold, fontSize: 13 },
  longCount: { fontSize: 11 },
  selection: {
    backgroundColor: SELECTION_FILL,
    borderWidth: 2,
    borderColor: MARKER_COLOURS.selection,
  },
});
