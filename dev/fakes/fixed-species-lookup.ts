import type { SpeciesLookup, SpeciesMatch } from "@/data/services/species-lookup";
import { foldSearchText } from "@/utils/fold-search-text";
import type { OptionStore } from "@dev/preview/option-store";

const RESPONSE_DELAY_MS = 400;

const BROWN_BEAR = { tsn: "180543", scientificName: "Ursus arctos", commonName: "Brown Bear" };

const ACCEPTED_SPECIES = [
  { tsn: "180596", scientificName: "Canis lupus", commonName: "Gray Wolf" },
  { tsn: "180599", scientificName: "Canis latrans", commonName: "Coyote" },
  { tsn: "180604", scientificName: "Vulpes vulpes", commonName: "Red Fox" },
  BROWN_BEAR,
  { tsn: "180544", scientificName: "Ursus americanus", commonName: "American Black Bear" },
  { tsn: "180695", scientificName: "Cervus elaphus", commonName: "Red Deer" },
  { tsn: "175407", scientificName: "Aquila chrysaetos", commonName: "Golden Eagle" },
  { tsn: "154396", scientificName: "Apis mellifera", commonName: "Honey Bee" },
  { tsn: "41072", scientificName: "Phragmites australis", commonName: "Common Reed" },
];

const SYNONYM = { tsn: "203539", scientificName: "Ursus horribilis", commonName: "Grizzly Bear", isSynonym: true };

const MATCHES: SpeciesMatch[] = [...ACCEPTED_SPECIES.map((species) => ({ ...species, isSynonym: false })), SYNONYM];

export function createFixedSpeciesLookup(options: OptionStore): SpeciesLookup {
  async function respond<Result>(result: Result): Promise<Result> {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    await options.waitWhileStalled("species");
    const { network, species } = options.current;
    if (network === "offline" || species === "failing") {
      throw new Error(`The lookup fails with network=${network} and species=${species}`);
    }
    return result;
  }

  return {
    searchSpecies: (query) =>
      respond(
        MATCHES.filter(({ scientificName, commonName }) =>
          foldSearchText(`${scientificName} ${commonName}`).includes(foldSearchText(query.trim())),
        ),
      ),
    resolveSynonym: () => respond(BROWN_BEAR),
  };
}
