import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../control/button";
import { EmptyState } from "./empty-state";
import { LoadingState } from "./loading-state";

interface Props<Data> {
  query: { data: Data | null | undefined; isError: boolean; refetch: () => Promise<unknown> };
  /** Omitted when the caller renders the loaded data itself. */
  children?: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, or else its loading, error or not-found (null data) state. */
export function QueryContent<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation();
  if (query.data === null) {
    return (
      <EmptyState icon="map-marker-off" title={t("common.notFound.title")} message={t("common.notFound.message")} />
    );
  }
  if (query.data !== undefined) return children?.(query.data);
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      tone="error"
      icon="database-alert"
      title={t("common.loadFailed.title")}
      message={t("common.loadFailed.message")}
    >
      <Button label={t("common.retry")} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
