import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { recordQueryKeys } from "@/constants/query-keys";
import { trailSchema, type Trail } from "@/data/entities/trail";
import { renameTrail } from "@/database/repositories/trail-repository";

import { playHaptic } from "../haptics";
import { useStorageMutation } from "../use-storage-mutation";

const trailNameSchema = trailSchema.pick({ name: true });

export function useRenameTrailForm(trail: Trail, onSaved: () => void) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(trailNameSchema),
    defaultValues: { name: trail.name },
  });
  const save = useStorageMutation({
    write: ({ database }, name: string) => renameTrail(database, trail, name),
    invalidates: recordQueryKeys.trail,
    errorDisplay: "inline",
    onSuccess: () => {
      playHaptic("success");
      onSaved();
    },
  });
  return {
    control,
    submit: handleSubmit(({ name }) => save.run(name)),
    isEdited: formState.isDirty,
    isSaving: save.isPending,
    errorMessage: save.errorMessage,
  };
}
