import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import type { ZoneShape } from "@/data/entities/zone";

import { Button } from "../control/button";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";
import { MiniMap } from "../map/mini-map";
import { Notice } from "../status/notice";
import { ShapeFigure } from "./shape-figure";

const MAP_HEIGHT = 124;

interface Props {
  shape: ZoneShape;
  colour: string;
  errorMessage?: string;
  onEdit: () => void;
}

/** The finished shape in the Zone form, with its area or length. */
export function ShapePanel({ shape, colour, errorMessage, onEdit }: Props) {
  const { t } = useTranslation();
  const zones = useMemo(() => [{ id: "shape", name: "", colour, ...shape }], [colour, shape]);
  return (
    <Panel>
      <View style={styles.row}>
        <View style={styles.map}>
          <MiniMap zones={zones} height={MAP_HEIGHT} />
        </View>
        <View style={styles.summary}>
          <View accessible>
            <Text variant="labelSmall" tone="muted">
              {t(`zone.size.${shape.geometryType}`)} · {t("zone.pointCount", { count: shape.coordinates.length })}
            </Text>
            <ShapeFigure shape={shape} />
          </View>
          <Button variant="tonal" icon="vector-polyline-edit" label={t("zone.editShape")} onPress={onEdit} />
        </View>
      </View>
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  map: { flexGrow: 1, flexBasis: 110 },
  summary: { flexGrow: 1, flexShrink: 1, justifyContent: "space-between", gap: SPACING.sm },
});
