import type { SpeciesLookup, SpeciesMatch } from "@/data/services/species-lookup";

const GRAY_WOLF: SpeciesMatch = {
  tsn: "180596",
  scientificName: "Canis lupus",
  commonName: "Gray Wolf",
  isSynonym: false,
};

export class FakeSpeciesLookup implements SpeciesLookup {
  matches: SpeciesMatch[] = [GRAY_WOLF];
  acceptedSpecies = GRAY_WOLF;
  isFailing = false;

  searchSpecies() {
    return this.respond(this.matches);
  }

  resolveSynonym() {
    return this.respond(this.acceptedSpecies);
  }

  private respond<Result>(result: Result): Promise<Result> {
    return this.isFailing ? Promise.reject(new Error("FakeSpeciesLookup.isFailing is true")) : Promise.resolve(result);
  }
}
