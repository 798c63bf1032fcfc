import { UserFacingError } from "@/data/user-facing-error";
import { i18n } from "@/i18n";
import type { importing } from "@/i18n/en/importing";

type RefusalReason = keyof typeof importing.refusals;

/** The error for a file that cannot be imported at all. `values` fill the placeholders of the reason's message. */
export function createRefusal(reason: RefusalReason, values: Record<string, string | number> = {}): UserFacingError {
  // A key typed as the union of all reasons would require the placeholders of every message.
  const key: string = `importing.refusals.${reason}`;
  return new UserFacingError(i18n.t(key, { defaultValue: reason, replace: values }));
}
