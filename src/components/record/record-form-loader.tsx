import { Fragment, type ReactNode } from "react";

import type { RecordTarget } from "@/data/entities/draft";
import { useRecordFormContent } from "@/hooks/record/use-record-form-content";
import type { RecordFormContent } from "@/services/record/load-record-form";
import type { RecordFormDefinition } from "@/services/record/record-form-definition";

import { Screen } from "../layout/screen";
import { QueryContent } from "../status/query-content";

interface Props<Fields, Input> {
  definition: RecordFormDefinition<Fields, Input>;
  target: RecordTarget;
  /** The screen's title until the content has loaded. */
  title: string;
  /** Returns the fields of a new record. */
  createFields: () => Fields;
  children: (content: RecordFormContent<Fields>) => ReactNode;
}

export function RecordFormLoader<Fields, Input>({
  definition,
  target,
  title,
  createFields,
  children,
}: Props<Fields, Input>) {
  const query = useRecordFormContent(definition, target, createFields);
  if (query.data) return <Fragment key={target.recordId}>{children(query.data)}</Fragment>;
  return (
    <Screen title={title} exit="close">
      <QueryContent query={query} />
    </Screen>
  );
}
