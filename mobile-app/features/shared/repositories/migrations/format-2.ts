import { ALTIMETER } from './format-2-altimeter';
import { HIKES } from './format-2-hikes';

/** An alert is one spell of its condition, and counts how often it has fired. */
const ALERTS = `
  ALTER TABLE alerts ADD COLUMN kind TEXT NOT NULL DEFAULT '';
  ALTER TABLE alerts ADD COLUMN firedTs INTEGER;
  ALTER TABLE alerts ADD COLUMN timesFired INTEGER NOT NULL DEFAULT 1;
  UPDATE alerts SET kind = type, firedTs = ts;
  DELETE FROM checkpoints WHERE name = 'alertedRisk';
`;

/** The app works out the nights of an existing record at its next launch. */
const NIGHTS = `
  CREATE TABLE nights (
    day INTEGER PRIMARY KEY,
    height TEXT NOT NULL,
    isSure INTEGER NOT NULL,
    fromTs INTEGER NOT NULL,
    toTs INTEGER NOT NULL,
    dayHighM REAL
  );
  INSERT INTO checkpoints SELECT 'lacksNights', 'true' WHERE EXISTS (SELECT 1 FROM readings);
`;

const SYMPTOM_CHECKS = `
  CREATE TABLE symptomChecks (
    id TEXT PRIMARY KEY,
    ts INTEGER NOT NULL,
    altitudeM REAL,
    isUnsteady INTEGER NOT NULL,
    isConfused INTEGER NOT NULL,
    isBreathless INTEGER NOT NULL,
    hasWetCough INTEGER NOT NULL,
    headache INTEGER NOT NULL,
    stomach INTEGER NOT NULL,
    tiredness INTEGER NOT NULL,
    dizziness INTEGER NOT NULL
  );
`;

export const FORMAT_2 = [ALERTS, ALTIMETER, HIKES, NIGHTS, SYMPTOM_CHECKS].join('');
