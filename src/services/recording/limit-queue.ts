/** Over five hours of fixes at one a second, in a few megabytes. */
export const MAX_QUEUED_EVENT_COUNT = 20_000;

/** Past the limit, drops every second droppable item, so that the whole route survives at a lower resolution. */
export function limitQueue<Item>(items: Item[], isDroppable: (item: Item) => boolean = () => true): Item[] {
  if (items.length <= MAX_QUEUED_EVENT_COUNT) return items;
  const thinnedItems = items.filter((item, index) => index % 2 === 0 || !isDroppable(item));
  return thinnedItems.length < items.length ? limitQueue(thinnedItems, isDroppable) : items;
}
