import { z } from 'zod';
import { type Height, riseBetweenM, shownAltitudeM } from '@/features/altimeter';
import { EVENING_HOUR, timeOn } from './day';

/** How many nights back the app looks. */
export const TRIP_NIGHTS = 30;

/** Heights this close count as the same, and "over" a limit means by more than this. */
export const SLACK_M = 100;

export const isOver = (altitudeM: number, limitM: number) => altitudeM > limitM + SLACK_M;

const DAWN_HOUR = 6;

export const usualHoursOf = (day: number) => ({
  fromTs: timeOn(day, EVENING_HOUR),
  toTs: timeOn(day + 1, DAWN_HOUR),
});

/** A night as the app worked it out from its readings. */
export interface RecordedNight {
  day: number;
  /** The reading that stands for where the user slept. */
  height: Height;
  isSure: boolean;
  fromTs: number;
  toTs: number;
  /** The highest reading of the day before it, if that had any. */
  dayHighM: number | null;
}

export const nightEntrySchema = z.object({
  day: z.int(),
  altitudeM: z.number(),
  /** "I live this high", which speaks for the week up to this night. */
  isHome: z.boolean(),
  enteredTs: z.number(),
});

/** What the user said of a night. It lies over the recorded one. */
export type NightEntry = z.infer<typeof nightEntrySchema>;

/** Somewhere the user has been. It has no `height` if the app did not measure it. */
export interface Place {
  altitudeM: number;
  height: Height | null;
}

export interface Night extends Place {
  day: number;
  /**
   * - `home`, `entered`: the user said so.
   * - `seen`: the readings show it.
   * - `assumed`: they only suggest it.
   * - `closed`: it is assumed, and the app was closed all that day.
   * - `unrecorded`: it lies before the first reading, and is taken to be at sea level.
   */
  basis: 'home' | 'entered' | 'seen' | 'assumed' | 'closed' | 'unrecorded';
  fromTs: number;
  toTs: number;
}

export const isEntered = ({ basis }: Night) => basis === 'home' || basis === 'entered';

export const isSure = (night: Night) => isEntered(night) || night.basis === 'seen';

export const isAssumed = ({ basis }: Night) => basis === 'assumed' || basis === 'closed';

export const isUnrecorded = ({ basis }: Night) => basis === 'unrecorded';

export const riseFromM = (place: Place, here: Height) =>
  place.height ? riseBetweenM(place.height, here) : shownAltitudeM(here) - place.altitudeM;
