import { useNavigation } from "@react-navigation/native";

const TAB_ROUTES = {
  expeditions: { screen: "ExpeditionsTab", params: { screen: "Expeditions", pop: true } },
  map: { screen: "MapTab", params: { screen: "Map", pop: true } },
  export: { screen: "ExportTab" },
} as const;

/** Returns a function that shows the first screen of a tab. */
export function useOpenTab(): (tab: keyof typeof TAB_ROUTES) => void {
  const navigation = useNavigation();
  return (tab) => navigation.navigate("Tabs", TAB_ROUTES[tab], { pop: true });
}
