import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";

import { Touchable } from "../control/touchable";
import { Badge } from "../display/badge";
import { Text } from "../display/text";
import { describeTaxon } from "./describe-taxon";

interface Props {
  name: string;
  commonName: string | null;
  tsn: string | null;
  isSynonym?: boolean;
  onPress: () => void;
}

export function SpeciesRow({ name, commonName, tsn, isSynonym, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const description = describeTaxon(commonName, tsn);
  return (
    <Touchable role="button" onPress={onPress} style={[styles.row, { borderTopColor: colors.outlineVariant }]}>
      <View style={styles.texts}>
        <Text variant="bodyLarge" isItalic={description !== ""}>
          {name}
        </Text>
        {description !== "" && (
          <Text variant="bodySmall" tone="muted">
            {description}
          </Text>
        )}
      </View>
      {isSynonym && <Badge tone="warning" label={t("species.synonym")} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  texts: { flex: 1 },
});
