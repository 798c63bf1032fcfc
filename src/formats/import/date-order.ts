import { UserFacingError } from "@/data/user-facing-error";
import { i18n } from "@/i18n";

import { describeItem } from "./describe-issue";
import { getPropertyRole } from "./field-names";
import { detectDateOrder, type DateOrder } from "./parse-time";
import { mapInSlices, type ProgressCheckpoint } from "./progress-checkpoint";
import { createRefusal } from "./refusal";
import { getFeatureLocation, type SourceFeature } from "./source-feature";

/** No date in the file shows whether the day or the month comes first. Read it again with the user's `DateOrder`. */
export class AmbiguousDateError extends UserFacingError {
  constructor(item: string, value: string) {
    super(i18n.t("importing.refusals.ambiguousDate", { item, value }));
  }
}

/** The order that the file's own dates prove, or else `chosenOrder`. Null when no date depends on it. */
export async function resolveDateOrder(
  features: readonly SourceFeature[],
  chosenOrder: DateOrder | null,
  checkpoint: ProgressCheckpoint,
): Promise<DateOrder | null> {
  const examples: Partial<Record<DateOrder | "ambiguous", { item: string; value: string }>> = {};
  await mapInSlices(features, checkpoint, (feature, index) => {
    feature.properties.forEach((property) => {
      const { field } = getPropertyRole(property[0]);
      if (field !== "dateTime" && field !== "time") return;
      const value = property[1].trim();
      const order = detectDateOrder(value);
      if (order)
        examples[order] ??= { item: describeItem({ name: "", location: getFeatureLocation(feature, index) }), value };
    });
  });

  const { dayFirst, monthFirst, ambiguous } = examples;
  if (dayFirst && monthFirst) {
    throw createRefusal("mixedDates", {
      item: dayFirst.item,
      value: dayFirst.value,
      otherItem: monthFirst.item,
      otherValue: monthFirst.value,
    });
  }
  if (dayFirst) return "dayFirst";
  if (monthFirst) return "monthFirst";
  if (ambiguous && !chosenOrder) throw new AmbiguousDateError(ambiguous.item, ambiguous.value);
  return chosenOrder;
}
