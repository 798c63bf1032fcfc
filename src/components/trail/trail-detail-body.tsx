import { useTranslation } from "react-i18next";

import { useExportTrail } from "@/hooks/trail/use-export-trail";
import type { TrailDetail } from "@/services/trail/load-trail-detail";

import { Button } from "../control/button";
import { ScreenBody } from "../layout/screen";
import { MiniMap } from "../map/mini-map";
import { Notice } from "../status/notice";
import { ElevationPanel } from "./elevation-panel";
import { SegmentList } from "./segment-list";
import { TrailFigures } from "./trail-figures";

const MAP_HEIGHT = 220;

interface Props {
  detail: TrailDetail;
}

export function TrailDetailBody({ detail }: Props) {
  const { t } = useTranslation();
  const { trail, lines, segments, pointCount } = detail;
  const exportTrail = useExportTrail(trail);
  return (
    <ScreenBody>
      {trail.state !== "stopped" && <Notice tone="info" message={t("trail.stillOpen")} />}
      {pointCount > 0 ? (
        <MiniMap lines={lines} height={MAP_HEIGHT} />
      ) : (
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          title={t("trail.noPoints.title")}
          message={t("trail.noPoints.message")}
        />
      )}
      <TrailFigures detail={detail} />
      {pointCount > 0 && <ElevationPanel trail={trail} />}
      <SegmentList segments={segments} />
      {pointCount > 0 && (
        <Button variant="tonal" icon="share-variant-outline" label={t("trail.export")} onPress={exportTrail} />
      )}
    </ScreenBody>
  );
}
