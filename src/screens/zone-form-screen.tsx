import { useTranslation } from "react-i18next";

import { RecordFormLoader } from "@/components/record/record-form-loader";
import { ZoneEditor } from "@/components/zone/zone-editor";
import { useRuntime } from "@/hooks/use-runtime";
import { createZoneFields } from "@/services/zone/zone-fields";
import { ZONE_FORM } from "@/services/zone/zone-form";

import type { ScreenProps } from "./screen-props";

export function ZoneFormScreen({ route }: ScreenProps<"ZoneForm">) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  return (
    <RecordFormLoader
      definition={ZONE_FORM}
      target={route.params}
      title={t("zone.detail.title")}
      createFields={() => createZoneFields(clock)}
    >
      {(content) => <ZoneEditor content={content} />}
    </RecordFormLoader>
  );
}
