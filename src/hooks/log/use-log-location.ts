import { useEffect, useRef } from "react";
import { useController, type UseFormReturn } from "react-hook-form";

import { followFix, toLogLocation, type FollowedFixes } from "@/services/log/follow-fix";
import type { LogFields, LogLocation } from "@/services/log/log-fields";
import type { LogInput } from "@/services/log/log-input";

import { useCurrentPosition } from "../location/use-current-position";
import { useRuntime } from "../use-runtime";

export type LogFormApi = UseFormReturn<LogFields, unknown, LogInput>;

/** The form's position. With `startsFromGps` it comes from the GPS until the user sets one. Re-renders on each fix. */
export function useLogLocation({ control, resetField }: LogFormApi, startsFromGps: boolean) {
  const { clock } = useRuntime();
  const fix = useCurrentPosition();
  const { field, fieldState } = useController({ control, name: "location" });
  const isFollowingRef = useRef(startsFromGps);
  const followedRef = useRef<FollowedFixes | null>(null);

  useEffect(() => {
    if (!isFollowingRef.current || !fix) return;
    const followed = followFix(followedRef.current, fix, clock.now());
    if (!followed || followed === followedRef.current) return;
    followedRef.current = followed;
    // As the default value, so that a fix alone does not count as an unsaved change.
    resetField("location", { defaultValue: toLogLocation(followed.best) });
  }, [fix, clock, resetField]);

  function setLocation(location: LogLocation) {
    isFollowingRef.current = false;
    field.onChange(location);
  }

  return { location: field.value, hasError: fieldState.invalid, setLocation };
}
