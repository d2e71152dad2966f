/** The server refuses any other. Raise it when the tables, or the meaning of a key or rank, change. */
export const FORMAT_VERSION = 1;

export const SCHEMA = `
  PRAGMA user_version = ${FORMAT_VERSION};

  CREATE TABLE places (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    country TEXT NOT NULL,
    admin1 TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    elevation_m INTEGER,
    time_zone TEXT NOT NULL
  );

  -- Kept in order of merit, so the best of any number of namesakes is the first row read.
  CREATE TABLE names (
    key TEXT NOT NULL,
    rank INTEGER NOT NULL,
    fame INTEGER NOT NULL,
    place_id INTEGER NOT NULL,
    PRIMARY KEY (key, rank, fame DESC, place_id)
  ) WITHOUT ROWID;

  CREATE TABLE areas (key TEXT NOT NULL, country TEXT NOT NULL, admin1 TEXT);
  CREATE INDEX areas_by_key ON areas (key);

  -- Positions in kilometres from the Earth's centre.
  CREATE VIRTUAL TABLE settlements USING rtree (place_id, min_x, max_x, min_y, max_y, min_z, max_z);
`;
