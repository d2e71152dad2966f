import { z } from 'zod';
import { defineCheckpoint } from '@/features/shared';
import { AIR_QUANTITIES } from '../utils/air-model';
import type { Altimeter } from '../utils/altimeter';
import { GROUND_QUANTITIES } from '../utils/gps-track';

const number = z.number();

function estimateOf<Name extends string>(names: readonly Name[]) {
  const vector = z.record(z.literal(names), number);
  return z.object({ state: vector, covariance: z.record(z.literal(names), vector) });
}

const air = estimateOf(AIR_QUANTITIES);

const calibration = z.object({
  ts: number,
  baroAltM: number,
  air,
  trustS: number,
  disputeM: number,
  waking: z.object({ sinceTs: number, air }).nullable(),
});

const gpsTrack = z.object({
  fix: z.object({
    ts: number,
    lat: number,
    lon: number,
    accuracyM: number.nullable(),
    altitudeM: number,
    altitudeAccuracyM: number.nullable(),
    speedMps: number.nullable(),
  }),
  ground: estimateOf(GROUND_QUANTITIES),
  trustS: number,
  sinceTs: number,
});

const knownAltitude = z.object({
  ts: number,
  altitudeM: number,
  baroAltM: number.nullable(),
  gpsAltM: number.nullable(),
  hasEnded: z.boolean(),
});

export const altimeterCheckpoint = defineCheckpoint<Altimeter>(
  'altimeter',
  z.object({
    pressure: z.object({ ts: number, pressureHpa: number }).nullable(),
    calibration: calibration.nullable(),
    gpsTrack: gpsTrack.nullable(),
    knownAltitude: knownAltitude.nullable(),
    correctedTs: number.nullable(),
    heightFirstSeen: z
      .object({ lat: number, lon: number, heightM: number, baroAltM: number })
      .nullable(),
    cabinSeenTs: number.nullable(),
  }),
);
