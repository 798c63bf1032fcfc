import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";
import { useRecordPreview } from "@/hooks/map/use-map-previews";
import { useOpenRecord } from "@/hooks/use-open-record";
import type { RecordHit } from "@/services/map/hit-test";

import { Panel } from "../layout/panel";
import { PreviewRow } from "./preview-row";

interface Props {
  hit: RecordHit;
  /** Called when the card opens the record's Detail. */
  onDismiss: () => void;
}

/** The tapped log, zone or trail. It disappears when the record is deleted. */
export function PreviewCard({ hit, onDismiss }: Props) {
  const preview = useRecordPreview(hit).data;
  const openRecord = useOpenRecord();
  if (!preview) return null;
  return (
    <Panel isFloating style={styles.card}>
      <PreviewRow
        preview={preview}
        onPress={() => {
          onDismiss();
          openRecord(preview.type, preview.id);
        }}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
});
