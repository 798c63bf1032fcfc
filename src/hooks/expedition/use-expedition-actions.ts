import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { queryKeys } from "@/constants/query-keys";
import type { ExpeditionStatus } from "@/data/entities/expedition";
import type { ExpeditionOverview } from "@/data/expedition-summary";
import { setExpeditionStatus } from "@/services/expedition/archive-expedition";
import { deleteExpedition } from "@/services/expedition/delete-expedition";

import { useStopTrailFirst } from "../trail/use-stop-trail-first";
import { useConfirm } from "../use-confirm";
import { useSettings, useUpdateSettings } from "../use-settings";
import { useSnackbar } from "../use-snackbar";
import { useStorageMutation } from "../use-storage-mutation";

const LIST_QUERY_KEYS = [queryKeys.expeditions.all, queryKeys.settings.all];

/** What the user can do with an expedition's card. */
export function useExpeditionActions({ id, name, logCount, zoneCount, trailCount }: ExpeditionOverview) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const stopTrailFirst = useStopTrailFirst();
  const updateSettings = useUpdateSettings();
  const isActive = useSettings().activeExpeditionId === id;

  const statusChange = useStorageMutation({
    write: (runtime, status: ExpeditionStatus) => setExpeditionStatus(runtime, id, status),
    invalidates: LIST_QUERY_KEYS,
    onSuccess: (_, status) =>
      showSnackbar({
        text: t(status === "archived" ? "expedition.actions.archived" : "expedition.actions.restored", { name }),
      }),
  });

  const deletion = useStorageMutation({
    // The card disappears as soon as the expedition is hidden, while its rows and files are still being removed.
    write: (runtime) =>
      deleteExpedition(runtime, id, () =>
        LIST_QUERY_KEYS.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey })),
      ),
    invalidates: [...LIST_QUERY_KEYS, queryKeys.logs.all, queryKeys.zones.all, queryKeys.trails.all],
    onSuccess: () => showSnackbar({ text: t("expedition.actions.deleted", { name }) }),
  });

  function openSummary() {
    if (!isActive) updateSettings({ activeExpeditionId: id });
    navigation.navigate("ExpeditionSummary", { expeditionId: id });
  }

  async function archive() {
    if (await stopTrailFirst(id)) statusChange.run("archived");
  }

  async function confirmDelete() {
    if (!(await stopTrailFirst(id))) return;
    const isConfirmed = await confirm({
      title: t("expedition.actions.deleteTitle", { name }),
      message: t("expedition.actions.deleteMessage", {
        trails: t("common.trailCount", { count: trailCount }),
        logs: t("common.logCount", { count: logCount }),
        zones: t("common.zoneCount", { count: zoneCount }),
      }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.run();
  }

  return { isActive, openSummary, archive, restore: () => statusChange.run("active"), confirmDelete };
}
