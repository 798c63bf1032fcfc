import type { RecordTarget } from "@/data/entities/draft";
import type { ZoneKind } from "@/data/entities/zone";
import { listZoneNames } from "@/database/repositories/zone-repository";
import type { Database } from "@/database/schema";
import { i18n } from "@/i18n";

/** `Wetland 2`: the kind, with the lowest number that no other zone of the expedition has in such a name. */
export async function proposeZoneName(database: Database, target: RecordTarget, kind: ZoneKind): Promise<string> {
  const usedNames = new Set(await listZoneNames(database, target.expeditionId, target.recordId));
  const formatName = (number: number) =>
    i18n.t("zone.proposedName", { kind: i18n.t(`common.zoneKind.${kind}`), number });
  let number = 1;
  while (usedNames.has(formatName(number))) number += 1;
  return formatName(number);
}
