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

export const FORMAT_2 = [ALERTS, ALTIMETER, HIKES].join('');
