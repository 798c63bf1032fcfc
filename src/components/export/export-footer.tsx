import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import type { ExportControl } from "@/hooks/export/use-export";

import { Button } from "../control/button";
import { Notice } from "../status/notice";
import { ExportProgressPanel } from "./export-progress-panel";
import { ExportResultRow } from "./export-result-row";
import { FooterBar } from "./footer-bar";
import { SkippedMediaNotice } from "./skipped-media-notice";

interface Props {
  control: ExportControl;
  /** Why the chosen scope and format cannot be exported. */
  scopeProblem: string | null;
  /** What the chosen format leaves out. */
  formatLimits: string | null;
}

function ExportNotice({ control: { errorMessage, result }, scopeProblem, formatLimits }: Props) {
  if (scopeProblem !== null) return <Notice tone="warning" message={scopeProblem} />;
  if (errorMessage !== null) return <Notice tone="error" message={errorMessage} />;
  if (result?.skippedMedia.length) return <SkippedMediaNotice skippedMedia={result.skippedMedia} />;
  return formatLimits !== null && <Notice tone="info" message={formatLimits} />;
}

function ExportStatus(props: Props) {
  const { control, scopeProblem, formatLimits } = props;
  const { isRunning, progress, result, errorMessage } = control;
  if (isRunning) return <ExportProgressPanel progress={progress} onCancel={control.cancel} />;
  if ((scopeProblem ?? errorMessage ?? result ?? formatLimits) === null) return null;
  return (
    <View style={styles.outcome}>
      {result && <ExportResultRow result={result} onShare={control.shareAgain} />}
      <ExportNotice {...props} />
    </View>
  );
}

/** Generate keeps its position during an export, so that the second tap of a double tap never lands on Cancel. */
export function ExportFooter(props: Props) {
  const { control, scopeProblem } = props;
  const { t } = useTranslation();
  return (
    <FooterBar status={<ExportStatus {...props} />}>
      <Button
        icon="share-variant"
        label={t("exporting.generate")}
        onPress={control.generate}
        isLoading={control.isRunning}
        isDisabled={control.isRunning || scopeProblem !== null}
      />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  outcome: { padding: SPACING.md, paddingBottom: 0, gap: SPACING.sm },
});
