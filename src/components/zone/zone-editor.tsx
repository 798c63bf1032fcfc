import { useZoneForm } from "@/hooks/zone/use-zone-form";
import type { RecordFormContent } from "@/services/record/load-record-form";
import type { ZoneFields } from "@/services/zone/zone-fields";

import { DrawMode } from "./draw-mode";
import { ZoneFieldsForm } from "./zone-fields-form";

interface Props {
  content: RecordFormContent<ZoneFields>;
}

/** Holds one form state for both modes, so the typed fields outlast a change of the shape. */
export function ZoneEditor({ content }: Props) {
  const zoneForm = useZoneForm(content);
  if (zoneForm.drawnShape) return <DrawMode target={content.target} shape={zoneForm.drawnShape} zoneForm={zoneForm} />;
  return <ZoneFieldsForm content={content} zoneForm={zoneForm} />;
}
