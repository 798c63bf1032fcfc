import { useCallback, useRef } from "react";
import { useController, type UseFormReturn } from "react-hook-form";

import type { LocationFix } from "@/data/services/location-provider";
import { followFix, toLogLocation, type FollowedFixes } from "@/services/log/follow-fix";
import type { LogFields, LogLocation } from "@/services/log/log-fields";
import type { LogInput } from "@/services/log/log-input";

import { useRuntime } from "../use-runtime";

export type LogFormApi = UseFormReturn<LogFields, unknown, LogInput>;

export interface LogLocationField {
  location: LogLocation | null;
  hasError: boolean;
  /** Takes the user's choice, which no later fix replaces. */
  setLocation: (location: LogLocation) => void;
  /** Called with each fix by a leaf component, so that a fix does not re-render the form. */
  handleFix: (fix: LocationFix) => void;
}

/** The form's position. With `startsFromGps` it comes from the GPS until the user sets one. */
export function useLogLocation({ control, resetField }: LogFormApi, startsFromGps: boolean): LogLocationField {
  const { clock } = useRuntime();
  const { field, fieldState } = useController({ control, name: "location" });
  const isFollowingRef = useRef(startsFromGps);
  const followedRef = useRef<FollowedFixes | null>(null);

  const handleFix = useCallback(
    (fix: LocationFix) => {
      if (!isFollowingRef.current) return;
      const followed = followFix(followedRef.current, fix, clock.now());
      if (!followed || followed === followedRef.current) return;
      followedRef.current = followed;
      // As the default value, so that a fix alone does not count as an unsaved change.
      resetField("location", { defaultValue: toLogLocation(followed.best) });
    },
    [clock, resetField],
  );

  function setLocation(location: LogLocation) {
    isFollowingRef.current = false;
    field.onChange(location);
  }

  return { location: field.value, hasError: fieldState.invalid, setLocation, handleFix };
}
