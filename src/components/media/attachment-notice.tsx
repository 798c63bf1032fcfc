import { useTranslation } from "react-i18next";
import { ActivityIndicator, Linking, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import { MAX_MEDIA_PER_RECORD } from "@/data/entities/media";
import type { AttachmentState } from "@/services/media/attachment-editor";
import { logError } from "@/utils/log-error";

import { Button } from "../control/button";
import { Text } from "../display/text";
import { Notice } from "../status/notice";

const PERMISSION_ICONS = {
  cameraDenied: "camera-off-outline",
  galleryDenied: "image-off-outline",
  microphoneDenied: "microphone-off",
} as const;

interface Props {
  state: AttachmentState;
  onRetry: () => void;
  onLeaveOut: () => void;
}

function openSettings() {
  Linking.openSettings().catch((error: unknown) => logError("Opening of the system settings", error));
}

/** Says why nothing can be attached right now, with the next action. */
export function AttachmentNotice({ state: { attachments, captures, isBusy, problem }, onRetry, onLeaveOut }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (isBusy) {
    return (
      <View style={styles.row}>
        <ActivityIndicator color={colors.primary} />
        <Text tone="muted">{t("media.adding")}</Text>
      </View>
    );
  }
  if (captures.length > 0) {
    const hasFailed = problem === "storeFailed";
    return (
      <>
        <Notice
          tone={hasFailed ? "error" : "warning"}
          message={t(hasFailed ? "media.problem.storeFailed" : "media.problem.interrupted", { count: captures.length })}
        />
        <View style={styles.row}>
          <Button variant="text" label={t("media.leaveOut.label")} onPress={onLeaveOut} />
          <Button variant="tonal" label={t(hasFailed ? "common.retry" : "media.problem.attach")} onPress={onRetry} />
        </View>
      </>
    );
  }
  if (problem === "photoFailed" || problem === "memoFailed") {
    return <Notice tone="error" message={t(`media.problem.${problem}`)} />;
  }
  if (problem !== null && problem !== "storeFailed") {
    return (
      <Notice
        tone="warning"
        icon={PERMISSION_ICONS[problem]}
        message={t(`media.problem.${problem}`)}
        action={{ label: t("common.openSettings"), onPress: openSettings }}
      />
    );
  }
  if (attachments.length < MAX_MEDIA_PER_RECORD) return null;
  return <Notice tone="info" message={t("media.limitReached", { max: MAX_MEDIA_PER_RECORD })} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center", gap: SPACING.sm },
});
