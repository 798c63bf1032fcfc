import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import type { Trail } from "@/data/entities/trail";
import { useElevationProfile } from "@/hooks/trail/use-trail-detail";
import { useSettings } from "@/hooks/use-settings";
import { formatQuantity, getShortLength } from "@/utils/format/measurements";

import { FieldGrid } from "../display/field-grid";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";
import { Notice } from "../status/notice";
import { CHART_HEIGHT, ElevationChart } from "./elevation-chart";

const FIGURE_NAMES = ["ascent", "descent", "lowest", "highest"] as const;

interface Props {
  trail: Trail;
}

function ElevationContent({ trail }: Props) {
  const { t } = useTranslation();
  const { units } = useSettings();
  const { data: profile, isError, refetch } = useElevationProfile(trail);
  if (isError) {
    const action = { label: t("common.retry"), onPress: () => void refetch() };
    return <Notice tone="error" message={t("common.loadFailed.title")} action={action} />;
  }
  if (profile === undefined) return <ActivityIndicator aria-label={t("common.loading")} style={styles.placeholder} />;
  if (profile === null) return <Text tone="muted">{t("trail.elevation.unavailable")}</Text>;
  return (
    <>
      <ElevationChart profile={profile} />
      <FieldGrid
        fields={FIGURE_NAMES.map((name) => ({
          label: t(`trail.elevation.${name}`),
          value: formatQuantity(getShortLength(profile[`${name}M`], units)),
        }))}
      />
    </>
  );
}

export function ElevationPanel({ trail }: Props) {
  const { t } = useTranslation();
  return (
    <Panel title={t("trail.elevation.title")}>
      <ElevationContent trail={trail} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: CHART_HEIGHT },
});
