import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CoordinateFormat } from "@/data/entities/settings";
import { formatPosition } from "@/utils/coordinates/format-position";

import { ChoiceRow } from "../control/choice-row";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";

const COORDINATE_FORMATS = ["decimal", "dms", "utm", "mgrs"] as const;
const EXAMPLE_POSITION = { lat: 46.37833, lon: 13.83667 };

interface Props {
  value: CoordinateFormat;
  onChange: (format: CoordinateFormat) => void;
}

export function CoordinateFormatPanel({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Panel title={t("settings.coordinates.title")}>
      <View role="radiogroup" aria-label={t("settings.coordinates.title")}>
        {COORDINATE_FORMATS.map((format) => (
          <ChoiceRow
            key={format}
            type="radio"
            title={t(`settings.coordinates.${format}`)}
            description={formatPosition(EXAMPLE_POSITION, format)}
            isChecked={format === value}
            onPress={() => onChange(format)}
          />
        ))}
      </View>
      <Text variant="bodySmall" tone="muted">
        {t("settings.coordinates.hint")}
      </Text>
    </Panel>
  );
}
