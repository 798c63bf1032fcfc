import { useLocationAccess } from "../location/use-location-access";

/** The request that would give the app a precise position, or null when nothing is known to be missing. */
export function useAccessRemedy(): "requestServices" | "requestPermission" | "openSettings" | null {
  const access = useLocationAccess();
  if (!access) return null;
  if (!access.areServicesEnabled) return "requestServices";
  if (access.permission !== "granted") return access.canAskAgain ? "requestPermission" : "openSettings";
  return access.isPrecise ? null : "openSettings";
}
