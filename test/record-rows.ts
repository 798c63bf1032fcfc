import { screen } from "@testing-library/react-native";

type Element = ReturnType<typeof screen.getByTestId>;

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getListIndex(element: Element | null): number {
  if (!element) throw new Error("A record row must be inside a FlashList cell, which has an index prop");
  return typeof element.props.index === "number" ? element.props.index : getListIndex(element.parent);
}

/** The titles of the rows that a record list shows, from the top. */
export function getRowTitles(): string[] {
  return screen
    .queryAllByTestId("record-row")
    .sort((left, right) => getListIndex(left) - getListIndex(right))
    .map(({ props }) => String(props.accessibilityLabel));
}
