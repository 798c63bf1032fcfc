import type { SpeciesFields } from "@/data/species-fields";
import { listUsedSpecies } from "@/database/repositories/species-repository";
import type { Database } from "@/database/schema";
import { foldSearchText } from "@/utils/fold-search-text";

const MAX_SUGGESTION_COUNT = 4;

export interface IndexedSpecies {
  species: SpeciesFields;
  /** The folded names, with a space before every word. */
  searchText: string;
}

function toSearchText(text: string): string {
  return ` ${foldSearchText(text).trim()}`.replace(/[\s-]+/g, " ");
}

/** One entry per TSN, and one per free-text name that no entry with a TSN has. The most recently saved is first. */
export async function loadSpeciesIndex(database: Database): Promise<IndexedSpecies[]> {
  const usedSpecies = await listUsedSpecies(database);
  const entries = new Map<string, IndexedSpecies>();
  const identifiedNames = new Set<string>();
  for (const species of usedSpecies) {
    if (species.speciesTsn !== null) identifiedNames.add(toSearchText(species.speciesName));
  }
  for (const species of usedSpecies) {
    const name = toSearchText(species.speciesName);
    const key = species.speciesTsn ?? name;
    if (entries.has(key) || identifiedNames.has(key)) continue;
    entries.set(key, { species, searchText: `${name}\n${toSearchText(species.speciesCommonName ?? "")}` });
  }
  return [...entries.values()];
}

/** The species with a word that starts with `text`, ignoring case and accents, then those that contain it elsewhere. */
export function suggestSpecies(index: readonly IndexedSpecies[], text: string): SpeciesFields[] {
  const wordPrefix = toSearchText(text);
  const substring = wordPrefix.trim();
  if (substring === "") return [];
  const matches = index.filter(({ searchText }) => searchText.includes(substring));
  return [
    ...matches.filter(({ searchText }) => searchText.includes(wordPrefix)),
    ...matches.filter(({ searchText }) => !searchText.includes(wordPrefix)),
  ]
    .map(({ species }) => species)
    .filter(({ speciesName, speciesTsn }) => speciesTsn !== null || speciesName !== text)
    .slice(0, MAX_SUGGESTION_COUNT);
}
