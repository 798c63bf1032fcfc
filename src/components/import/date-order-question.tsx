import { useTranslation } from "react-i18next";

import type { DateOrder } from "@/formats/import/parse-time";

import { Button } from "../control/button";
import { EmptyState } from "../status/empty-state";
import { ImportFooter } from "./import-footer";

const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;

interface Props {
  message: string;
  onChoose: (order: DateOrder) => void;
}

export function DateOrderQuestion({ message, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState icon="calendar-question" title={t("importing.dateOrder.title")} message={message} />
      <ImportFooter>
        {DATE_ORDERS.map((order) => (
          <Button
            key={order}
            variant="tonal"
            label={t(`importing.dateOrder.${order}`)}
            onPress={() => onChoose(order)}
          />
        ))}
      </ImportFooter>
    </>
  );
}
