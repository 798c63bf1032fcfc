import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { MediaOwner } from "@/data/entities/media";
import { RECORD_FORM_ROUTES } from "@/hooks/record/record-form-routes";
import { useDeleteRecord } from "@/hooks/record/use-delete-record";

import { IconButton } from "../control/icon-button";

interface Props {
  owner: MediaOwner;
  expeditionId: string;
  name: string;
}

/** Edit and Delete, for the header of a log's or zone's Detail. */
export function RecordActions({ owner, expeditionId, name }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord(owner, name);
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t("common.edit")}
        onPress={() =>
          navigation.navigate(RECORD_FORM_ROUTES[owner.ownerType], { expeditionId, recordId: owner.ownerId })
        }
      />
      <IconButton icon="trash-can-outline" label={t("common.delete")} onPress={deleteRecord} />
    </>
  );
}
