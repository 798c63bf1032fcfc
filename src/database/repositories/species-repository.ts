import type { NotNull } from "kysely";

import type { SpeciesFields } from "@/data/species-fields";

import type { Database } from "../schema";

/** Each distinct species in the logs of all expeditions, the most recently saved first. */
export function listUsedSpecies(database: Database): Promise<SpeciesFields[]> {
  return database
    .selectFrom("log")
    .innerJoin("expedition", "expedition.id", "log.expeditionId")
    .select(["speciesName", "speciesCommonName", "speciesTsn"])
    .where("expedition.lifecycle", "=", "ready")
    .where("speciesName", "is not", null)
    .groupBy(["speciesName", "speciesCommonName", "speciesTsn"])
    .orderBy(({ fn }) => fn.max("log.updatedAt"), "desc")
    .$narrowType<{ speciesName: NotNull }>()
    .execute();
}
