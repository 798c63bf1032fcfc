import type { Selectable } from "kysely";
import { z } from "zod";

import { captureSchema } from "@/data/entities/capture";
import type { Draft } from "@/data/entities/draft";
import { attachmentSchema } from "@/data/entities/media";
import { logError } from "@/utils/log-error";

import type { Database, Tables } from "../schema";

const attachmentListSchema = z.array(attachmentSchema);
const captureListSchema = z.array(captureSchema);

function parseDraftRow(row: Selectable<Tables["draft"]>): Draft | null {
  try {
    const attachments = attachmentListSchema.parse(JSON.parse(row.attachments));
    const captures = captureListSchema.parse(JSON.parse(row.captures));
    return { ...row, fields: JSON.parse(row.fields), attachments, captures };
  } catch (error) {
    logError(`Parsing of draft ${row.recordId}`, error);
    return null;
  }
}

export async function upsertDraft(database: Database, draft: Draft): Promise<void> {
  const row = {
    ...draft,
    fields: JSON.stringify(draft.fields),
    attachments: JSON.stringify(draft.attachments),
    captures: JSON.stringify(draft.captures),
  };
  await database
    .insertInto("draft")
    .values(row)
    .onConflict((conflict) => conflict.column("recordId").doUpdateSet(row))
    .execute();
}

/** Returns null for a missing or unreadable draft. */
export async function getDraft(database: Database, recordId: string): Promise<Draft | null> {
  const row = await database.selectFrom("draft").selectAll().where("recordId", "=", recordId).executeTakeFirst();
  return row ? parseDraftRow(row) : null;
}

/** Returns the newest draft first, and null in place of an unreadable one. */
export async function listDrafts(database: Database): Promise<(Draft | null)[]> {
  const rows = await database.selectFrom("draft").selectAll().orderBy("updatedAt", "desc").execute();
  return rows.map(parseDraftRow);
}

export async function deleteDraft(database: Database, recordId: string): Promise<void> {
  await database.deleteFrom("draft").where("recordId", "=", recordId).execute();
}
