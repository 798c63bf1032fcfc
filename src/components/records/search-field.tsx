import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { FONT_FAMILIES } from "@/constants/theme";

import { IconButton } from "../control/icon-button";
import { Icon } from "../display/icon";

const MAX_SEARCH_LENGTH = 200;

interface Props {
  value: string;
  placeholder: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, placeholder, onChange }: Props) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="magnify" size={22} colour={colors.onSurfaceVariant} />
      <TextInput
        aria-label={t("records.searchLabel")}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? "dark" : "light"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value !== "" && <IconButton icon="close" label={t("records.clearSearch")} onPress={() => onChange("")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: BORDER_RADIUS,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
