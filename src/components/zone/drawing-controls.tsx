import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { zoneSchema, type ZoneShape } from "@/data/entities/zone";
import type { ShapeDrawing } from "@/hooks/zone/use-shape-drawing";

import { Button } from "../control/button";
import { SegmentedControl } from "../control/segmented-control";
import { Figure } from "../display/figure";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";
import { HereButton } from "./here-button";
import { ShapeFigure } from "./shape-figure";

const GEOMETRY_TYPES = zoneSchema.shape.geometryType.options;
const NO_QUANTITY = { value: "–", unit: "" };

interface Props {
  shape: ZoneShape;
  drawing: ShapeDrawing;
}

export function DrawingControls({ shape, drawing }: Props) {
  const { t } = useTranslation();
  const vertexCount = shape.coordinates.length;
  return (
    <Panel isFloating>
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.measurement}>
          <Text variant="labelSmall" tone="muted">
            {t("zone.pointCount", { count: vertexCount })}
          </Text>
          {drawing.problem ? <Figure quantity={NO_QUANTITY} /> : <ShapeFigure shape={shape} />}
        </View>
        <View style={styles.geometryType}>
          <SegmentedControl
            label={t("zone.drawing.geometryTypeLabel")}
            options={GEOMETRY_TYPES.map((value) => ({ value, label: t(`zone.geometryType.${value}`) }))}
            value={shape.geometryType}
            onChange={drawing.setGeometryType}
          />
        </View>
      </View>
      <View style={[styles.row, styles.buttons]}>
        <Button
          variant="tonal"
          icon="undo"
          label={t("zone.drawing.undo")}
          isDisabled={vertexCount === 0}
          onPress={drawing.removeLastVertex}
          style={styles.button}
        />
        <HereButton onPosition={drawing.addVertex} onRefuse={drawing.refuseAction} style={styles.button} />
        <Button label={t("zone.drawing.finish")} onPress={drawing.finishShape} style={styles.button} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  measurement: { flex: 1 },
  geometryType: { flex: 1.2 },
  buttons: { flexWrap: "wrap" },
  button: { flexGrow: 1, minWidth: "30%", paddingHorizontal: SPACING.sm },
});
