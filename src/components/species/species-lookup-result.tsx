import { useTranslation } from "react-i18next";

import type { SpeciesMatch } from "@/data/services/species-lookup";
import { MIN_SPECIES_QUERY_LENGTH, type SpeciesLookupState } from "@/hooks/species/use-species-lookup";

import { Notice } from "../status/notice";
import { SpeciesList } from "./species-list";
import { SpeciesMatches } from "./species-matches";

interface Props {
  state: SpeciesLookupState;
  onSelect: (match: SpeciesMatch) => void;
}

export function SpeciesLookupResult({ state, onSelect }: Props) {
  const { t } = useTranslation();
  switch (state.status) {
    case "idle":
      return null;
    case "loading":
      return <SpeciesList title={t("species.lookingUp")} />;
    case "matched":
      return <SpeciesMatches matches={state.matches} onSelect={onSelect} />;
    case "queryTooShort":
      return <Notice tone="info" message={t("species.queryTooShort", { min: MIN_SPECIES_QUERY_LENGTH })} />;
    case "noMatch":
      return (
        <Notice tone="info" icon="magnify" title={t("species.noMatch.title")} message={t("species.noMatch.message")} />
      );
    case "unavailable":
      return (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t("species.unavailable.title")}
          message={t("species.unavailable.message")}
        />
      );
  }
}
