import type { SpeciesMatch } from "@/data/services/species-lookup";
import { foldSearchText } from "@/utils/fold-search-text";

const MAX_MATCH_COUNT = 20;

/** Two or more capitalised ASCII words, as in "Brown Bear" but not "Oso pardo" or "ours blanc". */
const TITLE_CASE_PATTERN = /^[A-Z][A-Za-z'-]*( [A-Z][A-Za-z'-]*)+$/;

export interface ItisTerm extends Omit<SpeciesMatch, "commonName"> {
  commonNames: string[];
}

/** Terms carry no language. Failing a name that the user typed, title case is the best sign of an English one. */
function selectCommonName(commonNames: readonly string[], foldedQuery: string): string | null {
  return (
    commonNames.find((name) => foldSearchText(name) === foldedQuery) ??
    commonNames.find((name) => foldSearchText(name).includes(foldedQuery)) ??
    commonNames.find((name) => TITLE_CASE_PATTERN.test(name)) ??
    commonNames[0] ??
    null
  );
}

/** A species has one lower-case epithet. A subgenus and the hybrid sign "X" are capitalised. */
function isBelowSpeciesRank(scientificName: string): boolean {
  return scientificName.split(" ").filter((word) => /^[a-z]/.test(word)).length > 1;
}

/** A higher score ranks first. Each criterion outweighs all later ones together. */
function scoreTerm({ scientificName, commonNames, isSynonym }: ItisTerm, foldedQuery: string): number {
  const foldedScientificName = foldSearchText(scientificName);
  const foldedCommonNames = commonNames.map(foldSearchText);
  const criteria = [
    foldedScientificName === foldedQuery || foldedCommonNames.includes(foldedQuery),
    !isSynonym,
    !isBelowSpeciesRank(scientificName),
    // The genus starts a scientific name, and the kind of organism ends an English one: "Gray Wolf", not "wolf spider".
    foldedScientificName.startsWith(foldedQuery) || foldedCommonNames.some((name) => name.endsWith(` ${foldedQuery}`)),
  ];
  return criteria.reduce((score, isMet) => 2 * score + Number(isMet), 0);
}

/** Returns the best `MAX_MATCH_COUNT` terms for `query`. ITIS itself sorts its substring matches by TSN. */
export function rankTerms(terms: readonly ItisTerm[], query: string): SpeciesMatch[] {
  const foldedQuery = foldSearchText(query);
  return terms
    .map((term) => ({ term, score: scoreTerm(term, foldedQuery) }))
    .sort((first, second) => second.score - first.score || Number(first.term.tsn) - Number(second.term.tsn))
    .slice(0, MAX_MATCH_COUNT)
    .map(({ term: { commonNames, ...term } }) => ({ ...term, commonName: selectCommonName(commonNames, foldedQuery) }));
}
