import { useRef, useState } from "react";

import type { Species, SpeciesMatch } from "@/data/services/species-lookup";
import { logError } from "@/utils/log-error";

import { useRuntime } from "../use-runtime";

export const MIN_SPECIES_QUERY_LENGTH = 3;

export type SpeciesLookupState =
  | { status: "idle" | "queryTooShort" | "loading" | "noMatch" | "unavailable" }
  | { status: "matched"; matches: SpeciesMatch[] };

/** Searches ITIS on request. `onSelect` receives the accepted taxon of the match that the user selects. */
export function useSpeciesLookup(onSelect: (species: Species) => void) {
  const { speciesLookup, networkMonitor } = useRuntime();
  const [state, setState] = useState<SpeciesLookupState>({ status: "idle" });
  const latestRequestIdRef = useRef(0);

  /** Also ignores the response of a running request, so that it cannot replace text that was typed later. */
  function reset() {
    latestRequestIdRef.current += 1;
    setState({ status: "idle" });
  }

  async function runRequest<Result>(sendRequest: () => Promise<Result>, onResult: (result: Result) => void) {
    if (!networkMonitor.isOnline()) return setState({ status: "unavailable" });
    const requestId = ++latestRequestIdRef.current;
    setState({ status: "loading" });
    try {
      const result = await sendRequest();
      if (requestId === latestRequestIdRef.current) onResult(result);
    } catch (error) {
      logError("Species lookup", error);
      if (requestId === latestRequestIdRef.current) setState({ status: "unavailable" });
    }
  }

  function searchSpecies(query: string) {
    if (state.status === "loading") return;
    if (query.trim().length < MIN_SPECIES_QUERY_LENGTH) return setState({ status: "queryTooShort" });
    void runRequest(
      () => speciesLookup.searchSpecies(query),
      (matches) => setState(matches.length > 0 ? { status: "matched", matches } : { status: "noMatch" }),
    );
  }

  function selectSpecies(species: Species) {
    reset();
    onSelect(species);
  }

  function selectMatch(match: SpeciesMatch) {
    if (match.isSynonym) void runRequest(() => speciesLookup.resolveSynonym(match), selectSpecies);
    else selectSpecies(match);
  }

  return { state, searchSpecies, selectMatch, reset };
}
