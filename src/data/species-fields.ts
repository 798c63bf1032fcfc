/** The species of a log: free text, or the scientific name of the taxon that `speciesTsn` identifies. */
export interface SpeciesFields {
  speciesName: string;
  speciesCommonName: string | null;
  speciesTsn: string | null;
}
