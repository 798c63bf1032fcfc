import type { LocationAccess, LocationFix } from "@/data/services/location-provider";

import { hasUsableAccuracy } from "./point-filter";
import type { Interruption } from "./tracking-controller";

const MAX_FIX_AGE_MS = 30_000;

export type SignalProblem = "waiting" | "weak";

export type LocationProblem =
  | SignalProblem
  | "storageFull"
  | "notAsked"
  | "denied"
  | "revoked"
  | "servicesOff"
  | "approximate"
  | "interrupted"
  | "foregroundOnly";

export type Remedy =
  | "requestPermission"
  | "requestBackgroundPermission"
  | "requestServices"
  | "openSettings"
  | "resume"
  | "retrySave"
  | "showTips";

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

function diagnoseMissingPermission({ access, interruption }: LocationState): Diagnosis {
  const remedy = access.canAskAgain ? "requestPermission" : "openSettings";
  if (interruption === "permissionRevoked") return { problem: "revoked", remedy };
  return { problem: access.permission === "denied" ? "denied" : "notAsked", remedy };
}

/** The problem that the user has to solve first. */
export function diagnoseLocation(state: LocationState): Diagnosis | null {
  const { access, interruption, signalProblem, isForegroundOnly, isSaveFailing } = state;
  if (isSaveFailing) return { problem: "storageFull", remedy: "retrySave" };
  if (!access.areServicesEnabled) return { problem: "servicesOff", remedy: "requestServices" };
  if (access.permission !== "granted") return diagnoseMissingPermission(state);
  if (!access.isPrecise) return { problem: "approximate", remedy: "openSettings" };
  if (interruption) return { problem: "interrupted", remedy: "resume" };
  if (signalProblem === "weak") return { problem: "weak", remedy: "showTips" };
  if (isForegroundOnly) {
    const canAsk = access.backgroundPermission === "undetermined";
    return { problem: "foregroundOnly", remedy: canAsk ? "requestBackgroundPermission" : "openSettings" };
  }
  return signalProblem && { problem: signalProblem, remedy: "showTips" };
}
