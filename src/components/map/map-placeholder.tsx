import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator, useTheme } from "react-native-paper";

import { getMapColours } from "@/constants/map-style";
import type { useMapContent } from "@/hooks/map/use-map-content";

import { QueryContent } from "../status/query-content";

/** Stands in for the map while its records load or cannot be read. Recording and logging stay available around it. */
export function MapPlaceholder({ query }: { query: ReturnType<typeof useMapContent> }) {
  const { t } = useTranslation();
  const backgroundColor = getMapColours(useTheme().dark).ground;
  return (
    <View style={[styles.fill, { backgroundColor }]}>
      {query.isError ? (
        <QueryContent query={query} />
      ) : (
        <ActivityIndicator size="large" aria-label={t("common.loading")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, justifyContent: "center" },
});
