import { z } from "zod";

import { idSchema, instantSchema } from "./fields";

export const MAX_MEDIA_PER_RECORD = 20;
export const MAX_MEMO_DURATION_S = 600;

/** A stored photo or memo that does not belong to a record yet. */
export const attachmentSchema = z.object({
  id: idSchema,
  type: z.enum(["photo", "audio"]),
  /** `media/<id>.<extension>`, relative to the document directory. */
  fileUri: z.string().regex(/^media\/[\w-]+\.\w+$/),
  byteSize: z.int().nonnegative(),
  /** Unsigned CRC-32 of the file, so that a ZIP export can copy the bytes without hashing them. */
  crc32: z.int().min(0).max(0xffffffff),
  durationS: z.number().nonnegative().nullable(),
  width: z.int().nonnegative().nullable(),
  height: z.int().nonnegative().nullable(),
  createdAt: instantSchema,
});

export const mediaSchema = attachmentSchema.extend({
  ownerType: z.enum(["log", "zone"]),
  ownerId: idSchema,
  /** Order within the owner's attachments. */
  sortIndex: z.int().nonnegative(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type Media = z.infer<typeof mediaSchema>;
export type MediaType = Media["type"];
export type MediaOwner = Pick<Media, "ownerType" | "ownerId">;
