import { type Height, riseBetweenM, shownAltitudeM } from '@/features/altimeter';
import { DAY_MS } from '@/features/shared';
import { dayOf, EVENING_HOUR, timeOn } from './day';
import {
  isSure,
  type NightEntry,
  type RecordedNight,
  riseFromM,
  SLACK_M,
  TRIP_NIGHTS,
  usualHoursOf,
  type Night,
} from './night';
import { nightOf } from './trip';

/** Whoever is at a height between the evening and this hour has probably slept there. */
const BREAKFAST_HOUR = 8;

/** Two weekends at one hut are further apart than this, and say nothing of the week between. */
const LONGEST_UNSEEN_STAY_MS = 4.5 * DAY_MS;

const isLevel = (riseM: number) => Math.abs(riseM) <= SLACK_M;

/** Goes by the top of each ±, so that a rough reading does not win by its error alone. */
const surelyLowerOf = (a: Height, b: Height) =>
  shownAltitudeM(a) + a.errorM <= shownAltitudeM(b) + b.errorM ? a : b;

function isSeenOvernight(height: Height, readings: Height[], day: number): boolean {
  const fromTs = timeOn(day, EVENING_HOUR);
  const toTs = timeOn(day + 1, BREAKFAST_HOUR);
  return readings.some(
    (reading) =>
      reading.ts >= fromTs && reading.ts <= toTs && isLevel(riseBetweenM(height, reading)),
  );
}

const hasStayedOn = (nightBefore: Night, before: Height, after: Height) =>
  isSure(nightBefore) &&
  isLevel(riseFromM(nightBefore, before)) &&
  isLevel(riseFromM(nightBefore, after)) &&
  after.ts - before.ts <= LONGEST_UNSEEN_STAY_MS;

/** It leaves a known altitude out, or one mistyped high would silence a week of alerts. */
function highestOn(day: number, readings: Height[]): number | null {
  const altitudesM = readings.filter(({ ts }) => dayOf(ts) === day).map(({ autoAltM }) => autoAltM);
  return altitudesM.length > 0 ? Math.max(...altitudesM) : null;
}

function workOutNight(day: number, readings: Height[], nightBefore: Night): RecordedNight | null {
  const midnightTs = timeOn(day + 1, 0);
  const before = readings.findLast(({ ts }) => ts < midnightTs);
  const after = readings.find(({ ts }) => ts >= midnightTs);
  if (!before) return null;

  const usual = usualHoursOf(day);
  const fromTs = Math.max(usual.fromTs, before.ts);
  const dayHighM = highestOn(day, readings);
  // Until the sensors have woken, the last altitude known has to do.
  if (!after) return { day, height: before, isSure: false, fromTs, toTs: usual.toTs, dayHighM };

  const height = surelyLowerOf(before, after);
  return {
    day,
    height,
    isSure: isSeenOvernight(height, readings, day) || hasStayedOn(nightBefore, before, after),
    fromTs,
    toTs: Math.min(usual.toTs, after.ts),
    dayHighM,
  };
}

/**
 * The first day whose night is still to be worked out. That is the newest reading's, unless the night
 * before it was missed because the reading came late or storage failed.
 */
export function firstOpenDay(readings: Height[], recorded: RecordedNight[]): number | null {
  const oldest = readings[0];
  const newest = readings.at(-1);
  if (!oldest || !newest) return null;

  const day = dayOf(newest.ts);
  const hasReadingBeforeMidnight = oldest.ts < timeOn(day, 0);
  const isNightBeforeRecorded = recorded.some((night) => night.day === day - 1);
  return hasReadingBeforeMidnight && !isNightBeforeRecorded ? day - 1 : day;
}

interface Evidence {
  /** Oldest first. */
  readings: Height[];
  recorded: RecordedNight[];
  entries: NightEntry[];
}

/** The nights from `firstDay` up to last night. */
export function workOutNights(
  firstDay: number,
  today: number,
  { readings, recorded, entries }: Evidence,
): RecordedNight[] {
  const nights: RecordedNight[] = [];
  for (let day = Math.max(firstDay, today - TRIP_NIGHTS); day < today; day++) {
    const nightBefore = nightOf(day - 1, [...recorded, ...nights], entries);
    const night = workOutNight(day, readings, nightBefore);
    if (night) nights.push(night);
  }
  return nights;
}
