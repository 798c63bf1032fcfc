import { normaliseName } from "./normalise-name";

/** The property names that fill each field, after `normaliseName` and in order of preference. */
const FIELD_NAMES = {
  recordType: ["recordtype"],
  title: [
    "name",
    "title",
    "label",
    "nombre",
    "nom",
    "nome",
    "naam",
    "waypoint",
    "sitename",
    "site",
    "plotname",
    "plot",
    "locationname",
  ],
  identifier: ["plotid", "siteid", "stationid", "pointid", "code", "id"],
  notes: [
    "notes",
    "note",
    "description",
    "desc",
    "comments",
    "comment",
    "cmt",
    "remarks",
    "occurrenceremarks",
    "bemerkung",
    "bemerkungen",
    "notas",
    "observaciones",
    "remarques",
    "commentaire",
  ],
  category: ["category", "kind", "type"],
  dateTime: [
    "observedat",
    "timeobservedat",
    "datetime",
    "timestamp",
    "when",
    "startedat",
    "begin",
    "eventdate",
    "date",
    "observationdate",
    "observedon",
    "surveydate",
    "datetimeoriginal",
    "fecha",
    "datum",
    "data",
    "starttime",
    "start",
    "createdat",
    "created",
    "timecreated",
    "creationtime",
    "submissiondate",
  ],
  time: ["time", "eventtime", "timeofday", "uhrzeit", "zeit", "hora", "heure", "ora", "tijd"],
  timeZone: ["timezone", "tz", "utcoffset"],
  endedAt: ["endedat"],
  updatedAt: ["updatedat"],
  utcOffsetMin: ["utcoffsetmin"],
  accuracyM: [
    "accuracym",
    "accuracy",
    "acc",
    "horizontalaccuracy",
    "positionalaccuracy",
    "gpsaccuracy",
    "coordinateuncertaintyinmeters",
  ],
  speciesName: ["speciesname", "scientificname", "species", "taxon"],
  speciesCommonName: ["speciescommonname", "commonname", "vernacularname"],
  taxonGroup: ["iconictaxonname", "class", "kingdom"],
  speciesTsn: ["speciestsn", "tsn"],
  count: ["count", "individualcount"],
  severity: ["severity"],
  colour: ["colour", "color", "fill", "stroke"],
  media: ["media", "attachments", "attachment", "photos", "photo", "image", "audio", "associatedmedia"],
};

/** In the app's own exports, these repeat another field or describe the stored record. */
const REDUNDANT_EXPORT_NAMES = new Set(
  "id expeditionid name title description type observedat time when begin end localtime lat lon geometrytype areaha lengthm distancem state folder".split(
    " ",
  ),
);

const UTC_NAME_PATTERN = /^(?:utc|gmt)(?=date|time)|(?:utc|gmt)$/;

const MAX_CACHED_NAME_COUNT = 1000;

export type FieldName = keyof typeof FIELD_NAMES;

export interface PropertyRole {
  field: FieldName | null;
  /** Lower is preferred. */
  rank: number;
  isUtc: boolean;
  isRedundantInExport: boolean;
}

// Object.keys loses the key type.
const FIELDS = Object.keys(FIELD_NAMES) as FieldName[];
const rolesByName = new Map<string, PropertyRole>();

function findPropertyRole(propertyName: string): PropertyRole {
  // Form tools number their attachment columns.
  const fullName = normaliseName(propertyName).replace(/^(attachment|photo|image)\d+$/, "$1");
  const name = fullName.replace(UTC_NAME_PATTERN, "");
  const field = FIELDS.find((candidate) => FIELD_NAMES[candidate].includes(name)) ?? null;
  return {
    field,
    rank: field ? FIELD_NAMES[field].indexOf(name) : 0,
    isUtc: name !== fullName,
    isRedundantInExport: REDUNDANT_EXPORT_NAMES.has(name),
  };
}

/** Cached, because every feature of a file repeats the same names. */
export function getPropertyRole(propertyName: string): PropertyRole {
  let role = rolesByName.get(propertyName);
  if (!role) {
    if (rolesByName.size >= MAX_CACHED_NAME_COUNT) rolesByName.clear();
    role = findPropertyRole(propertyName);
    rolesByName.set(propertyName, role);
  }
  return role;
}
