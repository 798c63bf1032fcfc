import { screen } from "@testing-library/react-native";

/** The titles of the rows that a record list shows, from the top. */
export function getRowTitles(): string[] {
  return screen.queryAllByTestId("record-row").map(({ props }) => String(props.accessibilityLabel));
}
