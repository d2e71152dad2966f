import { shownAltitudeM } from '@/features/altimeter';
import { WEEK_DAYS } from './day';
import { allowedAfter, type JudgedNight } from './limit';
import {
  type Night,
  type NightEntry,
  type RecordedNight,
  TRIP_NIGHTS,
  usualHoursOf,
} from './night';

export interface Trip {
  /** One for each day, oldest first, up to and with last night. */
  nights: JudgedNight[];
  lastNight: JudgedNight;
}

function basisOf({ isSure, dayHighM }: RecordedNight): Night['basis'] {
  if (isSure) return 'seen';
  return dayHighM === null ? 'closed' : 'assumed';
}

/** The best word on a night: the user's, then a sure record, their home, and last a guess. */
export function nightOf(day: number, recorded: RecordedNight[], entries: NightEntry[]): Night {
  const record = recorded.findLast((night) => night.day === day);
  const { fromTs, toTs } = record ?? usualHoursOf(day);
  const stated = (altitudeM: number, basis: Night['basis']): Night => ({
    day,
    fromTs,
    toTs,
    altitudeM,
    basis,
    height: null,
  });

  const entry = entries.find((candidate) => candidate.day === day);
  if (entry) return stated(entry.altitudeM, entry.isHome ? 'home' : 'entered');

  const home = entries.find(
    (later) => later.isHome && later.day > day && later.day - day < WEEK_DAYS,
  );
  if (home && !record?.isSure) return stated(home.altitudeM, 'home');
  if (!record) return stated(0, 'unrecorded');

  const { height } = record;
  return {
    day,
    fromTs,
    toTs,
    altitudeM: shownAltitudeM(height),
    basis: basisOf(record),
    height,
  };
}

export function tripUpTo(today: number, recorded: RecordedNight[], entries: NightEntry[]): Trip {
  const nights: JudgedNight[] = [];

  function judge(day: number): JudgedNight {
    const night = nightOf(day, recorded, entries);
    // Nobody sleeps too high at home, and a mere guess is not called too high.
    const isExempt = night.basis === 'home' || night.basis === 'closed';
    return { ...night, allowedM: isExempt ? night.altitudeM : allowedAfter(nights) };
  }

  for (let day = today - TRIP_NIGHTS; day < today - 1; day++) nights.push(judge(day));
  const lastNight = judge(today - 1);
  return { nights: [...nights, lastNight], lastNight };
}
