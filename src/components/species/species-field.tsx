import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import { MAX_SPECIES_NAME_LENGTH } from "@/data/entities/log";
import type { SpeciesFields } from "@/data/species-fields";
import { useSpeciesLookup } from "@/hooks/species/use-species-lookup";

import { Button } from "../control/button";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { TextField } from "../form/text-field";
import { describeTaxon } from "./describe-taxon";
import { SpeciesLookupResult } from "./species-lookup-result";
import { SpeciesSuggestions } from "./species-suggestions";

interface Props {
  value: SpeciesFields;
  onChange: (value: SpeciesFields) => void;
  errorMessage?: string;
}

/** Free text that a suggestion or an ITIS lookup can replace with an identified taxon. */
export function SpeciesField({ value, onChange, errorMessage }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSuggesting, setIsSuggesting] = useState(false);
  const lookup = useSpeciesLookup(({ scientificName, commonName, tsn }) =>
    selectSpecies({ speciesName: scientificName, speciesCommonName: commonName, speciesTsn: tsn }),
  );
  const taxonDescription = describeTaxon(value.speciesCommonName, value.speciesTsn);

  function selectSpecies(species: SpeciesFields) {
    setIsSuggesting(false);
    onChange(species);
  }

  function selectSuggestion(species: SpeciesFields) {
    lookup.reset();
    selectSpecies(species);
  }

  function changeText(speciesName: string) {
    lookup.reset();
    setIsSuggesting(true);
    onChange({ speciesName, speciesCommonName: null, speciesTsn: null });
  }

  function lookUpText() {
    Keyboard.dismiss();
    lookup.searchSpecies(value.speciesName);
  }

  return (
    <View style={styles.field}>
      <TextField
        label={t("species.label")}
        placeholder={t("species.placeholder")}
        value={value.speciesName}
        onChangeText={changeText}
        errorMessage={errorMessage}
        characterLimit={MAX_SPECIES_NAME_LENGTH}
        isItalic={taxonDescription !== ""}
        autoCorrect={false}
        spellCheck={false}
        trailing={
          <Button
            variant="text"
            label={t("species.lookUp")}
            isLoading={lookup.state.status === "loading"}
            onPress={lookUpText}
          />
        }
      />
      {taxonDescription !== "" && (
        <View style={styles.taxon}>
          {value.speciesTsn !== null && <Icon name="check-decagram" size={16} colour={colors.primary} />}
          <Text variant="bodySmall" tone="muted" style={styles.taxonText}>
            {taxonDescription}
          </Text>
        </View>
      )}
      {isSuggesting && lookup.state.status !== "matched" && (
        <SpeciesSuggestions text={value.speciesName} onSelect={selectSuggestion} />
      )}
      <SpeciesLookupResult state={lookup.state} onSelect={lookup.selectMatch} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  taxon: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  taxonText: { flex: 1 },
});
