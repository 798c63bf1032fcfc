import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import { EXPORT_FORMATS, type ExportFormat } from "@/data/export-format";

import { ChoiceRow } from "../control/choice-row";
import { Panel } from "../layout/panel";

interface Props {
  format: ExportFormat;
  isSelection: boolean;
  onChange: (format: ExportFormat) => void;
}

export function FormatPanel({ format, isSelection, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Panel title={t("exporting.format.title")}>
      <View role="radiogroup" aria-label={t("exporting.format.title")} style={styles.options}>
        {EXPORT_FORMATS.map((option, index) => (
          <Fragment key={option}>
            {index > 0 && <Divider />}
            <ChoiceRow
              type="radio"
              title={t(`exporting.format.${option}.name`)}
              description={t(
                option === "zip" && isSelection
                  ? "exporting.format.zipSelectionDescription"
                  : `exporting.format.${option}.description`,
              )}
              isChecked={option === format}
              onPress={() => onChange(option)}
            />
          </Fragment>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  options: { marginVertical: -SPACING.sm },
});
