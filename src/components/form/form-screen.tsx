import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/layout";

import { Button } from "../control/button";
import { Screen, screenStyles } from "../layout/screen";
import { Notice } from "../status/notice";

interface Props {
  title: string;
  subtitle?: string;
  onSave: () => void;
  isSaving: boolean;
  /** Shown above Save, where the keyboard cannot hide it. */
  errorMessage: string | null;
  children: ReactNode;
}

/** A full-screen form whose focused field and Save button stay above the keyboard. */
export function FormScreen({ title, subtitle, onSave, isSaving, errorMessage, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen title={title} subtitle={subtitle} exit="close">
      <KeyboardAwareScrollView
        style={styles.fields}
        contentContainerStyle={screenStyles.content}
        bottomOffset={footerHeight - insets.bottom + SPACING.xl}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.md }]}
        >
          {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
          <Button label={t("common.save")} onPress={onSave} isLoading={isSaving} />
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flex: 1 },
  footer: { padding: SPACING.md, gap: SPACING.sm },
});
