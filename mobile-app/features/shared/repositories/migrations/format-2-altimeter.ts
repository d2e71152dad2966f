/** A reading holds the automatic altitude, where it held that plus a known altitude's offset. */
const READINGS = `
  ALTER TABLE readings RENAME COLUMN altitudeM TO autoAltM;
  ALTER TABLE readings DROP COLUMN settledTs;
  UPDATE readings SET autoAltM = autoAltM - altOffsetM WHERE altOffsetM != 0;
`;

const CALIBRATION_BY_GPS = `
  CASE WHEN json ->> '$.calibration.setBy' = 'gps' THEN
    json_set(
      replace(replace(json -> '$.calibration', '"best"', '"state"'), '"driftMs"', '"driftMps"'),
      '$.waking', NULL
    )
  END
`;

/**
 * Format 1 kept a known altitude in one of two places. With a barometer it had overwritten the
 * calibration. Without one it was only a difference from GPS, which any pair of altitudes can hold.
 */
const KNOWN_ALTITUDE = `
  CASE WHEN json ->> '$.calibration.setBy' = 'user' THEN
    json_object(
      'ts', json -> '$.calibration.ts',
      'altitudeM', (json ->> '$.calibration.baroAltM') + (json ->> '$.calibration.air.best.offsetM'),
      'baroAltM', json -> '$.calibration.baroAltM',
      'gpsAltM', NULL,
      'hasEnded', json('false')
    )
  WHEN json ->> '$.gpsCorrection' IS NOT NULL THEN
    json_object(
      'ts', json -> '$.gpsCorrection.ts',
      'altitudeM', json -> '$.gpsCorrection.altOffsetM',
      'baroAltM', NULL,
      'gpsAltM', 0,
      'hasEnded', json('false')
    )
  END
`;

const CHECKPOINT = `
  UPDATE checkpoints
  SET name = 'altimeter', json = json_object(
    'pressure', NULL,
    'calibration', json(${CALIBRATION_BY_GPS}),
    'gpsTrack', NULL,
    'knownAltitude', json(${KNOWN_ALTITUDE}),
    'correctedTs', NULL,
    'heightFirstSeen', NULL,
    'cabinSeenTs', json -> '$.cabinSeenTs'
  )
  WHERE name = 'calibration' AND json_valid(json);
`;

export const ALTIMETER = READINGS + CHECKPOINT;
