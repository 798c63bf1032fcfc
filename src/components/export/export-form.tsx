import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Expedition } from "@/data/entities/expedition";
import type { ExportFormat } from "@/data/export-format";
import type { RecordSelection, RecordType } from "@/data/record-selection";
import { useExport } from "@/hooks/export/use-export";
import { useExportSelection } from "@/hooks/export/use-export-selection";
import { describeFormatLimits, findScopeProblem, resolveScope } from "@/services/export/export-scope";

import { Screen, ScreenBody } from "../layout/screen";
import { ExportFooter } from "./export-footer";
import { FormatPanel } from "./format-panel";
import { RecordChecklist } from "./record-checklist";
import { ScopePanel } from "./scope-panel";

interface Props {
  expedition: Expedition;
  storedIds: RecordSelection;
}

export function ExportForm({ expedition, storedIds }: Props) {
  const { t } = useTranslation();
  const [format, setFormat] = useState<ExportFormat>("zip");
  const [checklistType, setChecklistType] = useState<RecordType | null>(null);
  const { selection, setIsSelection, setSelectedIds } = useExportSelection(expedition.id);
  const scope = useMemo(() => resolveScope(storedIds, selection), [storedIds, selection]);
  const exportControl = useExport({ expeditionId: expedition.id, selection, format });
  // Another tab can replace the scope, and then opens this one.
  useFocusEffect(useCallback(() => () => setChecklistType(null), []));

  if (checklistType !== null) {
    return (
      <RecordChecklist
        expeditionId={expedition.id}
        recordType={checklistType}
        storedIds={storedIds[checklistType]}
        selectedIds={scope[checklistType]}
        onChange={(ids) => setSelectedIds(checklistType, ids)}
        onDone={() => setChecklistType(null)}
      />
    );
  }
  return (
    <Screen title={t("exporting.title")} subtitle={expedition.name}>
      <ScreenBody>
        <ScopePanel
          storedIds={storedIds}
          scope={scope}
          isSelection={selection !== null}
          onChangeIsSelection={setIsSelection}
          onOpenChecklist={setChecklistType}
        />
        <FormatPanel format={format} isSelection={selection !== null} onChange={setFormat} />
      </ScreenBody>
      <ExportFooter
        control={exportControl}
        scopeProblem={findScopeProblem(scope, format)}
        formatLimits={describeFormatLimits(scope, format)}
      />
    </Screen>
  );
}
