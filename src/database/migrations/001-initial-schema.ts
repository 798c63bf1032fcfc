// Instants are epoch milliseconds in UTC. `localDay` is the calendar day at capture.
export const initialSchema = `
CREATE TABLE expedition (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> '' AND length(name) <= 80),
  description TEXT NOT NULL,
  startDate TEXT NOT NULL,
  endDate TEXT CHECK (endDate >= startDate),
  status TEXT NOT NULL CHECK (status IN ('active', 'archived')),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  lastBackupAt INTEGER,
  lifecycle TEXT NOT NULL CHECK (lifecycle IN ('importing', 'ready', 'deleting'))
) STRICT;

CREATE TABLE trail (
  id TEXT PRIMARY KEY,
  expeditionId TEXT NOT NULL REFERENCES expedition ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  notes TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'stopped')),
  startedAt INTEGER NOT NULL,
  endedAt INTEGER,
  utcOffsetMin INTEGER NOT NULL,
  distanceM REAL NOT NULL CHECK (distanceM >= 0),
  searchText TEXT NOT NULL,
  localDay TEXT GENERATED ALWAYS AS (date(startedAt / 1000.0 + utcOffsetMin * 60, 'unixepoch')) STORED,
  CHECK ((state = 'stopped') = (endedAt IS NOT NULL))
) STRICT;
CREATE INDEX trailByExpedition ON trail (expeditionId, startedAt);
CREATE UNIQUE INDEX singleOpenTrail ON trail (state <> 'stopped') WHERE state <> 'stopped';

CREATE TABLE trailSegment (
  trailId TEXT NOT NULL REFERENCES trail ON DELETE CASCADE,
  segment INTEGER NOT NULL CHECK (segment >= 0),
  startedAt INTEGER,
  endedAt INTEGER CHECK (endedAt >= startedAt),
  utcOffsetMin INTEGER NOT NULL,
  pointCount INTEGER NOT NULL DEFAULT 0,
  distanceM REAL NOT NULL DEFAULT 0,
  simplifiedLine TEXT,
  PRIMARY KEY (trailId, segment)
) STRICT;

CREATE TABLE segmentDay (
  trailId TEXT NOT NULL,
  segment INTEGER NOT NULL,
  localDay TEXT NOT NULL,
  distanceM REAL NOT NULL,
  PRIMARY KEY (trailId, segment, localDay),
  FOREIGN KEY (trailId, segment) REFERENCES trailSegment ON DELETE CASCADE ON UPDATE CASCADE
) STRICT, WITHOUT ROWID;

CREATE TABLE trackPoint (
  trailId TEXT NOT NULL,
  segment INTEGER NOT NULL,
  pointIndex INTEGER NOT NULL,
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
  altitudeM REAL,
  accuracyM REAL,
  recordedAt INTEGER,
  id TEXT GENERATED ALWAYS AS (trailId || ':' || segment || ':' || pointIndex) VIRTUAL,
  PRIMARY KEY (trailId, segment, pointIndex),
  FOREIGN KEY (trailId, segment) REFERENCES trailSegment ON DELETE CASCADE ON UPDATE CASCADE
) STRICT, WITHOUT ROWID;

CREATE TABLE recordingEvent (
  trailId TEXT NOT NULL REFERENCES trail ON DELETE CASCADE,
  sortKey INTEGER NOT NULL,
  event TEXT NOT NULL,
  checkpoint TEXT,
  PRIMARY KEY (trailId, sortKey)
) STRICT, WITHOUT ROWID;

CREATE TABLE log (
  id TEXT PRIMARY KEY,
  expeditionId TEXT NOT NULL REFERENCES expedition ON DELETE CASCADE,
  category TEXT NOT NULL CHECK (
    category IN ('wildlife', 'vegetation', 'water', 'threat', 'waypoint', 'campsite', 'insect', 'photo', 'general')
  ),
  title TEXT NOT NULL CHECK (title <> '' AND length(title) <= 100),
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
  accuracyM REAL,
  observedAt INTEGER NOT NULL,
  utcOffsetMin INTEGER NOT NULL,
  localDay TEXT GENERATED ALWAYS AS (date(observedAt / 1000.0 + utcOffsetMin * 60, 'unixepoch')) STORED,
  speciesName TEXT,
  speciesCommonName TEXT,
  speciesTsn TEXT,
  count INTEGER CHECK (count >= 0),
  severity INTEGER CHECK (severity BETWEEN 1 AND 5),
  updatedAt INTEGER NOT NULL,
  searchText TEXT NOT NULL,
  notes TEXT NOT NULL CHECK (length(notes) <= 5000)
) STRICT;
CREATE INDEX logByExpedition ON log (expeditionId, observedAt, id, category, localDay, lat, lon);
CREATE INDEX logByDay ON log (expeditionId, localDay, observedAt, id, category);
CREATE INDEX logBySpecies ON log (expeditionId, speciesName, speciesCommonName, speciesTsn, count, observedAt)
  WHERE speciesName IS NOT NULL;

CREATE TABLE zone (
  id TEXT PRIMARY KEY,
  expeditionId TEXT NOT NULL REFERENCES expedition ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('ecological', 'research_area', 'corridor', 'wetland', 'threat', 'habitat')),
  name TEXT NOT NULL CHECK (name <> ''),
  colour TEXT NOT NULL,
  geometryType TEXT NOT NULL CHECK (geometryType = 'polygon' OR (geometryType = 'line' AND kind = 'corridor')),
  areaHa REAL,
  lengthM REAL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  createdAt INTEGER NOT NULL,
  utcOffsetMin INTEGER NOT NULL,
  localDay TEXT GENERATED ALWAYS AS (date(createdAt / 1000.0 + utcOffsetMin * 60, 'unixepoch')) STORED,
  updatedAt INTEGER NOT NULL,
  searchText TEXT NOT NULL,
  notes TEXT NOT NULL,
  coordinates TEXT NOT NULL
) STRICT;
CREATE INDEX zoneByExpedition ON zone (expeditionId, createdAt, id);

CREATE TABLE media (
  id TEXT PRIMARY KEY,
  ownerType TEXT NOT NULL CHECK (ownerType IN ('log', 'zone')),
  ownerId TEXT NOT NULL,
  sortIndex INTEGER NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('photo', 'audio')),
  fileUri TEXT NOT NULL UNIQUE,
  byteSize INTEGER NOT NULL,
  crc32 INTEGER NOT NULL,
  durationS REAL,
  width INTEGER,
  height INTEGER,
  createdAt INTEGER NOT NULL,
  logId TEXT GENERATED ALWAYS AS (iif(ownerType = 'log', ownerId, NULL)) STORED REFERENCES log ON DELETE CASCADE,
  zoneId TEXT GENERATED ALWAYS AS (iif(ownerType = 'zone', ownerId, NULL)) STORED REFERENCES zone ON DELETE CASCADE
) STRICT;
CREATE INDEX mediaByLog ON media (logId);
CREATE INDEX mediaByZone ON media (zoneId);

CREATE TABLE draft (
  recordId TEXT PRIMARY KEY,
  recordType TEXT NOT NULL CHECK (recordType IN ('log', 'zone')),
  expeditionId TEXT NOT NULL REFERENCES expedition ON DELETE CASCADE,
  fields TEXT NOT NULL,
  attachments TEXT NOT NULL,
  captures TEXT NOT NULL DEFAULT '[]',
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE offlineMap (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  attribution TEXT NOT NULL,
  filePath TEXT NOT NULL UNIQUE,
  byteSize INTEGER NOT NULL,
  tileFormat TEXT NOT NULL CHECK (tileFormat IN ('png', 'jpeg', 'webp')),
  minZoom INTEGER NOT NULL,
  maxZoom INTEGER NOT NULL,
  west REAL NOT NULL,
  south REAL NOT NULL,
  east REAL NOT NULL,
  north REAL NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  activeExpeditionId TEXT REFERENCES expedition ON DELETE SET NULL,
  units TEXT NOT NULL DEFAULT 'metric' CHECK (units IN ('metric', 'imperial')),
  gpsIntervalS INTEGER NOT NULL DEFAULT 5 CHECK (gpsIntervalS >= 1),
  theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
  coordinateFormat TEXT NOT NULL DEFAULT 'decimal' CHECK (coordinateFormat IN ('decimal', 'dms', 'utm', 'mgrs')),
  mapLayer TEXT NOT NULL DEFAULT 'standard' CHECK (mapLayer IN ('standard', 'terrain', 'satellite', 'grid')),
  offlineMapId TEXT REFERENCES offlineMap ON DELETE SET NULL
) STRICT;
INSERT INTO settings (id) VALUES (1);

-- createdAt comes from the system clock, as file times do.
CREATE TABLE databaseInfo (createdAt INTEGER NOT NULL) STRICT;
INSERT INTO databaseInfo (createdAt) VALUES (round(unixepoch('subsec') * 1000));
`;
