import { sql, type RawBuilder } from "kysely";

import type { RecordType } from "@/data/record-selection";

interface RecordColumns {
  instant: RawBuilder<number>;
  lat: RawBuilder<number | null>;
  lon: RawBuilder<number | null>;
}

function selectFromFirstPoint(column: "lat" | "lon") {
  return sql<
    number | null
  >`(SELECT ${sql.ref(column)} FROM trackPoint WHERE trailId = trail.id ORDER BY segment, pointIndex LIMIT 1)`;
}

/** The time and position by which each type of record is listed. */
export const RECORD_COLUMNS: Record<RecordType, RecordColumns> = {
  log: { instant: sql`observedAt`, lat: sql`lat`, lon: sql`lon` },
  zone: { instant: sql`createdAt`, lat: sql`lat`, lon: sql`lon` },
  trail: { instant: sql`startedAt`, lat: selectFromFirstPoint("lat"), lon: selectFromFirstPoint("lon") },
};
