import { UserFacingError } from "@/data/user-facing-error";
import { i18n } from "@/i18n";
import type { offlineMap } from "@/i18n/en/offline-map";

export function createMapRefusal(problem: keyof typeof offlineMap.problem): UserFacingError {
  return new UserFacingError(i18n.t(`offlineMap.problem.${problem}`));
}
