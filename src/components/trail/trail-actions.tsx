import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Trail } from "@/data/entities/trail";
import { useDeleteTrail } from "@/hooks/trail/use-delete-trail";

import { IconButton } from "../control/icon-button";
import { RenameTrailSheet } from "./rename-trail-sheet";

interface Props {
  trail: Trail;
}

/** The header buttons of a trail's Detail. */
export function TrailActions({ trail }: Props) {
  const { t } = useTranslation();
  const deleteTrail = useDeleteTrail(trail);
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <IconButton icon="pencil-outline" label={t("trail.rename.action")} onPress={() => setIsRenaming(true)} />
      <IconButton icon="trash-can-outline" label={t("trail.delete.action")} onPress={deleteTrail} />
      {isRenaming && <RenameTrailSheet trail={trail} onDismiss={() => setIsRenaming(false)} />}
    </>
  );
}
