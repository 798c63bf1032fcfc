import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import type { ExpeditionOverview } from "@/data/expedition-summary";

import { screenStyles } from "../layout/screen";
import { ExpeditionCard } from "./expedition-card";

interface Props {
  expeditions: readonly ExpeditionOverview[];
  footer?: ReactElement | null;
}

export function ExpeditionList({ expeditions, footer }: Props) {
  return (
    <FlatList
      data={expeditions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ExpeditionCard expedition={item} />}
      ListFooterComponent={footer}
      contentContainerStyle={[screenStyles.content, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the floating "New" button.
  content: { paddingBottom: 88 },
});
