/** An open hike's last height names its automatic altitude as a reading now does. */
export const HIKES = `
  UPDATE checkpoints SET json = replace(json, '"altitudeM"', '"autoAltM"') WHERE name = 'hikeProgress';
`;
