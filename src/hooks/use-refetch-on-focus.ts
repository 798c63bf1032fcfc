import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { AppState } from "react-native";

/** For views with trail totals: a GPS fix invalidates no query, so they are read again whenever they come into view. */
export function useRefetchOnFocus(refetch: () => Promise<unknown>): void {
  const navigation = useNavigation();
  useEffect(() => {
    const removeFocusListener = navigation.addListener("focus", () => void refetch());
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      if (state === "active" && navigation.isFocused()) void refetch();
    });
    return () => {
      removeFocusListener();
      appStateSubscription.remove();
    };
  }, [navigation, refetch]);
}
