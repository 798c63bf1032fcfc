import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LOG_CATEGORY_STYLES } from "@/constants/record-styles";
import { LOG_CATEGORIES } from "@/data/entities/log";
import { useLogLocation } from "@/hooks/log/use-log-location";
import { useRecordForm } from "@/hooks/record/use-record-form";
import type { LogFields } from "@/services/log/log-fields";
import { LOG_FORM } from "@/services/log/log-form-definition";
import type { RecordFormContent } from "@/services/record/load-record-form";

import { Panel } from "../layout/panel";
import { ChoiceGrid } from "../record/choice-grid";
import { RecordFormScreen } from "../record/record-form-screen";
import { GpsRow } from "./gps-row";
import { LocationPanel } from "./location-panel";
import { LogContentPanel } from "./log-content-panel";
import { ObservedAtFields } from "./observed-at-fields";

// Fits "Vegetation", the longest category.
const MIN_CATEGORY_WIDTH = 80;

interface Props {
  content: RecordFormContent<LogFields>;
}

export function LogForm({ content }: Props) {
  const { t } = useTranslation();
  const { form, ...status } = useRecordForm(LOG_FORM, content);
  const { control, formState } = form;
  const categoryOptions = LOG_CATEGORIES.map((value) => ({
    value,
    label: t(`common.logCategory.${value}`),
    recordStyle: LOG_CATEGORY_STYLES[value],
  }));
  // A draft can be reopened far from where it was started.
  const startsFromGps = content.fields.location === null && !content.isRestored;
  const locationField = useLogLocation(form, startsFromGps);

  return (
    <RecordFormScreen
      title={t(content.isNew ? "log.newTitle" : "log.editTitle")}
      // The position can be scrolled out of view, and has no input that Save could focus.
      recordForm={{ ...status, errorMessage: formState.errors.location?.message ?? status.errorMessage }}
      lastPanel={
        <Panel>
          {locationField.location && <GpsRow field={locationField} />}
          <ObservedAtFields control={control} />
        </Panel>
      }
    >
      <Panel>
        <Controller
          control={control}
          name="category"
          rules={{ deps: ["species", "count"] }}
          render={({ field }) => (
            <ChoiceGrid
              label={t("log.category")}
              options={categoryOptions}
              minStackedWidth={MIN_CATEGORY_WIDTH}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Panel>
      <LogContentPanel control={control} />
      <LocationPanel field={locationField} />
    </RecordFormScreen>
  );
}
