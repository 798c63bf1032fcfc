import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";

import { useLocationAccess } from "@/hooks/location/use-location-access";
import { useRecorderStatus } from "@/hooks/trail/use-recorder-status";
import { useRecordingActions } from "@/hooks/trail/use-recording-actions";

import { Button } from "../control/button";
import { IconButton } from "../control/icon-button";

interface Props {
  expeditionId: string;
}

/** Record, or else pause or resume with stop, as siblings for a flex row. */
export function RecordingControls({ expeditionId }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { start, pause, resume, stop } = useRecordingActions();
  const state = useRecorderStatus(({ trail }) => (trail?.expeditionId === expeditionId ? trail.state : null));
  const isDenied = useLocationAccess()?.permission === "denied";

  if (state === null) {
    return (
      <Button
        variant="tonal"
        icon="record-circle-outline"
        label={t("recording.record")}
        accessibilityLabel={t("recording.recordTrail")}
        isDisabled={isDenied}
        onPress={() => start(expeditionId)}
      />
    );
  }
  return (
    <>
      {state === "recording" ? (
        <IconButton variant="tonal" icon="pause" label={t("recording.pause")} onPress={pause} />
      ) : (
        <IconButton variant="filled" icon="play" label={t("recording.resume")} isDisabled={isDenied} onPress={resume} />
      )}
      <IconButton variant="tonal" icon="stop" iconColour={colors.tertiary} label={t("recording.stop")} onPress={stop} />
    </>
  );
}
