import { UNRATED_ACCURACY_M } from '@/features/position';
import type { Fix } from '@/features/shared';

/** A fix that may calibrate is this accurate or better. */
const GOOD_ACCURACY_M = 15;

/** The part of GPS error that lasts for half an hour, so that no averaging removes it. */
const LASTING_ERROR_M = 2;

export type AltitudeFix = Fix & { altitudeM: number };

export const hasAltitude = (fix: Fix): fix is AltitudeFix => fix.altitudeM !== null;

export const isGoodFix = (fix: AltitudeFix) =>
  fix.altitudeAccuracyM !== null && fix.accuracyM !== null && fix.accuracyM <= GOOD_ACCURACY_M;

/**
 * The typical error of a fix's altitude. The horizontal accuracy counts most, because it shows a
 * poor view of the sky that the vertical one often misses.
 */
export const typicalErrorM = ({ accuracyM, altitudeAccuracyM }: Fix) =>
  Math.hypot(
    LASTING_ERROR_M,
    accuracyM ?? UNRATED_ACCURACY_M,
    (altitudeAccuracyM ?? UNRATED_ACCURACY_M) / 2,
  );

/** The ± that is shown: two typical errors, which hold the truth about 19 times in 20. */
export const marginM = (variance: number) => 2 * Math.sqrt(variance + LASTING_ERROR_M ** 2);
