import { useQuery } from "@tanstack/react-query";
import { useId } from "react";

import { queryKeys } from "@/constants/query-keys";
import type { RecordTarget } from "@/data/entities/draft";
import { loadRecordForm } from "@/services/record/load-record-form";
import type { RecordFormDefinition } from "@/services/record/record-form-definition";

import { useRuntime } from "../use-runtime";

/** Loads what a form starts with, once per mounted form: a cached copy would bring back overwritten values. */
export function useRecordFormContent<Fields, Input>(
  definition: RecordFormDefinition<Fields, Input>,
  target: RecordTarget,
  createFields: () => Fields,
) {
  const runtime = useRuntime();
  const formId = useId();
  return useQuery({
    queryKey: queryKeys.drafts.view("form", { formId, recordId: target.recordId }),
    queryFn: () => loadRecordForm(runtime, definition, target, createFields),
    staleTime: "static",
    gcTime: 0,
  });
}
