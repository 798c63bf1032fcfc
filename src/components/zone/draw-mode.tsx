import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/layout";
import { lightTheme } from "@/constants/theme";
import type { RecordTarget } from "@/data/entities/draft";
import type { ZoneShape } from "@/data/entities/zone";
import { useBackButton } from "@/hooks/use-back-button";
import { useShapeDrawing } from "@/hooks/zone/use-shape-drawing";
import type { ZoneForm } from "@/hooks/zone/use-zone-form";

import { Panel } from "../layout/panel";
import { ScreenHeader } from "../layout/screen-header";
import { AccuracyBadge } from "../location/accuracy-badge";
import { DrawingMap } from "../map/drawing-map";
import { Notice } from "../status/notice";
import { DrawingControls } from "./drawing-controls";
import { DrawingNotice } from "./drawing-notice";

// The map lightens these on a dark base map. An offline map stays light in the dark theme.
const SHAPE_COLOURS = { valid: lightTheme.colors.primary, crossing: lightTheme.colors.error };

interface Props {
  target: RecordTarget;
  shape: ZoneShape;
  zoneForm: ZoneForm;
}

export function DrawMode({ target, shape, zoneForm }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const { recordForm, hasFinishedShape, setDrawnShape, finishDrawing, cancelDrawing } = zoneForm;
  const drawing = useShapeDrawing({ shape, onChange: setDrawnShape, onFinish: finishDrawing });
  useBackButton(hasFinishedShape, () => void cancelDrawing());

  const top = insets.top + SPACING.sm;
  const bottom = insets.bottom + SPACING.md;
  return (
    <View style={styles.fill}>
      <DrawingMap
        expeditionId={target.expeditionId}
        hiddenZoneId={target.recordId}
        shape={shape}
        colour={drawing.problem === "selfIntersection" ? SHAPE_COLOURS.crossing : SHAPE_COLOURS.valid}
        insets={{ top: top + headerHeight, bottom: bottom + footerHeight }}
        onAddVertex={drawing.addVertex}
        onMoveVertex={drawing.moveVertex}
      />
      <View
        style={[styles.overlay, { top }]}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        <Panel isFloating style={styles.header}>
          <ScreenHeader
            title={t(hasFinishedShape ? "zone.editShape" : "zone.drawing.title")}
            subtitle={t(
              shape.coordinates.length > 1 ? "zone.drawing.dragHint" : `zone.drawing.hint.${shape.geometryType}`,
            )}
            actions={<AccuracyBadge />}
            exit="close"
            onExit={() => void cancelDrawing()}
          />
        </Panel>
      </View>
      <View
        style={[styles.overlay, { bottom }]}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {recordForm.hasDraftFailed && <Notice tone="error" message={t("media.record.draftFailed")} />}
        <DrawingNotice refusal={drawing.refusal} problem={drawing.problem} />
        <DrawingControls shape={shape} drawing={drawing} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { position: "absolute", left: SPACING.md, right: SPACING.md, gap: SPACING.sm },
  header: { padding: 0, paddingRight: SPACING.sm },
});
