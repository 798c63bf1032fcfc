import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type KeyboardTypeOptions } from "react-native";

import type { CoordinateFormat } from "@/data/entities/settings";
import type { Position } from "@/data/geo";
import { usePositionEntry } from "@/hooks/position/use-position-entry";
import { isDegreeFormat } from "@/utils/coordinates/format-position";

import { Button } from "../control/button";
import { SegmentedControl } from "../control/segmented-control";
import { Sheet, sheetStyles } from "../dialog/sheet";
import { TextField } from "../form/text-field";
import { PositionPreview } from "./position-preview";

const FORMATS: readonly CoordinateFormat[] = ["decimal", "dms", "utm", "mgrs"];

// iOS's number pads have no minus sign. Android's has one, but none of the letters that the other formats need.
function getKeyboardType(format: CoordinateFormat): KeyboardTypeOptions {
  if (Platform.OS === "ios") return "numbers-and-punctuation";
  return format === "decimal" ? "numeric" : "default";
}

interface Props {
  position: Position | null;
  /** Called only with a position that differs from `position`. */
  onSubmit: (position: Position) => void;
  /** Also called when the user confirms without a change, so that a GPS fix keeps its accuracy. */
  onDismiss: () => void;
}

export function PositionSheet({ position, onSubmit, onDismiss }: Props) {
  const { t } = useTranslation();
  const entry = usePositionEntry(position);
  const longitudeRef = useRef<{ focus: () => void }>(null);

  function submitEntry() {
    if (!entry.position) entry.showProblems();
    else if (entry.isUnchanged) onDismiss();
    else onSubmit(entry.position);
  }

  const inputProps = {
    keyboardType: getKeyboardType(entry.format),
    autoCapitalize: "characters",
    autoComplete: "off",
    autoCorrect: false,
    returnKeyType: "done",
    submitBehavior: "submit",
    onSubmitEditing: submitEntry,
  } as const;

  return (
    <Sheet
      title={t("position.sheet.title")}
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="tonal" label={t("common.cancel")} onPress={onDismiss} style={sheetStyles.action} />
          <Button label={t("position.sheet.submit")} onPress={submitEntry} style={sheetStyles.action} />
        </>
      }
    >
      <SegmentedControl
        label={t("position.sheet.format")}
        options={FORMATS.map((value) => ({ value, label: t(`position.formats.${value}`) }))}
        value={entry.format}
        onChange={entry.changeFormat}
      />
      {isDegreeFormat(entry.format) ? (
        <>
          <TextField
            label={t("position.sheet.latitude")}
            {...inputProps}
            {...entry.getFieldProps("lat")}
            returnKeyType="next"
            onSubmitEditing={() => longitudeRef.current?.focus()}
          />
          <TextField
            ref={longitudeRef}
            label={t("position.sheet.longitude")}
            {...inputProps}
            {...entry.getFieldProps("lon")}
          />
        </>
      ) : (
        <TextField label={t(`position.sheet.${entry.format}`)} {...inputProps} {...entry.getFieldProps("reference")} />
      )}
      <PositionPreview position={entry.position} format={entry.format} />
    </Sheet>
  );
}
