import { z } from "zod";

import { i18n } from "@/i18n";

import {
  createRequiredTextSchema,
  createTextSchema,
  daySchema,
  idSchema,
  instantSchema,
  MAX_NOTES_LENGTH,
} from "./fields";

export const MAX_EXPEDITION_NAME_LENGTH = 80;

/** The fields that the user edits. */
export const expeditionInputSchema = z
  .object({
    name: createRequiredTextSchema(MAX_EXPEDITION_NAME_LENGTH),
    description: createTextSchema(MAX_NOTES_LENGTH),
    startDate: daySchema,
    endDate: daySchema.nullable(),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ["endDate"],
    error: () => i18n.t("validation.endBeforeStart"),
  });

export const expeditionSchema = expeditionInputSchema.safeExtend({
  id: idSchema,
  status: z.enum(["active", "archived"]),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** When a ZIP of the whole expedition was last created. */
  lastBackupAt: instantSchema.nullable(),
});

export type ExpeditionInput = z.infer<typeof expeditionInputSchema>;
export type Expedition = z.infer<typeof expeditionSchema>;
export type ExpeditionStatus = Expedition["status"];
