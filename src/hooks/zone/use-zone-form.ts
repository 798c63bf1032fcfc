import { useNavigation } from "@react-navigation/native";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ZoneShape } from "@/data/entities/zone";
import type { RecordFormContent } from "@/services/record/load-record-form";
import { getZoneColour, getZoneKind, type ZoneFields } from "@/services/zone/zone-fields";
import { ZONE_FORM } from "@/services/zone/zone-form";
import { removeRepeatedVertices } from "@/utils/geo/zone-shape";

import { useRecordForm } from "../record/use-record-form";
import { useConfirm } from "../use-confirm";

export type ZoneForm = ReturnType<typeof useZoneForm>;

/** The state of both modes of the Zone form. Draw mode edits a copy of the shape, which only Finish applies. */
export function useZoneForm(content: RecordFormContent<ZoneFields>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const recordForm = useRecordForm(ZONE_FORM, content);
  const { control } = recordForm.form;
  const selectedKind = useWatch({ control, name: "kind" });
  const selectedColour = useWatch({ control, name: "colour" });
  const { field: shapeField, fieldState: shapeState } = useController({ control, name: "shape" });
  const { field: drawnShapeField } = useController({ control, name: "drawnShape" });
  const shape = shapeField.value;
  const drawnShape = drawnShapeField.value;
  const hasFinishedShape = shape.coordinates.length > 0;

  function finishDrawing(finishedShape: ZoneShape) {
    shapeField.onChange(removeRepeatedVertices(finishedShape));
    drawnShapeField.onChange(null);
  }

  function confirmShapeDiscard() {
    return confirm({
      title: t("zone.drawing.discard.title"),
      message: t("zone.drawing.discard.message"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.discardChanges.keepEditing"),
      isDestructive: true,
    });
  }

  async function cancelDrawing() {
    if (!hasFinishedShape) return navigation.goBack();
    const isShapeChanged = JSON.stringify(drawnShape) !== JSON.stringify(shape);
    if (!isShapeChanged || (await confirmShapeDiscard())) drawnShapeField.onChange(null);
  }

  return {
    recordForm,
    kind: getZoneKind({ kind: selectedKind, shape }),
    colour: getZoneColour({ kind: selectedKind, shape, colour: selectedColour }),
    shape,
    shapeErrorMessage: shapeState.error?.message,
    hasFinishedShape,
    drawnShape,
    setDrawnShape: (nextShape: ZoneShape) => drawnShapeField.onChange(nextShape),
    finishDrawing,
    cancelDrawing,
  };
}
