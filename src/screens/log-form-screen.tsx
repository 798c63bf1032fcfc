import { useTranslation } from "react-i18next";

import { LogForm } from "@/components/log/log-form";
import { RecordFormLoader } from "@/components/record/record-form-loader";
import { useRuntime } from "@/hooks/use-runtime";
import { createLogFields } from "@/services/log/log-fields";
import { LOG_FORM } from "@/services/log/log-form-definition";

import type { ScreenProps } from "./screen-props";

export function LogFormScreen({ route }: ScreenProps<"LogForm">) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const { position, ...target } = route.params;
  return (
    <RecordFormLoader
      definition={LOG_FORM}
      target={target}
      title={t("log.detailTitle")}
      createFields={() => createLogFields(clock, position)}
    >
      {(content) => <LogForm content={content} />}
    </RecordFormLoader>
  );
}
