import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "react-native-paper";

import type { RecordSortOrder } from "@/data/record-list";

import { ChoiceRow } from "../control/choice-row";
import { IconButton } from "../control/icon-button";
import { Sheet } from "../dialog/sheet";

interface Props {
  sortOrder: RecordSortOrder;
  hasPosition: boolean;
  onChange: (sortOrder: RecordSortOrder) => void;
}

export function SortButton({ sortOrder, hasPosition, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOrder(selectedOrder: RecordSortOrder) {
    setIsSheetOpen(false);
    onChange(selectedOrder);
  }

  return (
    <>
      <IconButton
        icon={sortOrder === "time" ? "sort-clock-descending-outline" : "map-marker-distance"}
        label={t("records.sort.label")}
        onPress={() => setIsSheetOpen(true)}
        style={{ backgroundColor: colors.surface }}
      />
      {isSheetOpen && (
        <Sheet title={t("records.sort.label")} onDismiss={() => setIsSheetOpen(false)}>
          <View>
            <ChoiceRow
              type="radio"
              title={t("records.sort.time")}
              isChecked={sortOrder === "time"}
              onPress={() => selectOrder("time")}
            />
            <ChoiceRow
              type="radio"
              title={t("records.sort.distance")}
              description={hasPosition ? undefined : t("records.sort.needsPosition")}
              isChecked={sortOrder === "distance"}
              isDisabled={!hasPosition}
              onPress={() => selectOrder("distance")}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
