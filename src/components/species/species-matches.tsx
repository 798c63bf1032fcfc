import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { SpeciesMatch } from "@/data/services/species-lookup";

import { Button } from "../control/button";
import { SpeciesList } from "./species-list";
import { SpeciesRow } from "./species-row";

const COLLAPSED_MATCH_COUNT = 5;

interface Props {
  matches: readonly SpeciesMatch[];
  onSelect: (match: SpeciesMatch) => void;
}

export function SpeciesMatches({ matches, onSelect }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMatches = isExpanded ? matches : matches.slice(0, COLLAPSED_MATCH_COUNT);
  return (
    <SpeciesList title={t("species.results")}>
      {visibleMatches.map((match) => (
        <SpeciesRow
          key={match.tsn}
          name={match.scientificName}
          commonName={match.commonName}
          tsn={match.tsn}
          isSynonym={match.isSynonym}
          onPress={() => onSelect(match)}
        />
      ))}
      {visibleMatches.length < matches.length && (
        <Button
          variant="text"
          label={t("species.showAll", { count: matches.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SpeciesList>
  );
}
