import type { LocationAccess, LocationFix } from "@/data/services/location-provider";

import { hasUsableAccuracy } from "./point-filter";
import type { Interruption } from "./tracking-controller";

const MAX_FIX_AGE_MS = 30_000;

export type SignalProblem = "waiting" | "weak";

interface AccessDiagnosis {
  problem: "servicesOff" | "notAsked" | "denied" | "approximate";
  remedy: "requestServices" | "requestPermission" | "openSettings";
}

export type LocationProblem =
  AccessDiagnosis["problem"] | SignalProblem | "storageFull" | "revoked" | "interrupted" | "foregroundOnly";

type Remedy = AccessDiagnosis["remedy"] | "requestBackgroundPermission" | "resume" | "retrySave" | "showTips";

export interface Diagnosis {
  problem: LocationProblem;
  remedy: Remedy;
}

export interface LocationState {
  access: LocationAccess;
  interruption: Interruption | null;
  signalProblem: SignalProblem | null;
  isForegroundOnly: boolean;
  isSaveFailing: boolean;
}

export function isRecentFix(fix: LocationFix | null, now: number): boolean {
  return fix !== null && now - fix.timestamp <= MAX_FIX_AGE_MS;
}

export function findSignalProblem(fix: LocationFix | null, now: number): SignalProblem | null {
  if (!fix || !isRecentFix(fix, now)) return "waiting";
  return hasUsableAccuracy(fix) ? null : "weak";
}

/** What keeps the app from getting precise fixes. */
export function diagnoseAccess(access: LocationAccess): AccessDiagnosis | null {
  if (!access.areServicesEnabled) return { problem: "servicesOff", remedy: "requestServices" };
  if (access.permission !== "granted") {
    const problem = access.permission === "denied" ? "denied" : "notAsked";
    return { problem, remedy: access.canAskAgain ? "requestPermission" : "openSettings" };
  }
  return access.isPrecise ? null : { problem: "approximate", remedy: "openSettings" };
}

/** The problem that the user has to solve first. */
export function diagnoseLocation(state: LocationState): Diagnosis | null {
  const { access, interruption, signalProblem, isForegroundOnly, isSaveFailing } = state;
  if (isSaveFailing) return { problem: "storageFull", remedy: "retrySave" };
  const accessDiagnosis = diagnoseAccess(access);
  if (accessDiagnosis) {
    const isPermissionMissing = access.areServicesEnabled && access.permission !== "granted";
    const isRevoked = isPermissionMissing && interruption === "permissionRevoked";
    return isRevoked ? { ...accessDiagnosis, problem: "revoked" } : accessDiagnosis;
  }
  if (interruption) return { problem: "interrupted", remedy: "resume" };
  if (signalProblem === "weak") return { problem: "weak", remedy: "showTips" };
  if (isForegroundOnly) {
    const canAsk = access.backgroundPermission === "undetermined";
    return { problem: "foregroundOnly", remedy: canAsk ? "requestBackgroundPermission" : "openSettings" };
  }
  return signalProblem && { problem: signalProblem, remedy: "showTips" };
}
