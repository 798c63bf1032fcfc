import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { queryKeys } from "@/constants/query-keys";
import { expeditionInputSchema, type Expedition, type ExpeditionInput } from "@/data/entities/expedition";
import { createExpedition, editExpedition } from "@/services/expedition/save-expedition";

import { playHaptic } from "../haptics";
import { useDiscardGuard } from "../use-discard-guard";
import { useStorageMutation } from "../use-storage-mutation";
import { useToday } from "../use-today";

/** Edits `expedition`, or creates one when it is null. Saving opens the Summary. */
export function useExpeditionForm(expedition: Expedition | null) {
  const navigation = useNavigation();
  const today = useToday();
  const { control, handleSubmit, formState } = useForm<ExpeditionInput>({
    resolver: zodResolver(expeditionInputSchema),
    defaultValues: expedition ?? { name: "", description: "", startDate: today, endDate: null },
  });
  const leaveAfterSave = useDiscardGuard(formState.isDirty);

  const save = useStorageMutation({
    write: async (runtime, input: ExpeditionInput) => {
      if (!expedition) return createExpedition(runtime, input);
      await editExpedition(runtime, expedition.id, input);
      return expedition.id;
    },
    invalidates: [queryKeys.expeditions.all, queryKeys.settings.all],
    errorDisplay: "inline",
    onSuccess: (expeditionId) => {
      playHaptic("success");
      leaveAfterSave(() =>
        navigation.navigate(
          "Tabs",
          { screen: "ExpeditionsTab", params: { screen: "ExpeditionSummary", params: { expeditionId } } },
          { pop: true },
        ),
      );
    },
  });

  return {
    control,
    submit: handleSubmit((input) => save.run(input)),
    isSaving: save.isPending,
    errorMessage: save.errorMessage,
  };
}
