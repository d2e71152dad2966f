const TRAIL = `
  CASE WHEN json ->> '$.trail' IS NOT NULL THEN
    json_set(json -> '$.trail', '$.hoppedM', 0, '$.hopEnd', json -> '$.trail.anchor', '$.fastFixes', NULL)
  END
`;

/** A height holds the automatic altitude, where it held that plus a known altitude's offset. */
const LAST_HEIGHT = `
  json_set(
    json -> '$.climb.last',
    '$.autoAltM', (json ->> '$.climb.last.altitudeM') - (json ->> '$.climb.last.altOffsetM')
  )
`;

/** Format 1 measured the rise that was not yet counted in one way only, and had no climb after a pause. */
const CLIMB = `
  json_object(
    'last', ${LAST_HEIGHT},
    'byAltitudeM', COALESCE(json ->> '$.climb.pendingM', 0),
    'byPressureM', COALESCE(json ->> '$.climb.pendingM', 0),
    'countedM', 0,
    'isRising', json(COALESCE(json -> '$.climb.isRising', 'false'))
  )
`;

export const HIKES = `
  ALTER TABLE sessions ADD COLUMN unrecordedMs INTEGER NOT NULL DEFAULT 0;

  UPDATE checkpoints
  SET json = json_set(json, '$.leapMs', 0, '$.gainSinceFixM', 0, '$.trail', json(${TRAIL}), '$.climb', ${CLIMB})
  WHERE name = 'hikeProgress' AND json_valid(json);
`;
