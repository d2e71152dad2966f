export const FORMAT_1 = `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    activity TEXT NOT NULL,
    startTs INTEGER NOT NULL,
    endTs INTEGER,
    state TEXT NOT NULL,
    distanceM REAL NOT NULL,
    gainM REAL NOT NULL,
    elapsedMs INTEGER NOT NULL,
    untrackedMs INTEGER NOT NULL
  );
  CREATE INDEX sessionsByEnd ON sessions (endTs);

  CREATE TABLE readings (
    id INTEGER PRIMARY KEY,
    sessionId TEXT REFERENCES sessions (id) ON DELETE CASCADE,
    ts INTEGER NOT NULL,
    lat REAL,
    lon REAL,
    accuracyM REAL,
    gpsAltM REAL,
    speedMs REAL,
    pressureHpa REAL,
    baroAltM REAL,
    altitudeM REAL NOT NULL,
    errorM REAL NOT NULL,
    source TEXT NOT NULL,
    altOffsetM REAL NOT NULL,
    settledTs INTEGER,
    hasGoodFix INTEGER NOT NULL,
    isInCabin INTEGER NOT NULL
  );
  CREATE INDEX readingsByTime ON readings (ts);
  CREATE INDEX readingsBySession ON readings (sessionId, ts);

  CREATE TABLE checkpoints (
    name TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );

  CREATE TABLE alerts (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    ts INTEGER NOT NULL,
    value REAL NOT NULL,
    message TEXT NOT NULL,
    isDismissed INTEGER NOT NULL,
    isOngoing INTEGER NOT NULL
  );
  CREATE INDEX alertsByTime ON alerts (ts);

  CREATE TABLE comfortEntries (
    id TEXT PRIMARY KEY,
    ts INTEGER NOT NULL,
    feelsC REAL NOT NULL,
    rating INTEGER NOT NULL
  );

  CREATE TABLE contacts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    phone TEXT NOT NULL UNIQUE
  );
`;
