import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ZONE_KIND_STYLES } from "@/constants/record-styles";
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from "@/data/entities/fields";
import { ZONE_KINDS } from "@/data/entities/zone";
import { useProposedZoneName } from "@/hooks/zone/use-proposed-zone-name";
import type { ZoneForm } from "@/hooks/zone/use-zone-form";
import type { RecordFormContent } from "@/services/record/load-record-form";
import type { ZoneFields } from "@/services/zone/zone-fields";

import { Text } from "../display/text";
import { FormTextField } from "../form/form-text-field";
import { Panel } from "../layout/panel";
import { ChoiceGrid } from "../record/choice-grid";
import { RecordFormScreen } from "../record/record-form-screen";
import { ColourPicker } from "./colour-picker";
import { ShapePanel } from "./shape-panel";

const MIN_KIND_OPTION_WIDTH = 130;

interface Props {
  content: RecordFormContent<ZoneFields>;
  zoneForm: ZoneForm;
}

export function ZoneFieldsForm({ content, zoneForm }: Props) {
  const { t } = useTranslation();
  const { recordForm, kind, colour, shape, shapeErrorMessage, setDrawnShape } = zoneForm;
  const { control } = recordForm.form;
  const { field: kindField } = useController({ control, name: "kind" });
  const { field: colourField } = useController({ control, name: "colour" });
  const proposedName = useProposedZoneName(content.target, kind);
  const isLine = shape.geometryType === "line";
  const kindOptions = (isLine ? [kind] : ZONE_KINDS).map((value) => ({
    value,
    label: t(`common.zoneKind.${value}`),
    recordStyle: ZONE_KIND_STYLES[value],
  }));

  return (
    <RecordFormScreen title={t(content.isNew ? "zone.form.newTitle" : "zone.form.editTitle")} recordForm={recordForm}>
      <ShapePanel shape={shape} colour={colour} errorMessage={shapeErrorMessage} onEdit={() => setDrawnShape(shape)} />
      <Panel>
        <ChoiceGrid
          label={t("zone.fields.kind")}
          options={kindOptions}
          value={kind}
          onChange={kindField.onChange}
          minOptionWidth={MIN_KIND_OPTION_WIDTH}
        />
        {isLine && (
          <Text variant="bodySmall" tone="muted">
            {t("zone.form.lineKindHint")}
          </Text>
        )}
      </Panel>
      <Panel>
        <FormTextField
          control={control}
          name="name"
          label={t("zone.fields.name")}
          placeholder={proposedName}
          characterLimit={MAX_TITLE_LENGTH}
        />
        <FormTextField
          control={control}
          name="notes"
          label={t("zone.fields.notes")}
          placeholder={t("zone.form.notesPlaceholder")}
          characterLimit={MAX_NOTES_LENGTH}
          multiline
        />
      </Panel>
      <Panel title={t("zone.fields.colour")}>
        <ColourPicker value={colour} originalColour={content.fields.colour} onChange={colourField.onChange} />
      </Panel>
    </RecordFormScreen>
  );
}
