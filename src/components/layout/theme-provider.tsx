import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";

import { darkTheme, lightTheme } from "@/constants/theme";
import type { ThemePreference } from "@/data/entities/settings";

interface Props {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: Props) {
  const systemScheme = useColorScheme();
  const theme = (preference === "system" ? systemScheme : preference) === "dark" ? darkTheme : lightTheme;
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      <View style={[styles.fill, { backgroundColor: theme.colors.background }]}>{children}</View>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
