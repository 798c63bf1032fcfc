import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActiveExpeditionGate } from "@/components/expedition/active-expedition-gate";
import { GoToPanel } from "@/components/go-to/go-to-panel";
import { LocationBanner } from "@/components/location/location-banner";
import { ExpeditionMap } from "@/components/map/expedition-map";
import { MapActionBar } from "@/components/map/map-action-bar";
import { BottomPanels, TopPanels } from "@/components/map/map-panels";
import { MapPlaceholder } from "@/components/map/map-placeholder";
import { PreviewCard } from "@/components/map/preview-card";
import { RecordingBanner } from "@/components/trail/recording-banner";
import type { Expedition } from "@/data/entities/expedition";
import type { Position } from "@/data/geo";
import { playHaptic } from "@/hooks/haptics";
import { useMapContent } from "@/hooks/map/use-map-content";
import { useBackButton } from "@/hooks/use-back-button";
import type { RecordHit } from "@/services/map/hit-test";
import { createId } from "@/utils/create-id";

function ExpeditionMapScreen({ expedition }: { expedition: Expedition }) {
  const navigation = useNavigation();
  const contentQuery = useMapContent(expedition.id);
  const [selection, setSelection] = useState<RecordHit | null>(null);
  const [topInset, setTopInset] = useState(0);
  const [bottomInset, setBottomInset] = useState(0);
  useBackButton(selection !== null, () => setSelection(null));

  const createFormParams = () => ({ expeditionId: expedition.id, recordId: createId() });

  function addLogAt(position: Position) {
    playHaptic("impact");
    navigation.navigate("LogForm", { ...createFormParams(), position });
  }

  return (
    <View style={styles.fill}>
      {contentQuery.data ? (
        <ExpeditionMap
          expedition={expedition}
          content={contentQuery.data}
          insets={{ top: topInset, bottom: bottomInset }}
          selectedId={selection?.id}
          onSelect={setSelection}
          onLongPress={addLogAt}
        />
      ) : (
        <MapPlaceholder query={contentQuery} />
      )}
      <TopPanels onHeightChange={setTopInset}>
        <RecordingBanner />
        <LocationBanner />
        <GoToPanel />
      </TopPanels>
      <BottomPanels onHeightChange={setBottomInset}>
        {selection && <PreviewCard hit={selection} onDismiss={() => setSelection(null)} />}
        <MapActionBar
          expeditionId={expedition.id}
          onAddZone={() => navigation.navigate("ZoneForm", createFormParams())}
          onAddLog={() => navigation.navigate("LogForm", createFormParams())}
        />
      </BottomPanels>
    </View>
  );
}

export function MapScreen() {
  const { t } = useTranslation();
  return (
    <ActiveExpeditionGate title={t("common.tabs.map")}>
      {(expedition) => <ExpeditionMapScreen expedition={expedition} />}
    </ActiveExpeditionGate>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
