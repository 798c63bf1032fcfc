import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import type { SpeciesFields } from "@/data/species-fields";
import { loadSpeciesIndex, suggestSpecies } from "@/services/species/species-suggestions";

import { useRuntime } from "../use-runtime";

/** The species of earlier logs that match `text`. Needs no network. */
export function useSpeciesSuggestions(text: string): SpeciesFields[] {
  const { database } = useRuntime();
  const { data: index = [] } = useQuery({
    queryKey: queryKeys.expeditions.view("speciesIndex"),
    queryFn: () => loadSpeciesIndex(database),
  });
  return suggestSpecies(index, text);
}
