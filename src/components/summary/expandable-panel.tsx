import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../control/button";
import { Panel } from "../layout/panel";

const COLLAPSED_ITEM_COUNT = 7;

interface Props<Item> {
  title: string;
  caption: string;
  items: readonly Item[];
  /** Returns a keyed row. */
  renderItem: (item: Item) => ReactElement;
}

/** Lists the first items, and the rest on request. Renders nothing without items. */
export function ExpandablePanel<Item>({ title, caption, items, renderItem }: Props<Item>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;
  return (
    <Panel title={title} caption={caption}>
      {(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)).map(renderItem)}
      {items.length > COLLAPSED_ITEM_COUNT && (
        <Button
          variant="tonal"
          label={
            isExpanded ? t("expedition.summary.showFewer") : t("expedition.summary.showAll", { count: items.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Panel>
  );
}
