import { MAX_EXPEDITION_NAME_LENGTH } from "@/data/entities/expedition";
import { MAX_TITLE_LENGTH } from "@/data/entities/fields";
import { updateSettings } from "@/database/repositories/settings-repository";
import type { AppRuntime } from "@/services/app-runtime";
import type { StorageContext } from "@/services/storage-context";

import { seedSurvey } from "./seed-survey";
import { seedSyntheticExpedition, SYNTHETIC_SHAPES } from "./seed-synthetic-expedition";
import { OBSERVATIONS, type Observation } from "./survey-observations";
import { SURVEY_PLANS, type SurveyPlan } from "./survey-plans";
import { seedTerrainMap } from "./terrain-map";

export type DatasetName = "demo" | "large" | "longNames";

const NAME_SUFFIX = " of the Upper Catchment, its Tributaries and the Intermittent Karst Lakes below the Western Ridge";

function lengthenName(name: string, length: number): string {
  return (name + NAME_SUFFIX).slice(0, length).trimEnd();
}

function lengthenPlan(plan: SurveyPlan): SurveyPlan {
  return {
    ...plan,
    name: lengthenName(plan.name, MAX_EXPEDITION_NAME_LENGTH),
    walks: plan.walks.map((walk) => ({ ...walk, name: lengthenName(walk.name, MAX_TITLE_LENGTH) })),
    zones: plan.zones.map((zone) => ({ ...zone, name: lengthenName(zone.name, MAX_TITLE_LENGTH) })),
  };
}

/** Returns the ID of the first survey. */
async function seedSurveys(
  context: StorageContext,
  plans: readonly SurveyPlan[],
  observations: readonly Observation[],
): Promise<string> {
  const expeditionIds = [];
  for (const plan of plans) expeditionIds.push(await seedSurvey(context, plan, observations));
  const [firstId] = expeditionIds;
  if (firstId === undefined) throw new RangeError("plans.length must be at least 1, received 0");
  return firstId;
}

const DATASET_SEEDERS: Record<DatasetName, (context: StorageContext) => Promise<string>> = {
  demo: (context) => seedSurveys(context, SURVEY_PLANS, OBSERVATIONS),
  longNames: (context) =>
    seedSurveys(
      context,
      SURVEY_PLANS.map(lengthenPlan),
      OBSERVATIONS.map((observation) => ({ ...observation, title: lengthenName(observation.title, MAX_TITLE_LENGTH) })),
    ),
  // Unpadded photos: a browser's storage quota may not hold the benchmark's 1 GB.
  large: (context) => seedSyntheticExpedition(context, { ...SYNTHETIC_SHAPES.large, photoByteSize: 0 }),
};

/** Stores the data set and the demo base map, makes its main expedition active, and returns that expedition's ID. */
export async function seedDataset(context: AppRuntime, name: DatasetName): Promise<string> {
  const activeExpeditionId = await DATASET_SEEDERS[name](context);
  await updateSettings(context.database, { activeExpeditionId });
  await seedTerrainMap(context);
  return activeExpeditionId;
}
