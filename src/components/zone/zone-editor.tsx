import { useZoneForm } from "@/hooks/zone/use-zone-form";
import type { RecordFormContent } from "@/services/record/load-record-form";
import type { ZoneFields } from "@/services/zone/zone-fields";

import { DoubleTapGuard } from "../control/double-tap-guard";
import { DrawMode } from "./draw-mode";
import { ZoneFieldsForm } from "./zone-fields-form";

interface Props {
  content: RecordFormContent<ZoneFields>;
}

/** Holds one form state for both modes, so the typed fields outlast a change of the shape. */
export function ZoneEditor({ content }: Props) {
  const zoneForm = useZoneForm(content);
  const { drawnShape, hasFinishedShape } = zoneForm;
  return (
    <>
      {drawnShape ? (
        <DrawMode target={content.target} shape={drawnShape} zoneForm={zoneForm} />
      ) : (
        <ZoneFieldsForm content={content} zoneForm={zoneForm} />
      )}
      {/* Save appears where Finish was, and the map where "Edit shape" was. */}
      {hasFinishedShape && <DoubleTapGuard key={drawnShape ? "drawMode" : "form"} />}
    </>
  );
}
