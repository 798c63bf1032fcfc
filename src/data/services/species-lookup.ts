export interface Species {
  tsn: string;
  scientificName: string;
  commonName: string | null;
}

export interface SpeciesMatch extends Species {
  isSynonym: boolean;
}

/** Both methods reject when the service is unreachable, refuses, times out or answers with malformed data. */
export interface SpeciesLookup {
  /** Returns the best matches first, and none when nothing matches. */
  searchSpecies(query: string): Promise<SpeciesMatch[]>;
  /** Returns the accepted taxon of a synonym. */
  resolveSynonym(match: SpeciesMatch): Promise<Species>;
}
