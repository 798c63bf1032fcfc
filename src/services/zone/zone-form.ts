import { getZone, upsertZone } from "@/database/repositories/zone-repository";
import { measureShape, removeRepeatedVertices } from "@/utils/geo/zone-shape";

import type { RecordFormDefinition } from "../record/record-form-definition";
import { proposeZoneName } from "./propose-zone-name";
import {
  getZoneColour,
  getZoneKind,
  toZoneFields,
  zoneFieldsSchema,
  zoneInputSchema,
  type ZoneFields,
} from "./zone-fields";

export const ZONE_FORM: RecordFormDefinition<ZoneFields, ZoneFields> = {
  recordType: "zone",
  fieldsSchema: zoneFieldsSchema,
  inputSchema: zoneInputSchema,

  async readFields(database, recordId) {
    const zone = await getZone(database, recordId);
    return zone && toZoneFields(zone);
  },

  async writeRecord(transaction, fields, target, now) {
    const kind = getZoneKind(fields);
    const shape = removeRepeatedVertices(fields.shape);
    await upsertZone(transaction, {
      id: target.recordId,
      expeditionId: target.expeditionId,
      kind,
      name: fields.name || (await proposeZoneName(transaction, target, kind)),
      notes: fields.notes,
      colour: getZoneColour(fields),
      ...shape,
      ...measureShape(shape),
      createdAt: fields.createdAt,
      utcOffsetMin: fields.utcOffsetMin,
      updatedAt: now,
    });
  },
};
