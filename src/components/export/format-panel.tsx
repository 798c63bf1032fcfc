import type { TFunction } from "i18next";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import { EXPORT_FORMATS, type ExportFormat } from "@/data/export-format";
import type { RecordSelection } from "@/data/record-selection";
import { findScopeProblem } from "@/services/export/export-scope";

import { ChoiceRow } from "../control/choice-row";
import { Panel } from "../layout/panel";
import { Notice } from "../status/notice";

/** What the user should know about exporting `scope` as `format`, or "" when there is nothing to add. */
function describeLimits(t: TFunction, format: ExportFormat, scope: RecordSelection): string {
  if (findScopeProblem(scope, format) !== null) return "";
  const { log, zone, trail } = scope;
  const sentences = [
    format === "gpx" && zone.length > 0 && t("exporting.zonesOmitted", { count: zone.length }),
    format === "csv" && trail.length > 0 && t("exporting.trailsOmitted", { count: trail.length }),
    format === "csv" && log.length > 0 && zone.length > 0 && t("exporting.csvArchive"),
  ];
  return sentences.filter(Boolean).join(" ");
}

interface Props {
  format: ExportFormat;
  scope: RecordSelection;
  isSelection: boolean;
  onChange: (format: ExportFormat) => void;
}

export function FormatPanel({ format, scope, isSelection, onChange }: Props) {
  const { t } = useTranslation();
  const limits = describeLimits(t, format, scope);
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
            {option === format && limits !== "" && (
              <View style={styles.notice}>
                <Notice tone="info" message={limits} />
              </View>
            )}
          </Fragment>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  options: { marginVertical: -SPACING.sm },
  notice: { paddingBottom: SPACING.sm },
});
