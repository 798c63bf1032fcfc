import { useTranslation } from "react-i18next";

import type { SpeciesFields } from "@/data/species-fields";
import { useSpeciesSuggestions } from "@/hooks/species/use-species-suggestions";

import { SpeciesList } from "./species-list";
import { SpeciesRow } from "./species-row";

interface Props {
  text: string;
  onSelect: (species: SpeciesFields) => void;
}

export function SpeciesSuggestions({ text, onSelect }: Props) {
  const { t } = useTranslation();
  const suggestions = useSpeciesSuggestions(text);
  if (suggestions.length === 0) return null;
  return (
    <SpeciesList title={t("species.usedBefore")}>
      {suggestions.map((species) => (
        <SpeciesRow
          key={species.speciesTsn ?? species.speciesName}
          name={species.speciesName}
          commonName={species.speciesCommonName}
          tsn={species.speciesTsn}
          onPress={() => onSelect(species)}
        />
      ))}
    </SpeciesList>
  );
}
