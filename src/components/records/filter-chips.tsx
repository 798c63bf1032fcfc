import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";
import { LOG_CATEGORY_STYLES, ZONE_KIND_STYLES } from "@/constants/record-styles";
import { LOG_CATEGORIES } from "@/data/entities/log";
import { ZONE_KINDS } from "@/data/entities/zone";
import type { RecordFilter } from "@/data/record-list";
import type { RecordType } from "@/data/record-selection";

import { Chip } from "../control/chip";
import { DayRangeChip } from "./day-range-chip";

function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((otherValue) => otherValue !== value) : [...values, value];
}

interface Props {
  recordType: RecordType;
  filter: RecordFilter;
  onChange: (changes: Partial<RecordFilter>) => void;
}

export function FilterChips({ recordType, filter, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView
      key={recordType}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <DayRangeChip range={filter} onChange={onChange} />
      {recordType !== "trail" && (
        <Chip
          icon="paperclip"
          label={t("records.hasMedia")}
          isSelected={filter.hasMedia}
          onPress={() => onChange({ hasMedia: !filter.hasMedia })}
        />
      )}
      {recordType === "log" &&
        LOG_CATEGORIES.map((category) => (
          <Chip
            key={category}
            icon={LOG_CATEGORY_STYLES[category].icon}
            iconColour={LOG_CATEGORY_STYLES[category].colour}
            label={t(`common.logCategory.${category}`)}
            isSelected={filter.categories.includes(category)}
            onPress={() => onChange({ categories: toggleValue(filter.categories, category) })}
          />
        ))}
      {recordType === "zone" &&
        ZONE_KINDS.map((kind) => (
          <Chip
            key={kind}
            icon={ZONE_KIND_STYLES[kind].icon}
            iconColour={ZONE_KIND_STYLES[kind].colour}
            label={t(`common.zoneKind.${kind}`)}
            isSelected={filter.kinds.includes(kind)}
            onPress={() => onChange({ kinds: toggleValue(filter.kinds, kind) })}
          />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: 2 },
});
