import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { MAX_MEDIA_PER_RECORD } from "@/data/entities/media";
import { playHaptic } from "@/hooks/haptics";
import { useAttachments } from "@/hooks/media/use-attachments";
import { countAttachments, type AttachmentEditor } from "@/services/media/attachment-editor";

import { Panel } from "../layout/panel";
import { AddAttachmentButton } from "./add-attachment-button";
import { AttachmentNotice } from "./attachment-notice";
import { MemoRecorderPanel } from "./memo-recorder-panel";
import { MemoRow } from "./memo-row";
import { PhotoStrip } from "./photo-strip";

const THUMBNAIL_SIZE = 96;

interface Props {
  editor: AttachmentEditor;
  isDisabled: boolean;
}

/** The photos and memos of a form, with the buttons that add them. */
export function AttachmentsPanel({ editor, isDisabled }: Props) {
  const { t } = useTranslation();
  const { state, removeAttachment, leaveOutCaptures } = useAttachments(editor);
  const { attachments, memoRecording, isBusy } = state;
  const photos = attachments.filter(({ type }) => type === "photo");
  const memos = attachments.filter(({ type }) => type === "audio");
  const attachmentCount = countAttachments(state);
  const isAddingDisabled = isDisabled || isBusy || attachmentCount >= MAX_MEDIA_PER_RECORD;

  return (
    <Panel title={t("media.title")} caption={t("media.count", { current: attachmentCount, max: MAX_MEDIA_PER_RECORD })}>
      {memoRecording ? (
        <MemoRecorderPanel
          recording={memoRecording}
          onStop={() => {
            playHaptic("impact");
            void editor.stopMemo();
          }}
        />
      ) : (
        <View style={styles.buttons}>
          <AddAttachmentButton
            icon="camera-outline"
            label={t("media.add.camera")}
            isDisabled={isAddingDisabled}
            onPress={() => editor.addPhotos("camera")}
          />
          <AddAttachmentButton
            icon="image-outline"
            label={t("media.add.gallery")}
            isDisabled={isAddingDisabled}
            onPress={() => editor.addPhotos("gallery")}
          />
          <AddAttachmentButton
            icon="microphone-outline"
            label={t("media.add.memo")}
            accessibilityLabel={t("media.add.memoLabel")}
            isDisabled={isAddingDisabled}
            onPress={() => {
              playHaptic("impact");
              void editor.startMemo();
            }}
          />
        </View>
      )}
      <AttachmentNotice state={state} onRetry={() => editor.retryCaptures()} onLeaveOut={leaveOutCaptures} />
      {photos.length > 0 && (
        <PhotoStrip
          photos={photos}
          photoWidth={THUMBNAIL_SIZE}
          photoHeight={THUMBNAIL_SIZE}
          onRemove={removeAttachment}
        />
      )}
      {memos.map((memo, index) => (
        <MemoRow
          key={memo.id}
          memo={memo}
          number={index + 1}
          isDisabled={memoRecording !== null}
          onRemove={() => removeAttachment(memo)}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: SPACING.sm },
});
